import { LIMITS, type Review } from '@cratefold/contracts';
import type { QueryDocumentSnapshot } from 'firebase/firestore';
import last from 'lodash/last';

import type { Client } from '../client';
import { dataOf, pageQuery } from '../shared/read';
import { watchSnapshots, type Observer, type Unsubscribe } from '../shared/watch';
import { compareReviews, getMergedPage, mergeIntoPage, reviewQueries } from './review-queries';

export interface Feed {
  reviews: Review[];
  /** Null once the oldest review is in. */
  loadMore: (() => Promise<void>) | null;
}

function olderThan(
  edge: QueryDocumentSnapshot | undefined,
  reviews: QueryDocumentSnapshot[],
): QueryDocumentSnapshot[] {
  return edge ? reviews.filter((review) => compareReviews('newest', edge, review) < 0) : [];
}

/** The reviews of these people, newest first. The newest page is live; older ones are read once. */
export function watchFeed(
  client: Client,
  followeeIds: string[],
  observer: Observer<Feed>,
): Unsubscribe {
  const queries = reviewQueries(client, followeeIds, 'newest');
  const newestByQuery = new Map<number, QueryDocumentSnapshot[]>();
  let shown: QueryDocumentSnapshot[] = [];
  let hasMore = false;

  function publish(): void {
    observer.next({ reviews: shown.map(dataOf<Review>), loadMore: hasMore ? loadMore : null });
  }

  function showNewest(): void {
    if (newestByQuery.size < queries.length) return;
    const newest = mergeIntoPage('newest', [...newestByQuery.values()]);
    const older = olderThan(newest[LIMITS.pageSize - 1], shown);
    // If all that was shown is older than the new page, there may be unseen reviews between the two.
    const joinsUp = older.length > 0 && older.length < shown.length;
    shown = joinsUp ? [...newest, ...older] : newest;
    if (!joinsUp) hasMore = newest.length === LIMITS.pageSize;
    publish();
  }

  async function loadMore(): Promise<void> {
    const cursor = last(shown);
    const page = await getMergedPage(queries, 'newest', cursor ?? null);
    if (!shown.some((review) => review.ref.path === cursor?.ref.path)) return;
    shown = [...shown, ...olderThan(last(shown), page)];
    hasMore = page.length === LIMITS.pageSize;
    publish();
  }

  const stops = queries.map((one, index) =>
    watchSnapshots(pageQuery(one, null), {
      next: (reviews) => {
        newestByQuery.set(index, reviews);
        showNewest();
      },
      error: observer.error,
    }),
  );
  if (queries.length === 0) publish();
  return () => stops.forEach((stop) => stop());
}
