import type { InferType } from 'yup';

import { summaryOf, type AlbumSummary, type AlbumType } from '../catalogue/album';
import { choice, fields, textUpTo } from '../input';
import { LIMITS } from '../limits';

const SEARCH_KINDS = ['album', 'ep', 'artist', 'user'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const searchInput = fields({
  query: textUpTo(LIMITS.searchQuery),
  kind: choice(SEARCH_KINDS),
});
export type SearchInput = InferType<typeof searchInput>;

export type SearchResult = { id: string; title: string; subtitle: string } & (
  | { kind: AlbumType; album: AlbumSummary }
  | { kind: 'artist'; pictureUrl: string | null }
  | { kind: 'user'; avatarKey: string | null }
);

export function albumResult(album: AlbumSummary): SearchResult {
  const { id, title, artistName, type } = album;
  return { id, title, subtitle: artistName, kind: type, album: summaryOf(album) };
}
