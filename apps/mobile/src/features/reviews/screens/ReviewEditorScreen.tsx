import { getMyReview } from '@cratefold/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { Pending } from '@/components/remote/Pending';
import { useMember } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { ReviewForm } from '../components/ReviewForm';

export function ReviewEditorScreen({ route }: ScreenProps<'ReviewEditor'>): ReactElement {
  const { albumId } = route.params;
  const { client, logs } = useMember();
  // Read afresh for each visit: a form filled from the cache could save over a newer review.
  const saved = useQuery({
    queryKey: ['reviewEditor', route.key],
    queryFn: () => Promise.all([logs.load(albumId), getMyReview(client, albumId)]),
    staleTime: 'static',
    gcTime: 0,
  });

  if (saved.data) {
    const [log, review] = saved.data;
    return <ReviewForm albumId={albumId} log={log} review={review} />;
  }
  return (
    <BackScreen title="Your review">
      <Pending on={saved} />
    </BackScreen>
  );
}
