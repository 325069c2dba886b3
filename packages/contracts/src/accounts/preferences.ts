import type { ReviewFilter } from '../reviews/review';

export interface Preferences {
  reviewFilter: ReviewFilter;
  currency: string;
}
