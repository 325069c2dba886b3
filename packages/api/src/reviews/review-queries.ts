import { LIMITS, MOST_IN_VALUES, type ReviewFilter } from '@cratefold/contracts';
import {
  collectionGroup,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import chunk from 'lodash/chunk';

import type { Client } from '../client';
import { getSnapshots, pageQuery, type Cursor } from '../shared/read';

type Sort = ReviewFilter['sort'];

/** Each descending. */
const SORT_FIELDS: Record<Sort, string[]> = {
  newest: ['createdAt'],
  mostLiked: ['likeCount', 'createdAt'],
};

/**
 * Firestore allows 100 filters and sort orders, counted after each value of an `in` has been given
 * its own copy of the other filters. The emulator does not enforce this.
 */
const MOST_FILTERS = 96;

/** The queries that together find the visible reviews by these authors, or by anyone. */
export function reviewQueries(
  { db }: Client,
  authorIds: string[] | null,
  sort: Sort,
  filters: QueryConstraint[] = [],
): Query[] {
  const shared = [where('hidden', '==', false), ...filters];
  const reviews = query(
    collectionGroup(db, 'reviews'),
    ...shared,
    ...SORT_FIELDS[sort].map((field) => orderBy(field, 'desc')),
  );
  if (!authorIds) return [reviews];

  const authorsPerQuery = Math.min(MOST_IN_VALUES, Math.floor(MOST_FILTERS / (shared.length + 1)));
  return chunk(authorIds, authorsPerQuery).map((ids) => query(reviews, where('userId', 'in', ids)));
}

/** Firestore's own order, ties broken by path, so that one cursor is right for every query. */
export function compareReviews(
  sort: Sort,
  first: QueryDocumentSnapshot,
  second: QueryDocumentSnapshot,
): number {
  for (const field of [...SORT_FIELDS[sort], 'userId', 'albumId']) {
    if (first.get(field) > second.get(field)) return -1;
    if (first.get(field) < second.get(field)) return 1;
  }
  return 0;
}

export function mergeIntoPage(
  sort: Sort,
  pages: QueryDocumentSnapshot[][],
): QueryDocumentSnapshot[] {
  return pages
    .flat()
    .sort((first, second) => compareReviews(sort, first, second))
    .slice(0, LIMITS.pageSize);
}

export async function getMergedPage(
  queries: Query[],
  sort: Sort,
  after: Cursor | null,
): Promise<QueryDocumentSnapshot[]> {
  const replies = await Promise.all(queries.map((one) => getSnapshots(pageQuery(one, after))));
  return mergeIntoPage(sort, replies);
}
