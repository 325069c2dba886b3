import { paths, type ReviewId } from '@cratefold/contracts';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { likesOf } from '../counts/recounts';
import { reportsAbout } from '../moderation/targets';
import { deleteMatching } from '../shared/documents';

/** A deleted review takes its likes, translations and reports with it. */
export async function removeReviewTraces(db: Firestore, review: ReviewId): Promise<void> {
  const { authorId, albumId } = review;
  // The author may have reviewed the album anew by now, and that review keeps what it has earned.
  const { createTime: rewrittenAt } = await db.doc(paths.review(authorId, albumId)).get();
  const isLeftOver = (trace: QueryDocumentSnapshot): boolean =>
    !rewrittenAt || trace.createTime < rewrittenAt;

  await Promise.all([
    deleteMatching(likesOf(db, review), isLeftOver),
    deleteMatching(db.collection(paths.translations(authorId, albumId)), isLeftOver),
    deleteMatching(reportsAbout(db, review), isLeftOver),
  ]);
}
