import { colors } from '@cratefold/theme';

/** The background under each colour of text. */
export const TINTS = {
  accent: colors.accentTint,
  warm: colors.warmTint,
  danger: colors.dangerTint,
  secondary: colors.border,
} as const;

export type Tone = keyof typeof TINTS;
