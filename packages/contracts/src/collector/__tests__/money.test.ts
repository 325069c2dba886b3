import * as fc from 'fast-check';

import { formatMoney, parsePrice, sumAmounts } from '../money';
import { saleInput } from '../sale-report';

it.each(['14,99', '14.99', ' 14.99 ', '014.99'])('reads "%s" as 14.99', (typed) => {
  expect(parsePrice(typed, 'EUR')).toEqual({ amount: '14.99' });
});

it.each(['1,299', '1.299'])('asks about "%s", which can be read two ways', (typed) => {
  expect(parsePrice(typed, 'EUR').problem).toMatch('two ways');
});

it('reads 1,299 yen, which has one reading', () => {
  expect(parsePrice('1,299', 'JPY')).toEqual({ amount: '1299' });
});

it('refuses decimals in a currency without them', () => {
  expect(parsePrice('14.5', 'JPY').problem).toBe('JPY has no decimals');
});

it.each(['', '.', 'free', '-3', '1e3', '1,2,3', '12.3456'])('finds no price in "%s"', (typed) => {
  expect(parsePrice(typed, 'EUR').problem).toMatch('Enter a number');
});

it('reads back any price as each of several countries writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'pt-BR');
  const readsBack = (cents, locale) => {
    const written = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
    expect(parsePrice(written, 'EUR')).toEqual({ amount: (cents / 100).toFixed(2) });
  };
  fc.assert(fc.property(fc.nat(10_000_000), locales, readsBack), { seed: 1, numRuns: 500 });
});

it('shows no decimals for a currency without them', () => {
  expect(formatMoney('1299', 'JPY', 'en')).toBe('¥1,299');
});

it('adds without the errors of floats', () => {
  expect(sumAmounts(['0.10', '0.20'])).toBe('0.3');
});

describe('a sale price', () => {
  const sell = (price) =>
    saleInput.validateSync({ price, currency: 'EUR', condition: 'NM', soldOn: '2020-01-01' }).price;

  it.each(['', '0,00'])('is above zero, unlike "%s"', (price) => {
    expect(() => sell(price)).toThrow('above 0');
  });

  it('is at most 100,000', () => {
    expect(sell('100000')).toBe('100000.00');
    expect(() => sell('100000,01')).toThrow('At most 100,000');
  });
});
