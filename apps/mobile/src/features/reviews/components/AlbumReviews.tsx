import { getAlbumReviews } from '@cratefold/api';
import { ALL_REVIEWS, type ReviewFilter } from '@cratefold/contracts';
import { EmptyState, SectionHeading } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { PagedList } from '@/components/remote/PagedList';
import { ReviewCard, reviewKey } from '@/components/reviews/ReviewCard';
import { usePages } from '@/hooks/usePages';
import { useMember, usePreferences } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { ReviewFilterBar } from './ReviewFilterBar';

export function AlbumReviews({
  albumId,
  header,
}: {
  albumId: string;
  header: ReactElement;
}): ReactElement {
  const { client, followees } = useMember();
  const navigation = useAppNavigation();
  const [preferences] = usePreferences();
  const [chosenFilter, setFilter] = useState<ReviewFilter>();
  const filter = chosenFilter ?? preferences.reviewFilter;

  const reviews = usePages(['albumReviews', albumId, filter], async (after) => {
    const friendIds = filter.friendsOnly ? [...(await followees.pull()).ids] : [];
    return getAlbumReviews(client, { albumId, filter, friendIds }, after);
  });

  const empty =
    filter.rating || filter.language || filter.friendsOnly ? (
      <EmptyState
        icon="funnel-outline"
        title="No reviews match"
        action={{
          label: 'Clear filters',
          tone: 'secondary',
          onPress: () => setFilter(ALL_REVIEWS),
        }}
      />
    ) : (
      <EmptyState
        icon="chatbubble-outline"
        title="No reviews yet"
        action={{
          label: 'Write the first',
          tone: 'secondary',
          onPress: () => navigation.navigate('ReviewEditor', { albumId }),
        }}
      />
    );

  return (
    <PagedList
      list={reviews}
      keyOf={reviewKey}
      renderItem={(review) => <ReviewCard review={review} withAlbum={false} />}
      empty={empty}
      header={
        <>
          {header}
          <SectionHeading title="Reviews" />
          <ReviewFilterBar filter={filter} onChange={setFilter} />
        </>
      }
    />
  );
}
