import { colors, radii, sizes, space } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Button } from '../controls/button';
import { Text } from '../text';

interface ToastOptions {
  tone?: 'accent' | 'danger';
  staysUntilRead?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Toasts sit under the header, so that they never cover its back button. */
const HEADER_HEIGHT = sizes.touch + 2 * space.sm;

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsTime = options.action !== undefined || options.tone === 'danger';
  Toast.show({
    type: 'card',
    text1: message,
    props: options,
    autoHide: !options.staysUntilRead,
    visibilityTime: needsTime ? 7000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({
  text1,
  props,
  hide,
  isVisible,
}: ToastConfigParams<ToastOptions>): ReactElement {
  const { tone = 'accent', action, staysUntilRead } = props;
  return (
    <View aria-hidden={!isVisible} style={[styles.card, { borderLeftColor: colors[tone] }]}>
      <Text style={styles.message}>{text1}</Text>
      {staysUntilRead && <Button tone="ghost" label="OK" onPress={hide} />}
      {action && (
        <Button
          tone="ghost"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      topOffset={top + HEADER_HEIGHT}
      config={{ card: (toast) => <ToastCard {...toast} /> }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.menuRow,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    borderRadius: radii.cover,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: [{ offsetX: 0, offsetY: 6, blurRadius: 24, color: colors.veil }],
  },
  message: { flex: 1, padding: space.md },
});
