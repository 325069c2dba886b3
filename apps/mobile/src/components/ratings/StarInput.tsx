import { countOf } from '@cratefold/contracts';
import { Stack, Text, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Star, WHOLE_STARS } from './Stars';

interface StarInputProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** A star's left side gives the half. Tapping the chosen rating again clears it. */
export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  return (
    <Stack centered gap="xs">
      <View role="radiogroup" style={styles.stars}>
        {WHOLE_STARS.map((place) => (
          <View key={place} style={styles.star}>
            <Star place={place} rating={value ?? 0} size={44} />
            <View style={styles.halves}>
              {[place - 0.5, place].map((rating) => (
                <Touchable
                  key={rating}
                  role="radio"
                  label={countOf(rating, 'star')}
                  aria-checked={rating === value}
                  onPress={() => onChange(rating === value ? null : rating)}
                  style={styles.half}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
      <Text variant="small" color="secondary">
        {value === null ? 'Not rated' : `${value} of 5 · tap it again to clear`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stars: { alignSelf: 'stretch', flexDirection: 'row' },
  star: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
  halves: { position: 'absolute', inset: 0, flexDirection: 'row' },
  half: { flex: 1 },
});
