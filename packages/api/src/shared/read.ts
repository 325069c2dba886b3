import { LIMITS, MOST_IN_VALUES } from '@cratefold/contracts';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';

import type { Client } from '../client';
import { WHOLE_LIST_SECONDS, withDeadline } from './deadline';

// Every read asks the server: offline, a plain `getDocs` answers "nothing" from its empty cache.

const QUERIES_AT_ONCE = 20;

export type Cursor = QueryDocumentSnapshot;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next: Cursor | null;
}

/** A document's fields and its id, with times in milliseconds. */
export function dataOf<Data>(snapshot: DocumentSnapshot): Data {
  const fields = mapValues(snapshot.data(), (value: unknown) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id } as Data;
}

export async function getOne<Data>({ db }: Client, path: string): Promise<Data | null> {
  const snapshot = await withDeadline(getDocFromServer(doc(db, path)));
  return snapshot.exists() ? dataOf<Data>(snapshot) : null;
}

export async function getSnapshots(
  matching: Query,
  deadlineSeconds?: number,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await withDeadline(getDocsFromServer(matching), deadlineSeconds);
  return docs;
}

export async function getAll<Data>(matching: Query, deadlineSeconds?: number): Promise<Data[]> {
  return (await getSnapshots(matching, deadlineSeconds)).map(dataOf<Data>);
}

/** Billed as one read for each 1,000 documents counted. */
export async function getCount(matching: Query): Promise<number> {
  const reply = await withDeadline(getCountFromServer(matching));
  return reply.data().count;
}

/** The documents with these ids, in the same order, with null for each that does not exist. */
export async function getByIds<Data>(
  { db }: Client,
  path: string,
  ids: readonly string[],
): Promise<(Data | null)[]> {
  const queries = chunk([...new Set(ids)], MOST_IN_VALUES).map((some) =>
    query(collection(db, path), where(documentId(), 'in', some)),
  );
  const found = new Map<string, Data>();
  for (const wave of chunk(queries, QUERIES_AT_ONCE)) {
    const replies = await Promise.all(wave.map((one) => getSnapshots(one, WHOLE_LIST_SECONDS)));
    for (const snapshot of replies.flat()) found.set(snapshot.id, dataOf(snapshot));
  }
  return ids.map((id) => found.get(id) ?? null);
}

export function pageQuery(ordered: Query, after: Cursor | null): Query {
  return query(after ? query(ordered, startAfter(after)) : ordered, limit(LIMITS.pageSize));
}

export function pageOf<Item>(snapshots: QueryDocumentSnapshot[]): Page<Item> {
  return { items: snapshots.map(dataOf<Item>), next: snapshots[LIMITS.pageSize - 1] ?? null };
}

export async function getPage<Item>(ordered: Query, after: Cursor | null): Promise<Page<Item>> {
  return pageOf(await getSnapshots(pageQuery(ordered, after)));
}
