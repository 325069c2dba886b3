import { countOf } from '@cratefold/contracts';
import { Stack, Text, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Star, WHOLE_STARS } from './Stars';

interface StarInputProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Half a star is too narrow for a thumb, so taps on one star give the whole, the half, and none. */
function ratingAfterTap(place: number, rating: number | null): number | null {
  if (rating === place) return place - 0.5;
  if (rating === place - 0.5) return null;
  return place;
}

function captionFor(rating: number | null): string {
  if (rating === null) return 'Not rated · tap a star twice for a half';
  const next = ratingAfterTap(Math.ceil(rating), rating);
  return `${rating} of 5 · tap again ${next === null ? 'to clear' : `for ${next}`}`;
}

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  return (
    <Stack centered gap="xs">
      <View style={styles.stars}>
        {WHOLE_STARS.map((place) => {
          const next = ratingAfterTap(place, value);
          return (
            <Touchable
              key={place}
              label={next === null ? 'Clear the rating' : countOf(next, 'star')}
              onPress={() => onChange(next)}
              style={styles.star}
            >
              <Star place={place} rating={value ?? 0} size={44} />
            </Touchable>
          );
        })}
      </View>
      <Text variant="small" color="secondary" centered aria-live="polite">
        {captionFor(value)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stars: { alignSelf: 'stretch', flexDirection: 'row' },
  star: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
});
