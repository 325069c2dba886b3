import type { InferType } from 'yup';

import { choice, fields, textUpTo } from '../input';
import { LIMITS } from '../limits';
import { currencySchema, priceField, type Amount } from './money';

export const FORMATS = ['vinyl', 'cd', 'cassette'] as const;
export type Format = (typeof FORMATS)[number];

export const FORMAT_NAMES: Record<Format, string> = {
  vinyl: 'Vinyl',
  cd: 'CD',
  cassette: 'Cassette',
};

export const CONDITIONS = ['M', 'NM', 'VG+', 'VG', 'G', 'P'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_NAMES: Record<Condition, string> = {
  M: 'Mint',
  NM: 'Near Mint',
  'VG+': 'Very Good Plus',
  VG: 'Very Good',
  G: 'Good',
  P: 'Poor',
};

export type OwnedItemFields = {
  format: Format;
  condition: Condition;
  pressingNotes: string;
  purchasePrice: Amount | null;
  currency: string;
};

export const ownedItemInput = fields({
  format: choice(FORMATS),
  condition: choice(CONDITIONS),
  pressingNotes: textUpTo(LIMITS.pressingNotes),
  purchasePrice: priceField(),
  currency: currencySchema,
});
export type OwnedItemInput = InferType<typeof ownedItemInput>;
