import { paths, today, type Day, type Log } from '@cratefold/contracts';
import { collection, doc, orderBy, query, serverTimestamp } from 'firebase/firestore';

import type { Client, UserClient } from '../client';
import { equalUnlessNull, getYears, inYearUnlessNull } from '../shared/filters';
import { getByIds, getPage, type Cursor, type Page } from '../shared/read';
import { write } from '../shared/write';
import { readLogAndReview, writeLog } from './log-writes';

export function getMyLogs(
  client: UserClient,
  albumIds: readonly string[],
): Promise<(Log | null)[]> {
  return getByIds(client, paths.logs(client.uid), albumIds);
}

export interface LogFilter {
  rating: number | null;
  year: number | null;
}

export function getLogs(
  { db }: Client,
  uid: string,
  { rating, year }: LogFilter,
  after: Cursor | null = null,
): Promise<Page<Log>> {
  const filters = [...equalUnlessNull('rating', rating), ...inYearUnlessNull('listenedOn', year)];
  return getPage(
    query(collection(db, paths.logs(uid)), ...filters, orderBy('listenedOn', 'desc')),
    after,
  );
}

export function getListeningYears({ db }: Client, uid: string): Promise<number[]> {
  return getYears(collection(db, paths.logs(uid)), 'listenedOn');
}

/** Logs the album if it is not logged yet. A null rating logs it without one. */
export function rateAlbum(
  client: UserClient,
  albumId: string,
  rating: number | null,
): Promise<Log> {
  return write(client, async (transaction) => {
    const { log, review } = await readLogAndReview(client, transaction, albumId);
    if (review.exists()) transaction.update(review.ref, { rating, updatedAt: serverTimestamp() });
    const listenedOn: Day = log.get('listenedOn') ?? today();
    return writeLog(transaction, log, { userId: client.uid, albumId, rating, listenedOn });
  });
}

/** Its review goes with it. */
export function deleteLog(client: UserClient, albumId: string): Promise<void> {
  return write(client, async (transaction) => {
    transaction.delete(doc(client.db, paths.log(client.uid, albumId)));
    transaction.delete(doc(client.db, paths.review(client.uid, albumId)));
  });
}
