export const colors = {
  page: '#0C0F14',
  card: '#111620',
  raised: '#161D28',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.12)',
  /** The page colour, see-through: over a blur, a photo, or the screen behind a sheet. */
  veil: 'rgba(12, 15, 20, 0.86)',
  /** The page colour at no opacity, so that a fade to the page has no grey band. */
  clear: 'rgba(12, 15, 20, 0)',

  text: '#F7FAFC',
  secondary: '#A9B4C0',
  /** For shapes only, such as an empty star: too faint for text. */
  faint: '#626E7E',

  accent: '#00B3A6',
  accentTint: 'rgba(0, 179, 166, 0.16)',
  warm: '#E6B85C',
  warmTint: 'rgba(230, 184, 92, 0.14)',
  danger: '#F2777A',
  dangerTint: 'rgba(242, 119, 122, 0.14)',
} as const;

export type ColorName = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 28 } as const;

export type SpaceName = keyof typeof space;

export const radii = {
  thumbnail: 8,
  input: 10,
  cover: 12,
  card: 17,
  sheet: 22,
  pill: 999,
} as const;

export const sizes = {
  touch: 44,
  search: 46,
  input: 48,
  rowArt: 52,
  menuRow: 56,
  tabBar: 60,
  row: 74,
  avatar: 88,
  banner: 140,
  carouselCard: 144,
} as const;

export const typeScale = {
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  hero: { fontSize: 28, lineHeight: 33, fontWeight: '800' },
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800' },
} as const;
