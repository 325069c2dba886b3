import { toDay, type Profile, type Review } from '@cratefold/contracts';
import { Inline, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/services/locale';

import { Avatar } from '../art/Avatar';
import { Stars } from '../ratings/Stars';

export function ReviewByline({
  review,
  author,
}: {
  review: Review;
  author: Profile | null | undefined;
}): ReactElement {
  return (
    <Inline>
      <Avatar name={author?.displayName ?? ''} photoKey={author?.avatarKey} size={36} />
      <View style={styles.fill}>
        <Inline>
          <Text bold numberOfLines={1} style={styles.fill}>
            {author?.displayName ?? ' '}
          </Text>
          <Stars rating={review.rating} />
        </Inline>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {author && `@${author.handle} · `}
          {formatDate(toDay(new Date(review.createdAt)))}
        </Text>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
