import { isNetworkError, search } from '@cratefold/api';
import {
  albumResult,
  rankResults,
  type AlbumSummary,
  type SearchKind,
  type SearchResult,
} from '@cratefold/contracts';
import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useEffect, useState } from 'react';

import { albumMatcher } from '@/components/albums/albumText';
import type { RemoteList } from '@/hooks/remote';
import { useMember } from '@/member';
import { useIsOnline } from '@/services/connection';
import type { Known } from '@/state/Lookup';
import { useStore } from '@/state/Store';

const PAUSE_MS = 250;

export interface Search<Result = SearchResult> extends RemoteList<Result> {
  /** What was typed before the last pause. */
  query: string;
  /** The server cannot be reached, so these are albums that the phone has. */
  isLocal: boolean;
}

/** Each query has its own place in the cache, so a late reply cannot replace a newer one. */
export function useSearch(typed: string, kinds: SearchKind[]): Search {
  const { client, albums } = useMember();
  const query = useAfterPause(typed.trim());
  const isOnline = useIsOnline();
  const cached = useStore(albums, (known) => known);

  const { data, error, refetch } = useQuery({
    queryKey: ['search', kinds, query],
    enabled: query !== '',
    retry: false,
    async queryFn() {
      const results = (
        await Promise.all(kinds.map((kind) => search(client, { query, kind })))
      ).flat();
      albums.put(albumsAmong(results).map((album) => [album.id, album]));
      return rankResults(query, results);
    },
  });

  const common = { query, refetch, loadMore: null, error: null, isLocal: false };
  if (query === '') return { ...common, data: [] };
  if (data || (isOnline && !isNetworkError(error))) return { ...common, data, error };
  return { ...common, data: searchCached(cached, query, kinds), isLocal: true };
}

export function albumsAmong(results: SearchResult[]): AlbumSummary[] {
  return results.flatMap((result) => ('album' in result ? result.album : []));
}

function searchCached(
  cached: Known<AlbumSummary>,
  query: string,
  kinds: SearchKind[],
): SearchResult[] {
  const ofKind = compact([...cached.values()]).filter((album) => kinds.includes(album.type));
  return rankResults(query, ofKind.filter(albumMatcher(query)).map(albumResult));
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
