import { doc, runTransaction, serverTimestamp, type Transaction } from 'firebase/firestore';

import type { Client } from '../client';
import { withDeadline } from './deadline';

/**
 * Every write is a transaction. Offline, a plain write or batch waits in memory and never settles,
 * so the user would hear of neither success nor failure.
 */
export function write<Result>(
  { db }: Client,
  work: (transaction: Transaction) => Promise<Result>,
  deadlineSeconds?: number,
): Promise<Result> {
  return withDeadline(runTransaction(db, work, { maxAttempts: 3 }), deadlineSeconds);
}

/** Makes a document such as a like or a follow exist, or not. Asking twice changes nothing. */
export function setPresence(
  client: Client,
  path: string,
  fields: object,
  isPresent: boolean,
): Promise<void> {
  const reference = doc(client.db, path);
  return write(client, async (transaction) => {
    if (!isPresent) {
      transaction.delete(reference);
    } else if (!(await transaction.get(reference)).exists()) {
      transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
    }
  });
}
