import { getTracks } from '@cratefold/api';
import type { Track } from '@cratefold/contracts';
import { useQuery } from '@tanstack/react-query';

import type { RemoteList } from '@/hooks/remote';
import { useMember } from '@/member';

export function useTracks(albumId: string): RemoteList<Track> {
  const { client } = useMember();
  const { data, error, refetch } = useQuery({
    queryKey: ['tracks', albumId],
    queryFn: () => getTracks(client, albumId),
    staleTime: Infinity,
  });
  return { data, error, refetch, loadMore: null };
}
