import type { Entry } from '@cratefold/contracts';
import { useDeferredValue, useState } from 'react';

import type { Remote } from '@/hooks/remote';
import { useMember, useOwnIds } from '@/member';
import { useLookupAll } from '@/state/useLookup';

import { filterItems, sortItems, type Item, type Sort } from '../arrange';

const SORTS_BY_ALBUM: Sort[] = ['title', 'artist', 'year'];

interface ViewOptions {
  sort: Sort;
  /** Null while the filter field is put away. */
  filter: string | null;
  isGrid: boolean;
}

export interface CollectionView extends ViewOptions {
  change: (options: Partial<ViewOptions>) => void;
  /** Sorted and filtered. */
  items: Item[];
  /** Every album in the sorted order, once all that the sort needs has arrived. */
  order: Remote<string[]>;
  /** How many the viewer has logged, once that is known. */
  heard: number | undefined;
}

/** How someone is looking at a collection. Nothing here changes what is stored. */
export function useCollectionView(entries: Entry[]): CollectionView {
  const member = useMember();
  const [options, setOptions] = useState<ViewOptions>({
    sort: 'stored',
    filter: null,
    isGrid: false,
  });
  const { sort, filter } = options;

  const ids = entries.map((entry) => entry.albumId);
  const needsAlbums = SORTS_BY_ALBUM.includes(sort) || filter !== null;
  const albums = useLookupAll(member.albums, needsAlbums ? ids : []);
  const logs = useLookupAll(member.logs, sort === 'rating' ? ids : []);
  const { data: heard } = useOwnIds('heard');
  const sortFacts = sort === 'rating' ? logs : albums;

  const sorted = sortItems(entries, sort, { albums: albums.known, logs: logs.known });
  const typed = useDeferredValue(filter ?? '');
  return {
    ...options,
    change: (changes) => setOptions({ ...options, ...changes }),
    items: filterItems(sorted, typed, albums.known),
    order: { ...sortFacts, data: sortFacts.data && sorted.map((item) => item.id) },
    heard: heard && ids.filter((id) => heard.has(id)).length,
  };
}
