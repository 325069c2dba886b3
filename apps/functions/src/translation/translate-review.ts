import {
  baseLanguage,
  paths,
  TRANSLATION_UNAVAILABLE,
  type TranslateInput,
} from '@cratefold/contracts';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import { HttpsError } from 'firebase-functions/v2/https';

import type { Services } from '../services';
import { spendAllowance } from '../shared/allowance';
import { sha256 } from '../shared/sha256';

/** Changes when the review's text or language does. */
export function sourceHashOf(review: DocumentSnapshot): string {
  return sha256(`${review.get('language')} ${review.get('body')}`);
}

export async function translateReview(
  { db, translator }: Services,
  uid: string,
  { authorId, albumId, language }: TranslateInput,
): Promise<string> {
  const to = baseLanguage(language);
  const [review, cached] = await Promise.all([
    db.doc(paths.review(authorId, albumId)).get(),
    db.collection(paths.translations(authorId, albumId)).doc(to).get(),
  ]);
  if (!review.exists || review.get('hidden')) {
    throw new HttpsError('not-found', 'That review is not available');
  }

  const from = baseLanguage(review.get('language'));
  const sourceHash = sourceHashOf(review);
  if (from === to) return review.get('body');
  if (cached.get('sourceHash') === sourceHash) return cached.get('text');

  await spendAllowance(db, uid, 'translations');
  const text = await translator
    .translate(review.get('body'), { from, to })
    .catch((error: Error) => {
      logger.warn('A translation failed', { from, to, cause: error.message });
      throw new HttpsError('failed-precondition', TRANSLATION_UNAVAILABLE);
    });

  await db.runTransaction(async (transaction) => {
    // The review may have been edited or deleted while the translator worked.
    if (sourceHashOf(await transaction.get(review.ref)) !== sourceHash) return;
    transaction.set(cached.ref, { text, sourceHash, createdAt: FieldValue.serverTimestamp() });
  });
  return text;
}
