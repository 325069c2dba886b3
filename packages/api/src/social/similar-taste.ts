import { MOST_IN_VALUES, paths, type Log, type Review } from '@cratefold/contracts';
import { collection, collectionGroup, limit, orderBy, query, where } from 'firebase/firestore';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import type { UserClient } from '../client';
import { getMergedPage, reviewQueries } from '../reviews/review-queries';
import { dataOf, getAll } from '../shared/read';

const HIGH_RATINGS = [4, 4.5, 5];

/** Two `in` filters multiply, and Firestore allows 30 combinations. */
const ALBUMS_COMPARED = MOST_IN_VALUES / HIGH_RATINGS.length;
const LOGS_SAMPLED = 30;
const PEOPLE_SHOWN = 10;

/** Recent reviews by the people who share most of this member's latest high ratings. */
export async function getSimilarTasteReviews(client: UserClient): Promise<Review[]> {
  const { db, uid } = client;
  const latestHigh = [where('rating', 'in', HIGH_RATINGS), orderBy('createdAt', 'desc')];

  const mine = await getAll<Log>(
    query(collection(db, paths.logs(uid)), ...latestHigh, limit(ALBUMS_COMPARED)),
  );
  if (mine.length === 0) return [];

  const sameAlbums = where(
    'albumId',
    'in',
    mine.map((log) => log.albumId),
  );
  const theirs = await getAll<Log>(
    query(collectionGroup(db, 'logs'), sameAlbums, ...latestHigh, limit(LOGS_SAMPLED)),
  );
  const shared = countBy(
    theirs.filter((log) => log.userId !== uid),
    'userId',
  );
  const closest = sortBy(Object.keys(shared), (userId) => shared[userId]).slice(-PEOPLE_SHOWN);

  const reviews = await getMergedPage(reviewQueries(client, closest, 'newest'), 'newest', null);
  return reviews.map(dataOf<Review>);
}
