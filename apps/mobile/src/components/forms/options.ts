import { CONDITION_NAMES, CURRENCIES, LANGUAGE_NAMES, RATINGS } from '@cratefold/contracts';
import { optionsFrom, type Option } from '@cratefold/ui';

export const CONDITION_OPTIONS = optionsFrom(CONDITION_NAMES);

export const LANGUAGE_OPTIONS = optionsFrom(LANGUAGE_NAMES);

export const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));

export const RATING_FILTERS: Option<number | null>[] = [
  { value: null, label: 'Any rating' },
  ...[...RATINGS].reverse().map((rating) => ({ value: rating, label: `${rating} ★` })),
];

export function yearFilters(years: number[] = []): Option<number | null>[] {
  return [
    { value: null, label: 'Any year' },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];
}
