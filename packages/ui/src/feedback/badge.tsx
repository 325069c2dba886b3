import { radii, space } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { TINTS, type Tone } from './tones';

interface BadgeProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ text, icon, tone = 'accent' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: TINTS[tone] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="caption" color={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});
