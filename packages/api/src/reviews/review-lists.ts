import { paths, type Review, type ReviewFilter } from '@cratefold/contracts';
import { collection, orderBy, query, where } from 'firebase/firestore';

import type { Client, UserClient } from '../client';
import { equalUnlessNull } from '../shared/filters';
import { getPage, pageOf, type Cursor, type Page } from '../shared/read';
import { getMergedPage, reviewQueries } from './review-queries';

export interface AlbumReviewsRequest {
  albumId: string;
  filter: ReviewFilter;
  /** Used when the filter asks for friends only. */
  friendIds: string[];
}

export async function getAlbumReviews(
  client: Client,
  { albumId, filter, friendIds }: AlbumReviewsRequest,
  after: Cursor | null = null,
): Promise<Page<Review>> {
  const queries = reviewQueries(client, filter.friendsOnly ? friendIds : null, filter.sort, [
    where('albumId', '==', albumId),
    ...equalUnlessNull('rating', filter.rating),
    ...equalUnlessNull('language', filter.language),
  ]);
  return pageOf(await getMergedPage(queries, filter.sort, after));
}

/** An author also sees those of their reviews that a moderator has hidden. */
export function getReviewsBy(
  client: UserClient,
  authorId: string,
  after: Cursor | null = null,
): Promise<Page<Review>> {
  const reviews = query(
    collection(client.db, paths.reviews(authorId)),
    orderBy('createdAt', 'desc'),
  );
  return getPage(
    authorId === client.uid ? reviews : query(reviews, where('hidden', '==', false)),
    after,
  );
}
