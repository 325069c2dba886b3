import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: it has a role and a label, shrinks when pressed, and taps back. */
export function Touchable({ label, onPress, style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        void selectionAsync();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
});
