import { getReviewsBy } from '@cratefold/api';
import { EmptyState } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { PagedList, type ListFrame } from '@/components/remote/PagedList';
import { ReviewCard, reviewKey } from '@/components/reviews/ReviewCard';
import { usePages } from '@/hooks/usePages';
import { useMember } from '@/member';
import { useGoToSearch } from '@/navigation/routes';

export function MemberReviews({ uid, header, scroll }: ListFrame & { uid: string }): ReactElement {
  const { client } = useMember();
  const goToSearch = useGoToSearch();
  const reviews = usePages(['listening', uid, 'reviews'], (after) =>
    getReviewsBy(client, uid, after),
  );
  const nextStep = uid === client.uid ? { label: 'Find an album', onPress: goToSearch } : undefined;

  return (
    <PagedList
      list={reviews}
      keyOf={reviewKey}
      renderItem={(review) => <ReviewCard review={review} />}
      scroll={scroll}
      header={header}
      empty={<EmptyState icon="chatbubble-outline" title="No reviews yet" action={nextStep} />}
    />
  );
}
