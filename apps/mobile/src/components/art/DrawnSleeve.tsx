import { sleevePalettes, type SleevePalette } from '@cratefold/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hashOf } from '@/state/hashOf';

import { MOTIFS } from './motifs';

export function paletteFor(seed: string): SleevePalette {
  return sleevePalettes[hashOf(seed) % sleevePalettes.length] ?? sleevePalettes[0];
}

/** There are only so many palettes and motifs, so a sleeve's inks also take turns at each part. */
function inksFor(seed: string): SleevePalette {
  const palette = paletteFor(seed);
  const { ground, figure, detail } = palette;
  const turns = [
    palette,
    { ground, figure: detail, detail: figure },
    { ground: figure, figure: ground, detail },
  ];
  return turns[hashOf(seed) % turns.length] ?? palette;
}

/** Fills its parent with a design that is always the same for the same seed. */
export function DrawnSleeve({ seed }: { seed: string }): ReactElement {
  const inks = inksFor(seed);
  return (
    <View style={[styles.frame, { backgroundColor: inks.ground }]}>
      <View style={[styles.square, seed.length % 2 === 1 && styles.mirrored]}>
        {MOTIFS[hashOf(seed) % MOTIFS.length]?.map(({ ink, style }, index) => (
          <View key={index} style={[style, { backgroundColor: inks[ink] }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, justifyContent: 'center' },
  square: { width: '100%', aspectRatio: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
