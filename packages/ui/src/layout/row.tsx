import { sizes, space } from '@cratefold/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Text } from '../text';

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** What the row's badges and figures say, for screen readers. */
  spoken?: string;
  leading?: ReactNode;
  /** Under the subtitle. */
  detail?: ReactNode;
  /** At the right, inside the touch area. */
  end?: ReactNode;
  /** Outside the row's own touch area, so it can hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  title,
  subtitle,
  spoken,
  leading,
  detail,
  end,
  trailing,
  ...touchable
}: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        label={[title, subtitle, spoken].filter(Boolean).join(', ')}
        disabled={!touchable.onPress}
        style={styles.main}
        {...touchable}
      >
        {leading}
        <View style={styles.lines}>
          <Text bold numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          {detail}
        </View>
        {end}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.gutter },
  main: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  lines: { flex: 1, gap: 2 },
});
