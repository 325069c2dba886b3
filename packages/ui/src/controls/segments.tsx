import { colors, radii, sizes, space } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import type { ChoiceProps } from './choice';
import { Touchable } from './touchable';

/** The tabs within a screen. */
export function Segments<Value>({
  options,
  value,
  onChange,
}: Omit<ChoiceProps<Value>, 'title'>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text
              bold
              color={selected ? 'accent' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentTint },
});
