import {
  albumResult,
  exactNamesOf,
  indexTerms,
  nameKey,
  paths,
  wordSetKey,
  type AlbumSummary,
  type Artist,
  type Profile,
  type SearchKind,
  type SearchResult,
} from '@cratefold/contracts';

export interface SearchEntry {
  kind: SearchKind;
  /** Word beginnings as map keys, so that a query can have one equality filter for each word. */
  terms: Record<string, true>;
  /** The whole names under which this is an exact match. */
  names: string[];
  result: SearchResult;
}

export function searchEntryPath(subject: 'album' | 'artist' | 'user', id: string): string {
  return `${paths.searchIndex}/${subject}_${id}`;
}

/** Equal for two albums whose titles and artists search cannot tell apart. */
export function namesakeKey(title: string, artistName: string): string {
  return `${nameKey(title)} / ${nameKey(artistName)}`;
}

export function albumEntry(album: AlbumSummary): SearchEntry {
  const { title, artistName } = album;
  return entryFor(
    albumResult(album),
    [title, artistName],
    [
      namesakeKey(title, artistName),
      wordSetKey(`${title} ${artistName}`),
      wordSetKey(`${title} ${artistName.replace(/^the /i, '')}`),
    ],
  );
}

export function artistEntry({ id, name, pictureUrl }: Omit<Artist, 'followerCount'>): SearchEntry {
  return entryFor({ id, title: name, subtitle: 'Artist', kind: 'artist', pictureUrl }, [name]);
}

export function userEntry({ id, displayName, handle, avatarKey }: Profile): SearchEntry {
  const result = {
    id,
    title: displayName,
    subtitle: `@${handle}`,
    kind: 'user',
    avatarKey,
  } as const;
  return entryFor(result, [displayName, handle]);
}

function entryFor(result: SearchResult, texts: string[], moreNames: string[] = []): SearchEntry {
  return {
    kind: result.kind,
    terms: Object.fromEntries([...indexTerms(...texts)].map((term) => [termKey(term), true])),
    names: [...new Set([...exactNamesOf(result), ...moreNames])],
    result,
  };
}

/** The prefix keeps a word such as "constructor" from being taken for a part of the object. */
export function termKey(term: string): string {
  return `w${term}`;
}
