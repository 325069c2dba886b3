import {
  averageRating,
  countOf,
  ratingCount,
  RATINGS,
  RATINGS_FOR_AN_AVERAGE,
  type RatingHistogram,
} from '@cratefold/contracts';
import { colors } from '@cratefold/theme';
import { Card, Inline, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const TALLEST_BAR = 44;

export function RatingSummary({ histogram }: { histogram: RatingHistogram }): ReactElement {
  const average = averageRating(histogram);
  const ratings = countOf(ratingCount(histogram), 'rating');

  if (average === null) {
    return (
      <Card inset gap="xs">
        <Text bold>Not enough ratings</Text>
        <Text variant="small" color="secondary">
          {ratings} so far. The average shows from {RATINGS_FOR_AN_AVERAGE}.
        </Text>
      </Card>
    );
  }
  return (
    <Card inset>
      <Inline gap="gutter">
        <Stack centered gap="xs">
          <Text variant="display" aria-label={`Average rating ${average.toFixed(1)}`}>
            {average.toFixed(1)}
          </Text>
          <Text variant="small" color="secondary">
            {ratings}
          </Text>
        </Stack>
        <Histogram counts={histogram} />
      </Inline>
    </Card>
  );
}

function Histogram({ counts }: { counts: RatingHistogram }): ReactElement {
  const most = Math.max(...counts);
  const spoken = counts.flatMap((count, index) =>
    count > 0 ? `${count} gave ${RATINGS[index]}` : [],
  );
  return (
    <Stack fill gap="xs">
      <View accessible role="img" aria-label={spoken.join(', ')} style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={RATINGS[index]}
            style={[
              styles.bar,
              count > 0 && styles.filled,
              { height: (count / most) * TALLEST_BAR },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.scale}>
        <Text variant="caption" color="secondary">
          ½ ★
        </Text>
        <Text variant="caption" color="secondary">
          5 ★
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, minHeight: 3, borderRadius: 2, backgroundColor: colors.borderStrong },
  filled: { backgroundColor: colors.warm },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
