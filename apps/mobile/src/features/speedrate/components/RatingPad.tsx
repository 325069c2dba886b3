import { countOf, RATINGS } from '@cratefold/contracts';
import { colors, radii, sizes, space } from '@cratefold/theme';
import { Icon, Inline, Stack, Text, Touchable } from '@cratefold/ui';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A key for each rating. One tap is final here, so a half cannot take two as it does on the stars. */
export function RatingPad({ onRate }: { onRate: (rating: number) => void }): ReactElement {
  return (
    <Stack gap="sm">
      {chunk(RATINGS, 5).map((row) => (
        <Inline key={row[0]}>
          {row.map((rating) => (
            <Touchable
              key={rating}
              label={countOf(rating, 'star')}
              onPress={() => onRate(rating)}
              style={styles.key}
            >
              <Text bold maxFontSizeMultiplier={1.3}>
                {rating}
              </Text>
              <Icon name="star" size={13} color="warm" />
            </Touchable>
          ))}
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.cover,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
});
