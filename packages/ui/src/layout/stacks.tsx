import { colors, radii, space, type SpaceName } from '@cratefold/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface StackProps extends PropsWithChildren {
  gap?: SpaceName;
  centered?: boolean;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
  /** Keeps the screen's gutter. */
  inset?: boolean;
}

export function Stack({ gap = 'md', centered, fill, inset, children }: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: space[gap] },
        centered && styles.centered,
        fill && styles.fill,
        inset && styles.inset,
      ]}
    >
      {children}
    </View>
  );
}

export function Card({
  gap = 'md',
  inset,
  children,
}: Pick<StackProps, 'gap' | 'inset' | 'children'>): ReactElement {
  return <View style={[styles.card, { gap: space[gap] }, inset && styles.inset]}>{children}</View>;
}

/** Undoes a padded parent's gutter, for rows that bring their own. */
export function Bleed({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.bleed}>{children}</View>;
}

interface InlineProps extends Omit<StackProps, 'fill'> {
  wrap?: boolean;
  rowGap?: number;
}

export function Inline({
  gap = 'sm',
  rowGap = space.sm,
  wrap,
  centered,
  inset,
  children,
}: InlineProps): ReactElement {
  return (
    <View
      style={[
        styles.inline,
        { columnGap: space[gap], rowGap },
        wrap && styles.wrap,
        centered && styles.centered,
        inset && styles.inset,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  inset: { marginHorizontal: space.gutter },
  bleed: { marginHorizontal: -space.gutter },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: {
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
