import type { SleevePalette } from '@cratefold/theme';
import type { ViewStyle } from 'react-native';

// Sleeve designs. Every measure is a percentage of the sleeve's side.

type Ink = keyof SleevePalette;

export interface Shape {
  ink: Ink;
  style: ViewStyle;
}

function box(
  ink: Ink,
  [x, y]: [number, number],
  [width, height]: [number, number],
  more?: ViewStyle,
): Shape {
  const place = { left: `${x - width / 2}%`, top: `${y - height / 2}%` } as const;
  return {
    ink,
    style: { position: 'absolute', ...place, width: `${width}%`, height: `${height}%`, ...more },
  };
}

const ROUND = { borderRadius: 9999 };
const TILTED = { transform: [{ rotate: '45deg' }] };

function disc(ink: Ink, centre: [number, number], diameter: number): Shape {
  return box(ink, centre, [diameter, diameter], ROUND);
}

const sunset = [
  disc('figure', [50, 50], 64),
  ...[3, 4, 5].map((height, index) => box('ground', [50, 58 + index * 9], [100, height])),
  disc('detail', [82, 18], 10),
];

const grooves = (
  ['figure', 'ground', 'figure', 'ground', 'detail', 'ground', 'figure', 'ground'] as const
).map((ink, index) => disc(ink, [8, 92], 166 - index * 20));

const peaks = [
  disc('detail', [72, 30], 28),
  box('figure', [30, 96], [84, 84], TILTED),
  box('figure', [76, 104], [64, 64], TILTED),
];

const levels = [24, 52, 72, 40, 58].map((height, index) =>
  box(index === 2 ? 'detail' : 'figure', [20 + index * 15, 50], [10, height], ROUND),
);

const quarters = [
  disc('figure', [0, 0], 100),
  disc('figure', [100, 100], 100),
  disc('detail', [75, 25], 34),
];

const stripes = [14, 38, 62, 86].map((offset) =>
  box(offset === 62 ? 'detail' : 'figure', [offset, offset], [16, 150], TILTED),
);

const eclipse = [
  box('figure', [100, 100], [142, 142], TILTED),
  disc('detail', [50, 50], 52),
  disc('ground', [50, 50], 10),
];

const dots = [24, 50, 76].flatMap((y) =>
  [24, 50, 76].map((x) => disc(x === 76 && y === 50 ? 'detail' : 'figure', [x, y], 18)),
);

const frames = [
  box('figure', [50, 54], [72, 72]),
  box('ground', [50, 60], [48, 48]),
  box('detail', [50, 66], [24, 24]),
];

const moon = [
  disc('detail', [46, 42], 52),
  disc('ground', [58, 35], 46),
  box('figure', [50, 91], [100, 20]),
];

const steps = [
  ...[24, 44, 64].map((height, index) =>
    box('figure', [62 + index * 13, 101 - height / 2], [78 - index * 26, height]),
  ),
  disc('detail', [30, 34], 26),
];

export const MOTIFS = [
  sunset,
  grooves,
  peaks,
  levels,
  quarters,
  stripes,
  eclipse,
  dots,
  frames,
  moon,
  steps,
];
