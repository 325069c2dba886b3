import type { CollectionDetails } from './collection';
import type { Entry, List, ListId } from './list';
import { newestStamp, type Fields } from './stamps';

/**
 * Where an entry goes: after a neighbour or, if that has gone since, at an index. A position would
 * not do, because another device may renumber the list before the edit arrives.
 */
export interface Place {
  afterId: string | null;
  index: number;
}

export interface NewEntry {
  id: string;
  albumId: string;
  fields?: Fields;
}

/** What the member did. */
export type Action =
  | { type: 'create'; details: CollectionDetails }
  | { type: 'describe'; fields: Partial<CollectionDetails> }
  | { type: 'delete' }
  | { type: 'add'; entries: NewEntry[]; place?: Place }
  | { type: 'change'; entryId: string; fields: Fields }
  | { type: 'move'; entryId: string; place: Place }
  | { type: 'remove'; entryId: string }
  | { type: 'sort'; order: string[] };

/** An action on a list, and when it was made. On one device no two edits share a time. */
export type Edit = Action & { listId: ListId; at: number };

/** The place at `index` among entries that do not include the one being placed. */
export function placeAmong(others: Entry[], index: number): Place {
  const within = Math.max(0, Math.min(index, others.length));
  return { afterId: others[within - 1]?.id ?? null, index: within };
}

/** An edit's time is never earlier than the version it was made on, so a slow clock cannot lose it. */
export function editTime(list: List | undefined, now: number): number {
  let newest = list?.details ? newestStamp(list.details) : 0;
  for (const entry of list?.entries ?? []) newest = Math.max(newest, newestStamp(entry));
  return Math.max(now, newest + 1);
}
