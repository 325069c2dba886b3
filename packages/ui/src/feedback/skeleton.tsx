import { colors, radii, sizes, space } from '@cratefold/theme';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

export function Skeleton({ rows = 6 }: { rows?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.art} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  art: {
    width: sizes.rowArt,
    height: sizes.rowArt,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: space.sm },
  line: { width: '70%', height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
  short: { width: '40%' },
});
