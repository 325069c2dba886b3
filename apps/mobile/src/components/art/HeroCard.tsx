import { colors, radii, space } from '@cratefold/theme';
import { Inline, Text } from '@cratefold/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { paletteFor } from './DrawnSleeve';

const LONG_TITLE = 40;

interface HeroCardProps extends PropsWithChildren {
  title: string;
  art: ReactNode;
  badges: ReactNode;
}

export function HeroCard({ title, art, badges, children }: HeroCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.stage}>
        <LinearGradient colors={[paletteFor(title).ground, colors.card]} style={styles.glow} />
        {art}
      </View>
      <View style={styles.words}>
        <Inline wrap centered>
          {badges}
        </Inline>
        <Text role="heading" variant={title.length > LONG_TITLE ? 'section' : 'hero'} centered>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.gutter,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stage: { alignItems: 'center', paddingTop: space.gutter },
  glow: { position: 'absolute', inset: 0, opacity: 0.45 },
  words: { gap: space.sm, padding: space.lg },
});
