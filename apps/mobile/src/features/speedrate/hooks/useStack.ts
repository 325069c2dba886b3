import { QUEUE, type AlbumSummary } from '@cratefold/contracts';
import compact from 'lodash/compact';
import takeWhile from 'lodash/takeWhile';
import { useEffect, useEffectEvent } from 'react';

import { useChart } from '@/features/home';
import type { Remote } from '@/hooks/remote';
import { useEntries, useMember } from '@/member';
import type { Routes } from '@/navigation/routes';
import { useStore } from '@/state/Store';
import { useLookupAll } from '@/state/useLookup';

/** How many cards ahead are checked for a rating. With fewer left, the stack is refilled. */
const LOOK_AHEAD = 10;

/** The next albums that the member has neither rated nor passed. Empty at the end of the stack. */
export function useStack(
  source: Routes['Speedrate']['source'],
  passed: ReadonlySet<string>,
): Remote<AlbumSummary[]> {
  const member = useMember();
  const queue = useEntries(QUEUE);
  const popular = useChart('popular');
  const knownLogs = useStore(member.logs, (known) => known);
  const knownAlbums = useStore(member.albums, (known) => known);

  const candidates: { id: string }[] = source === 'queue' ? queue : (popular.data ?? []);
  const upcoming = [...new Set(candidates.map(({ id }) => id))]
    .filter((id) => !passed.has(id) && !knownLogs.get(id)?.rating && !knownAlbums.get(id)?.hidden)
    .slice(0, LOOK_AHEAD);
  const logs = useLookupAll(member.logs, upcoming);
  const albums = useLookupAll(member.albums, upcoming);

  const hasMore = source === 'popular' && (!popular.data || popular.loadMore !== null);
  const needsRefill = hasMore && upcoming.length < LOOK_AHEAD && !popular.error;
  const refill = useEffectEvent(() => popular.loadMore?.());
  useEffect(() => {
    if (needsRefill) refill();
  }, [needsRefill, candidates.length]);

  const checked = takeWhile(upcoming, (id) => knownLogs.has(id) && knownAlbums.has(id));
  const isWaiting = checked.length === 0 && (upcoming.length > 0 || hasMore);
  const waitingOn = [logs, albums].find((remote) => !remote.data) ?? popular;
  return {
    data: isWaiting ? undefined : compact(checked.map((id) => knownAlbums.get(id))),
    error: waitingOn.error,
    refetch: waitingOn.refetch,
  };
}
