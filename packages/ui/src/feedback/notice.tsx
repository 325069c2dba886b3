import { radii, space } from '@cratefold/theme';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { TINTS, type Tone } from './tones';

interface NoticeProps extends PropsWithChildren {
  text: string;
  icon?: IconName;
  tone?: Tone;
  /** Keeps the screen's gutter, for use outside a padded parent. */
  inset?: boolean;
}

export function Notice({
  text,
  icon = 'alert-circle-outline',
  tone = 'warm',
  inset,
  children,
}: NoticeProps): ReactElement {
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(text);
  }, [tone, text]);

  return (
    <View style={[styles.notice, inset && styles.inset, { backgroundColor: TINTS[tone] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text role="alert" variant="small" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.input,
  },
  inset: { marginHorizontal: space.gutter, marginBottom: space.sm },
  text: { flex: 1, paddingVertical: space.md },
});
