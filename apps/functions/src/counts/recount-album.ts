import { paths, RATINGS } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { countIn } from './recounts';
import { trendingSince } from './trending';

/** Recounts an album's logs and ratings. A hidden review takes its rating out. */
export function recountAlbum(db: Firestore, albumId: string): Promise<void> {
  const logs = db.collectionGroup('logs').where('albumId', '==', albumId);
  const hiddenReviews = db
    .collectionGroup('reviews')
    .where('albumId', '==', albumId)
    .where('hidden', '==', true);

  return db.runTransaction(async (transaction) => {
    const album = await transaction.get(db.doc(paths.album(albumId)));
    if (!album.exists) return;

    const [logCount, recentCount, hidden, given] = await Promise.all([
      countIn(transaction, logs),
      countIn(transaction, logs.where('createdAt', '>=', trendingSince())),
      transaction.get(hiddenReviews.select('rating')),
      Promise.all(
        RATINGS.map((rating) => countIn(transaction, logs.where('rating', '==', rating))),
      ),
    ]);
    const counts = {
      logCount,
      ratingHistogram: given.map(
        (count, index) =>
          count - hidden.docs.filter((review) => review.get('rating') === RATINGS[index]).length,
      ),
      // The score rises only on the hour, but a deleted log leaves it at once.
      trendingScore: Math.min(album.get('trendingScore') ?? 0, recentCount),
    };
    if (!isEqual(pick(album.data(), Object.keys(counts)), counts)) {
      transaction.update(album.ref, counts);
    }
  });
}
