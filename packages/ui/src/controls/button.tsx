import { colors, radii, sizes, space } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from './touchable';

const INKS = { primary: 'page', secondary: 'text', ghost: 'accent', danger: 'page' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of an `Inline` with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const ink = INKS[tone];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={busy || disabled}
      aria-busy={busy}
      style={[styles.button, styles[tone], grow && styles.grow, disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text bold centered color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.borderStrong },
  ghost: { minHeight: sizes.touch },
  danger: { backgroundColor: colors.danger },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.4 },
});
