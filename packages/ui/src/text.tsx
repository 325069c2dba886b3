import { colors, typeScale, type ColorName } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      style={[
        styles.text,
        typeScale[variant],
        { color: colors[color] },
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
