import type { InferType } from 'yup';

import { choice, fields, id, textUpTo } from '../input';
import { LIMITS } from '../limits';

export interface Report {
  id: string;
  targetType: 'review' | 'album';
  /** The album's id, or `{authorId}_{albumId}` for a review. */
  targetId: string;
  albumId: string;
  authorId: string | null;
  reporterId: string;
  reason: string;
  state: 'open' | 'hidden' | 'dismissed';
}

export const reportInput = fields({
  albumId: id(),
  /** With an author the report is about their review of the album, and without, about the album. */
  authorId: id().nullable().default(null),
  reason: textUpTo(LIMITS.reportReason).required('Say what is wrong'),
});
export type ReportInput = InferType<typeof reportInput>;

export const resolveReportInput = fields({
  reportId: id(),
  state: choice(['hidden', 'dismissed'] as const),
});
export type ResolveReportInput = InferType<typeof resolveReportInput>;
