import { colors, radii } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  fill: { height: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
});
