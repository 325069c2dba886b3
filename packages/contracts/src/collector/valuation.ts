import { Big } from 'big.js';
import { array, type InferType } from 'yup';

import { choice, fields, id } from '../input';
import { LIMITS } from '../limits';
import { currencySchema, decimalsOf, type Amount } from './money';
import { CONDITIONS, type Condition } from './owned-item';
import type { Sale } from './sale-report';

export const VALUATION_MONTHS = 24;
const SALES_FOR_AN_ESTIMATE = 3;

/** What a copy is worth beside a Near Mint one. */
const MULTIPLIERS: Record<Condition, string> = {
  M: '1.2',
  NM: '1',
  'VG+': '0.8',
  VG: '0.6',
  G: '0.35',
  P: '0.15',
};

export interface ExchangeRates {
  date: string;
  perEuro: Record<string, Amount>;
}

export interface Estimate {
  value: Amount;
  reportCount: number;
}

export const valuationInput = fields({
  currency: currencySchema,
  records: array(fields({ albumId: id(), condition: choice(CONDITIONS) }))
    .typeError('${path} must be a list')
    .defined()
    .max(LIMITS.shelfItems),
});
export type ValuationInput = InferType<typeof valuationInput>;
export type RecordToValue = ValuationInput['records'][number];

/** What a copy in this condition is worth, from its album's recent sales. Null when too few. */
export function estimateValue(
  sales: Sale[],
  { condition, currency }: { condition: Condition; currency: string },
  perEuro: ExchangeRates['perEuro'],
): Estimate | null {
  const converted = sales.flatMap((sale) => {
    const price = convert(sale, currency, perEuro);
    return price ? [{ condition: sale.condition, price }] : [];
  });
  const alike = converted.filter((sale) => sale.condition === condition);
  const basis = alike.length >= SALES_FOR_AN_ESTIMATE ? alike : converted;
  if (basis.length < SALES_FOR_AN_ESTIMATE) return null;

  // Each sale is first restated in the wanted condition, or sales of Poor copies would price a
  // Near Mint one.
  const restated = basis.map((sale) =>
    sale.price.times(MULTIPLIERS[condition]).div(MULTIPLIERS[sale.condition]),
  );
  return { value: median(restated).toFixed(decimalsOf(currency)), reportCount: basis.length };
}

function convert(sale: Sale, currency: string, perEuro: ExchangeRates['perEuro']): Big | null {
  if (sale.currency === currency) return new Big(sale.price);
  const rates: ExchangeRates['perEuro'] = { ...perEuro, EUR: '1' };
  const from = rates[sale.currency];
  const to = rates[currency];
  return from && to ? new Big(sale.price).times(to).div(from) : null;
}

function median(prices: Big[]): Big {
  const sorted = [...prices].sort((first, second) => first.cmp(second));
  const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
  return middle.reduce((total, price) => total.plus(price)).div(middle.length);
}
