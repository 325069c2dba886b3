import { wordsOf, type AlbumSummary, type Entry, type Log } from '@cratefold/contracts';
import sortBy from 'lodash/sortBy';

import { albumMatcher } from '@/components/albums/albumText';
import type { Known } from '@/state/Lookup';

export const SORT_NAMES = {
  stored: 'List order',
  title: 'Title',
  artist: 'Artist',
  year: 'Year',
  rating: 'My rating',
  added: 'Date added',
};

export type Sort = keyof typeof SORT_NAMES;

/** An entry with its place in the stored order, which no view changes. */
export interface Item {
  id: string;
  entry: Entry;
  index: number;
}

interface Facts {
  albums: Known<AlbumSummary>;
  logs: Known<Log>;
}

/** As records are filed: "The Beatles" under B, and "Vol. 2" before "Vol. 10". */
function filedAs(name: string | undefined): string | undefined {
  return (
    name &&
    wordsOf(name)
      .join(' ')
      .replace(/^the /, '')
      .replace(/\d+/g, (number) => number.padStart(8, '0'))
  );
}

/** Ties keep the stored order, and what is unknown goes last. */
export function sortItems(entries: Entry[], sort: Sort, { albums, logs }: Facts): Item[] {
  const year = ({ id }: Item): unknown => albums.get(id)?.releaseDate;
  const keys: Record<Sort, ((item: Item) => unknown)[]> = {
    stored: [],
    title: [({ id }) => filedAs(albums.get(id)?.title)],
    artist: [({ id }) => filedAs(albums.get(id)?.artistName), year],
    year: [year],
    rating: [({ id }) => -(logs.get(id)?.rating ?? 0)],
    added: [({ entry }) => -entry.addedAt],
  };
  const items = entries.map((entry, index) => ({ id: entry.id, entry, index }));
  return sort === 'stored' ? items : sortBy(items, keys[sort]);
}

export function filterItems(items: Item[], typed: string, albums: Facts['albums']): Item[] {
  const matches = albumMatcher(typed);
  return items.filter(({ id }) => matches(albums.get(id)));
}
