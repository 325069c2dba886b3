import type { Log } from '@cratefold/contracts';
import { useQueryClient } from '@tanstack/react-query';

import type { Remote } from '@/hooks/remote';
import { useMember } from '@/member';
import { useLookup } from '@/state/useLookup';

export function useMyLog(albumId: string): Remote<Log | null> {
  return useLookup(useMember().logs, albumId);
}

/** Call after saving or deleting a log or its review, so that every screen shows the change. */
export function useLogChanged(): (albumId: string, log: Log | null) => void {
  const { client, logs, heard } = useMember();
  const queries = useQueryClient();
  return (albumId, log) => {
    logs.put([[albumId, log]]);
    heard.mark(albumId, log !== null);
    void queries.invalidateQueries({ queryKey: ['albumReviews', albumId] });
    void queries.invalidateQueries({ queryKey: ['listening', client.uid] });
  };
}
