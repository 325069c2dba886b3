import { paths, type Log } from '@cratefold/contracts';
import { doc, serverTimestamp, type DocumentSnapshot, type Transaction } from 'firebase/firestore';

import type { UserClient } from '../client';

// A review repeats its log's rating, so the two are read and written together.

export async function readLogAndReview(
  { db, uid }: UserClient,
  transaction: Transaction,
  albumId: string,
): Promise<{ log: DocumentSnapshot; review: DocumentSnapshot }> {
  const [log, review] = await Promise.all([
    transaction.get(doc(db, paths.log(uid, albumId))),
    transaction.get(doc(db, paths.review(uid, albumId))),
  ]);
  return { log, review };
}

export function writeLog(transaction: Transaction, stored: DocumentSnapshot, log: Log): Log {
  transaction.set(stored.ref, { ...log, createdAt: stored.get('createdAt') ?? serverTimestamp() });
  return log;
}
