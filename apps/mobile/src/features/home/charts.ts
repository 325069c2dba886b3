import type { Chart } from '@cratefold/api';

export const CHARTS: Record<Chart, { title: string; empty: string }> = {
  trending: { title: 'Trending this week', empty: 'Nothing has been logged in the last 7 days.' },
  popular: { title: 'Popular albums', empty: 'The catalogue is empty so far.' },
  newlyAdded: { title: 'Newly added', empty: 'The catalogue is empty so far.' },
};
