import { EmptyState } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/remote/PagedList';
import { ReviewCard, reviewKey } from '@/components/reviews/ReviewCard';
import { useGoToSearch } from '@/navigation/routes';

import { useFeed } from '../hooks/useFeed';

export function FriendsFeed(): ReactElement {
  const feed = useFeed();
  const goToSearch = useGoToSearch();
  return (
    <PagedList
      list={feed}
      keyOf={reviewKey}
      renderItem={(review) => <ReviewCard review={review} />}
      empty={
        <EmptyState
          icon="people-outline"
          title="Follow people to see their reviews"
          message={feed.followsAnyone ? 'Those you follow have not written any yet.' : undefined}
          action={{ label: 'Search', icon: 'search', onPress: goToSearch }}
        />
      }
    />
  );
}
