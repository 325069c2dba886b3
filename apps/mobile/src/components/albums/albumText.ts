import { indexTerms, queryTerms, yearOf, type AlbumSummary } from '@cratefold/contracts';

export function titleOf(album: AlbumSummary | null | undefined): string {
  if (album === undefined) return 'Loading…';
  return album?.title ?? 'No longer available';
}

/** "Joni Mitchell · 1971". */
export function bylineOf({ artistName, releaseDate }: AlbumSummary): string {
  return releaseDate ? `${artistName} · ${yearOf(releaseDate)}` : artistName;
}

const termsByAlbum = new WeakMap<AlbumSummary, Set<string>>();

/** Matches albums as search does. With nothing typed, everything matches. */
export function albumMatcher(typed: string): (album: AlbumSummary | null | undefined) => boolean {
  const wanted = queryTerms(typed);
  return (album) => {
    if (wanted.length === 0) return true;
    if (!album || album.hidden) return false;
    const terms = termsByAlbum.get(album) ?? indexTerms(album.title, album.artistName);
    termsByAlbum.set(album, terms);
    return wanted.every((term) => terms.has(term));
  };
}
