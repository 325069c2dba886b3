import { sleevePalettes, type SleevePalette } from '@cratefold/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { hashOf } from '@/state/hashOf';

const MOTIFS: ((inks: SleevePalette) => ReactNode)[] = [
  function sunset({ ground, figure, detail }) {
    return (
      <>
        <Circle cx={50} cy={50} r={32} fill={figure} />
        <Path d="M0 56h100v3H0zM0 65h100v4H0zM0 74h100v5H0z" fill={ground} />
        <Circle cx={82} cy={18} r={5} fill={detail} />
      </>
    );
  },
  function grooves({ figure, detail }) {
    return [18, 38, 58, 78].map((radius) => (
      <Circle
        key={radius}
        cx={8}
        cy={92}
        r={radius}
        fill="none"
        strokeWidth={10}
        stroke={radius === 38 ? detail : figure}
      />
    ));
  },
  function peaks({ figure, detail }) {
    return (
      <>
        <Circle cx={70} cy={32} r={14} fill={detail} />
        <Path d="M0 100V72l32-40 26 36 14-14 28 30v16z" fill={figure} />
      </>
    );
  },
  function levels({ figure, detail }) {
    return [24, 52, 72, 40, 58].map((height, index) => (
      <Rect
        key={height}
        x={15 + index * 15}
        y={50 - height / 2}
        width={10}
        height={height}
        rx={5}
        fill={index === 2 ? detail : figure}
      />
    ));
  },
  function quarters({ figure, detail }) {
    return (
      <>
        <Path d="M0 0h50a50 50 0 0 1-50 50zM50 100a50 50 0 0 1 50-50v50z" fill={figure} />
        <Circle cx={75} cy={25} r={17} fill={detail} />
      </>
    );
  },
  function waves({ figure, detail }) {
    return [26, 44, 62, 80].map((y) => (
      <Path
        key={y}
        d={`M-10 ${y}q20-22 40 0t40 0 40 0`}
        fill="none"
        strokeWidth={7}
        stroke={y === 62 ? detail : figure}
      />
    ));
  },
  function eclipse({ ground, figure, detail }) {
    return (
      <>
        <Path d="M100 0v100H0z" fill={figure} />
        <Circle cx={50} cy={50} r={26} fill={detail} />
        <Circle cx={50} cy={50} r={5} fill={ground} />
      </>
    );
  },
];

export function paletteFor(seed: string): SleevePalette {
  return sleevePalettes[hashOf(seed) % sleevePalettes.length] ?? sleevePalettes[0];
}

/** Fills its parent with a design that is always the same for the same seed. */
export function DrawnSleeve({ seed }: { seed: string }): ReactElement {
  const inks = paletteFor(seed);
  const motif = MOTIFS[hashOf(seed) % MOTIFS.length];
  const isMirrored = seed.length % 2 === 1;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={100} height={100} fill={inks.ground} />
      <G transform={isMirrored ? 'matrix(-1 0 0 1 100 0)' : 'scale(1)'}>{motif?.(inks)}</G>
    </Svg>
  );
}
