import { colors, radii, sizes, type ColorName } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
  /** Without the round background, for use inside a row. */
  bare?: boolean;
}

export function IconButton({ icon, color, bare, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, !bare && styles.round]} {...rest}>
      <Icon name={icon} size={22} color={color ?? (bare ? 'secondary' : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
});
