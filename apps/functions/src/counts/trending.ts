import { paths, TRENDING_DAYS } from '@cratefold/contracts';
import { subDays } from 'date-fns/subDays';
import type { Firestore } from 'firebase-admin/firestore';

import { pagesOf } from '../shared/documents';

export function trendingSince(): Date {
  return subDays(new Date(), TRENDING_DAYS);
}

/** Gives each album its number of logs in the last seven days. One with none drops to 0. */
export async function updateTrending(db: Firestore): Promise<void> {
  const [stored, scores] = await Promise.all([storedScores(db), countRecentLogs(db)]);
  const writer = db.bulkWriter();
  const writes = [...new Set([...stored.keys(), ...scores.keys()])]
    .filter((albumId) => stored.get(albumId) !== scores.get(albumId))
    .map((albumId) =>
      writer.update(db.doc(paths.album(albumId)), { trendingScore: scores.get(albumId) ?? 0 }),
    );
  await Promise.all([...writes, writer.close()]);
}

async function storedScores(db: Firestore): Promise<Map<string, number>> {
  const scores = new Map<string, number>();
  const trending = db
    .collection(paths.albums)
    .where('trendingScore', '>', 0)
    .orderBy('trendingScore');
  for await (const page of pagesOf(trending.select('trendingScore'))) {
    for (const album of page) scores.set(album.id, album.get('trendingScore'));
  }
  return scores;
}

async function countRecentLogs(db: Firestore): Promise<Map<string, number>> {
  const scores = new Map<string, number>();
  const recent = db
    .collectionGroup('logs')
    .where('createdAt', '>=', trendingSince())
    .orderBy('createdAt');
  for await (const page of pagesOf(recent.select('createdAt'))) {
    for (const { id: albumId } of page) scores.set(albumId, (scores.get(albumId) ?? 0) + 1);
  }
  return scores;
}
