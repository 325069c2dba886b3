import { countOf } from '@cratefold/contracts';
import { Icon } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const WHOLE_STARS = [1, 2, 3, 4, 5];

/** The star in this place, as full as the rating makes it. */
export function Star({
  place,
  rating,
  size,
}: {
  place: number;
  rating: number;
  size: number;
}): ReactElement {
  if (rating >= place) return <Icon name="star" size={size} color="warm" />;
  if (rating === place - 0.5) return <Icon name="star-half" size={size} color="warm" />;
  return <Icon name="star-outline" size={size} color="faint" />;
}

export function Stars({
  rating,
  size = 14,
}: {
  rating: number | null;
  size?: number;
}): ReactElement | null {
  if (rating === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${countOf(rating, 'star')}`}
      style={styles.stars}
    >
      {WHOLE_STARS.map((place) => (
        <Star key={place} place={place} rating={rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
});
