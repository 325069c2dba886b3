import { countOf, type Review } from '@cratefold/contracts';
import { space } from '@cratefold/theme';
import { Card, Text, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAlbumSummary, useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';
import { useLookup } from '@/state/useLookup';

import { AlbumHeading } from '../albums/AlbumHeading';
import { titleOf } from '../albums/albumText';
import { ReviewBadges } from './ReviewBadges';
import { ReviewByline } from './ReviewByline';

export function reviewKey({ userId, albumId }: Review): string {
  return `${userId}_${albumId}`;
}

/** Draws nothing if the album is hidden or the author has left. */
export function ReviewCard({
  review,
  withAlbum = true,
}: {
  review: Review;
  withAlbum?: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: author } = useLookup(useMember().people, review.userId);
  const { data: album } = useAlbumSummary(review.albumId);
  if (album === null || author === null) return null;

  return (
    <Touchable
      label={`Review of ${titleOf(album)} by ${author?.displayName ?? 'a member'}`}
      aria-valuetext={review.rating ? countOf(review.rating, 'star') : undefined}
      accessibilityHint={review.body}
      onPress={() =>
        navigation.navigate('Review', { authorId: review.userId, albumId: review.albumId })
      }
      style={styles.card}
    >
      <Card>
        {withAlbum && <AlbumHeading albumId={review.albumId} />}
        <ReviewByline review={review} author={author} />
        <Text numberOfLines={5}>{review.body}</Text>
        <ReviewBadges review={review} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.gutter, marginTop: space.xs, marginBottom: space.sm },
});
