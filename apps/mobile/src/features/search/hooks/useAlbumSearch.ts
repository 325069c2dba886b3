import type { AlbumSummary } from '@cratefold/contracts';

import { albumsAmong, useSearch, type Search } from './useSearch';

/** Albums and EPs together, for choosing some. */
export function useAlbumSearch(typed: string): Search<AlbumSummary> {
  const search = useSearch(typed, ['album', 'ep']);
  return { ...search, data: search.data && albumsAmong(search.data) };
}
