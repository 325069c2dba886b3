import { colors, sizes, space } from '@cratefold/theme';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text';

export interface ScreenProps extends PropsWithChildren {
  /** Without one there is no header. */
  title?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function Screen({ title, onBack, action, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.side}>
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
          </View>
          <Text role="heading" variant="heading" centered numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <View style={styles.side}>{action}</View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  side: { minWidth: sizes.touch, minHeight: sizes.touch },
  title: { flex: 1 },
});
