import { watchFeed, type Feed } from '@cratefold/api';
import type { Review } from '@cratefold/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { RemoteList } from '@/hooks/remote';
import { useLive } from '@/hooks/useLive';
import { useMember, useOwnIds } from '@/member';

export function useFeed(): RemoteList<Review> & { followsAnyone: boolean } {
  const { client } = useMember();
  const followees = useOwnIds('followees');
  // Each change of followees reads the first page again, so changes wait until the feed is in view.
  const inView = useLatestInView(followees.data);
  const ids = inView && [...inView];
  const feed = useLive<Feed>(String(ids), (observer) => ids && watchFeed(client, ids, observer));
  const more = useMutation({ mutationFn: async () => feed.data?.loadMore?.() });

  async function refetch(): Promise<void> {
    more.reset();
    await followees.refetch();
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

/** The value as it was when this screen was last in view. */
function useLatestInView<Value>(value: Value): Value {
  const [seen, setSeen] = useState(value);
  if (useIsFocused() && seen !== value) setSeen(value);
  return seen;
}
