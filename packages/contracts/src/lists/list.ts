import { LIMITS } from '../limits';
import { paths } from '../paths';
import { countOf } from '../wording';
import type { CollectionDetails } from './collection';
import type { Stamps } from './stamps';

/** `queue`, `shelf`, or the id of a collection. */
export type ListId = string;

export const QUEUE: ListId = 'queue';
export const SHELF: ListId = 'shelf';

/** One place in a list. Its id is its album's, except on the shelf, which can hold several copies. */
export interface Entry extends Stamps {
  id: string;
  albumId: string;
  position: number;
  note?: string;
}

export interface List {
  /** Goes up by one with each change to the list or its entries. */
  revision: number;
  updatedAt: number;
  /** Null for the queue and the shelf. */
  details: (CollectionDetails & Stamps) | null;
  /** In order. */
  entries: Entry[];
}

export const EMPTY_LIST: List = { revision: 0, updatedAt: 0, details: null, entries: [] };

export function isCollection(listId: ListId): boolean {
  return listId !== QUEUE && listId !== SHELF;
}

/** The document that holds a list's revision and size, and a collection's details. */
export function headPath(uid: string, listId: ListId): string {
  return isCollection(listId) ? paths.collection(uid, listId) : `${paths.lists(uid)}/${listId}`;
}

export function entriesPath(uid: string, listId: ListId): string {
  if (listId === QUEUE) return paths.queue(uid);
  if (listId === SHELF) return paths.shelf(uid);
  return paths.collectionItems(uid, listId);
}

/** The albums of a list's cover mosaic. */
export function firstIdsOf(entries: Entry[]): string[] {
  return entries.slice(0, 4).map((entry) => entry.albumId);
}

/** Why the list cannot be this long, or null if it can. */
export function sizeProblem(listId: ListId, size: number): string | null {
  const over = (limit: number, holder: string, unit: string): string | null =>
    size > limit ? `${holder} holds at most ${countOf(limit, unit)}` : null;

  if (listId === QUEUE) return over(LIMITS.queueAlbums, 'The queue', 'album');
  if (listId === SHELF) return over(LIMITS.shelfItems, 'The shelf', 'item');
  return over(LIMITS.collectionAlbums, 'A collection', 'album');
}

/** Edits keep the entries they do not touch, so identity tells what changed. */
export function diffEntries(
  before: Entry[],
  after: Entry[],
): { changed: Entry[]; removed: Entry[] } {
  const untouched = new Set(before);
  const remainingIds = new Set(after.map((entry) => entry.id));
  return {
    changed: after.filter((entry) => !untouched.has(entry)),
    removed: before.filter((entry) => !remainingIds.has(entry.id)),
  };
}
