import { colors, radii, sizes, space } from '@cratefold/theme';
import { Icon, Text, Touchable, type IconName } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface ActionTileProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onPress: () => void;
}

export function ActionTile({ label, icon, isOn, onPress }: ActionTileProps): ReactElement {
  const ink = isOn ? 'accent' : 'secondary';
  return (
    <Touchable
      label={label}
      aria-selected={isOn}
      onPress={onPress}
      style={[styles.tile, isOn && styles.on]}
    >
      <Icon name={icon} size={22} color={ink} />
      <Text variant="small" bold centered color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.menuRow,
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radii.cover,
  },
  on: { backgroundColor: colors.accentTint },
});
