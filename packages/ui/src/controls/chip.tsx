import { colors, radii, sizes, space } from '@cratefold/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'label'> {
  text: string;
  label?: string;
  count?: number;
  icon?: IconName;
  selected?: boolean;
}

export function Chip({
  text,
  label = text,
  count,
  icon,
  selected = false,
  ...rest
}: ChipProps): ReactElement {
  const ink = selected ? 'accent' : 'secondary';
  return (
    <Touchable label={label} aria-selected={selected} style={styles.target} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="small" bold color={ink}>
          {text}
        </Text>
        {count !== undefined && (
          <Text variant="small" color={ink}>
            {count}
          </Text>
        )}
        {icon && <Icon name={icon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
