import { colors, radii, space } from '@cratefold/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../controls/button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" centered>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, padding: space.section },
  halo: {
    padding: space.gutter,
    marginBottom: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  actions: { minWidth: 160, gap: space.sm, marginTop: space.sm },
});
