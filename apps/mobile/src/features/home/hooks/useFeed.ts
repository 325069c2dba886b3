import { watchFeed, type Feed } from '@cratefold/api';
import type { Review } from '@cratefold/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';

import { followeesQuery } from '@/features/follows';
import type { RemoteList } from '@/hooks/remote';
import { useLive } from '@/hooks/useLive';
import { useMember, useMyProfile } from '@/member';

export function useFeed(): RemoteList<Review> & { followsAnyone: boolean } {
  const { client } = useMember();
  const { followingCount } = useMyProfile();
  const followees = useQuery(followeesQuery(client));
  const ids = followees.data;
  const feed = useLive<Feed>(String(ids), (observer) => ids && watchFeed(client, ids, observer));
  const more = useMutation({ mutationFn: async () => feed.data?.loadMore?.() });

  async function refetch(): Promise<void> {
    more.reset();
    // Follows cost a read each, so they are read again only if they have changed on another phone.
    if (followees.error || ids?.length !== followingCount) await followees.refetch();
    feed.refetch();
  }

  return {
    data: feed.data?.reviews,
    error: followees.error ?? feed.error ?? more.error,
    refetch,
    loadMore: feed.data?.loadMore ? () => more.isPending || more.mutate() : null,
    followsAnyone: Boolean(ids?.length),
  };
}
