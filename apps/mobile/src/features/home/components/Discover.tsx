import { getSimilarTasteReviews } from '@cratefold/api';
import { EmptyState, SectionHeading } from '@cratefold/ui';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/remote/PagedList';
import { ReviewCard, reviewKey } from '@/components/reviews/ReviewCard';
import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { Carousel } from './Carousel';

export function Discover(): ReactElement {
  const { client } = useMember();
  const navigation = useAppNavigation();
  const queries = useQueryClient();
  const { data, error } = useQuery({
    queryKey: ['discover', 'similarTaste'],
    queryFn: () => getSimilarTasteReviews(client),
  });
  const refetch = (): Promise<void> => queries.invalidateQueries({ queryKey: ['discover'] });

  return (
    <PagedList
      list={{ data, error, refetch, loadMore: null }}
      keyOf={reviewKey}
      renderItem={(review) => <ReviewCard review={review} />}
      header={
        <>
          <Carousel chart="trending" />
          <Carousel chart="popular" />
          <Carousel chart="newlyAdded" />
          <SectionHeading title="People with your taste" />
        </>
      }
      empty={
        <EmptyState
          icon="sparkles-outline"
          title="Rate albums you love"
          message="Reviews by people who love them too will show here."
          action={{
            label: 'Start rating',
            tone: 'secondary',
            onPress: () => navigation.navigate('Speedrate', { source: 'popular' }),
          }}
        />
      }
    />
  );
}
