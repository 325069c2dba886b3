import { colors, radii, sizes, space } from '@cratefold/theme';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from './touchable';

export interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  value?: string;
  /** Leads on to another screen or a sheet. */
  opens?: boolean;
  selected?: boolean;
  danger?: boolean;
}

export function MenuRow({
  label,
  onPress,
  icon,
  value,
  opens,
  selected,
  danger,
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      label={value ? `${label}: ${value}` : label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={danger ? 'danger' : 'secondary'} />}
      <Text color={danger ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
      {value ? <Text color="secondary">{value}</Text> : null}
      {selected && <Icon name="checkmark" color="accent" />}
      {opens && <Icon name="chevron-forward" size={16} color="secondary" />}
    </Touchable>
  );
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.faint, true: colors.accent }}
      />
    </View>
  );
}

/** Rows in one card, with hairlines between them. */
export function MenuGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={styles.titled}>
      {title ? (
        <Text role="heading" variant="small" bold color="secondary">
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.menuRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  titled: { gap: space.sm },
  group: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.borderStrong },
});
