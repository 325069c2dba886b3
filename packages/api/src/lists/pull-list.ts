import {
  byPosition,
  entriesPath,
  headPath,
  isCollection,
  paths,
  type CollectionDetails,
  type Entry,
  type List,
  type ListId,
  type Stamps,
} from '@cratefold/contracts';
import { collection, query, where, type Query } from 'firebase/firestore';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import type { UserClient } from '../client';
import { Unreachable } from '../errors';
import { WHOLE_LIST_SECONDS } from '../shared/deadline';
import { getAll, getCount, getOne } from '../shared/read';
import { stillPresent } from '../shared/still-present';
import { watchAll, type Observer, type Unsubscribe } from '../shared/watch';

const READ_TRIES = 3;

interface Head extends CollectionDetails, Stamps {
  id: ListId;
  revision: number;
  size: number;
  updatedAt: number;
}

/** The revision of each of the member's lists, for one read a list. */
export function watchRevisions(
  { db, uid }: UserClient,
  { next, error }: Observer<Map<ListId, number>>,
): Unsubscribe {
  const sources = [paths.collections(uid), paths.lists(uid)];
  const headsBySource = new Map<string, Head[]>();

  function receive(source: string, heads: Head[]): void {
    headsBySource.set(source, heads);
    if (headsBySource.size < sources.length) return;
    next(new Map([...headsBySource.values()].flat().map((head) => [head.id, head.revision])));
  }

  const stops = sources.map((source) =>
    watchAll<Head>(collection(db, source), { next: (heads) => receive(source, heads), error }),
  );
  return () => stops.forEach((stop) => stop());
}

/** The server's list, or undefined if it has none. Reads only what has changed since the copy. */
export async function pullList(
  client: UserClient,
  listId: ListId,
  copy?: List,
): Promise<List | undefined> {
  const head = await getOne<Head>(client, headPath(client.uid, listId));
  if (!head) return undefined;
  if (copy && head.revision <= copy.revision) return copy;

  const details = pick(head, [
    'name',
    'description',
    'isPublic',
    'isRanked',
    'addedAt',
    'editedAt',
  ]);
  return {
    revision: head.revision,
    updatedAt: head.updatedAt,
    details: isCollection(listId) ? details : null,
    entries: (await pullEntries(client, head, copy)).sort(byPosition),
  };
}

async function pullEntries({ db, uid }: UserClient, head: Head, copy?: List): Promise<Entry[]> {
  const entries = collection(db, entriesPath(uid, head.id));
  if (!copy) return getEntries(entries);

  const changed = await getEntries(query(entries, where('revision', '>', copy.revision)));
  const merged = uniqBy([...changed, ...copy.entries], 'id');
  if (merged.length === head.size) return merged;

  const present = new Set(
    await stillPresent(
      entries,
      merged.map(({ id }) => id),
    ),
  );
  // Still the wrong size, so the list has changed again meanwhile, or the copy is damaged.
  if (present.size !== head.size) return getEntries(entries);
  return merged.filter(({ id }) => present.has(id));
}

/**
 * Edits are built on what this gives, and a query that runs beside another phone's edit can come back
 * an entry short. A count takes another road to the server, so the two must agree.
 */
async function getEntries(matching: Query): Promise<Entry[]> {
  for (let tries = 0; tries < READ_TRIES; tries += 1) {
    const [entries, count] = await Promise.all([
      getAll<Entry>(matching, WHOLE_LIST_SECONDS),
      getCount(matching),
    ]);
    if (entries.length === count) return entries;
  }
  throw new Unreachable();
}
