import type { Review } from '@cratefold/contracts';
import { Button, Card, Inline, Page, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumLink } from '@/components/albums/AlbumLink';
import { BackScreen } from '@/components/BackScreen';
import { Loaded } from '@/components/remote/Loaded';
import { ReviewBadges } from '@/components/reviews/ReviewBadges';
import { ReviewByline } from '@/components/reviews/ReviewByline';
import { ReportButton } from '@/features/moderation';
import { useMember } from '@/member';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useLookup } from '@/state/useLookup';

import { LikeButton } from '../components/LikeButton';
import { TranslatableText } from '../components/TranslatableText';
import { useLiveReview } from '../hooks/useLiveReview';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { client } = useMember();
  const review = useLiveReview(route.params);
  const isMine = route.params.authorId === client.uid;
  return (
    <BackScreen
      title="Review"
      action={review.data && !isMine && <ReportButton {...route.params} />}
    >
      <Loaded remote={review} noun="review">
        {(data) => <ReviewDetail review={data} isMine={isMine} />}
      </Loaded>
    </BackScreen>
  );
}

function ReviewDetail({ review, isMine }: { review: Review; isMine: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { userId, albumId } = review;
  const { data: author } = useLookup(useMember().people, userId);

  return (
    <Page>
      <AlbumLink albumId={albumId} />
      <Card gap="lg">
        <Touchable
          hitSlop={4}
          label={`Profile of ${author?.displayName ?? 'the author'}`}
          onPress={() => navigation.navigate('Profile', { uid: userId })}
        >
          <ReviewByline review={review} author={author} />
        </Touchable>
        <TranslatableText key={review.updatedAt} review={review} />
        <ReviewBadges review={review} />
      </Card>
      <Inline>
        {isMine ? (
          <Button
            grow
            icon="create-outline"
            label="Edit review"
            onPress={() => navigation.navigate('ReviewEditor', { albumId })}
          />
        ) : (
          <LikeButton review={{ authorId: userId, albumId }} />
        )}
      </Inline>
    </Page>
  );
}
