import { Big } from 'big.js';
import type { StringSchema } from 'yup';

import { text } from '../input';
import { LIMITS } from '../limits';
import { withCommas } from '../wording';

/** An amount as a decimal string, such as `14.99`. Compute with `big.js`, never with floats. */
export type Amount = string;

/** The euro and the currencies of the ECB's daily rates. A phone's own is always allowed too. */
export const CURRENCIES: readonly string[] =
  'USD EUR GBP JPY AUD BRL CAD CHF CNY CZK DKK HKD HUF IDR ILS INR ISK KRW MXN MYR NOK NZD PHP PLN RON SEK SGD THB TRY ZAR'.split(
    ' ',
  );

export const currencySchema = text().matches(/^[A-Z]{3}$/, '${path} is not a currency code');

const decimalsByCurrency = new Map<string, number>();

/** 0 for a currency such as the yen, otherwise 2. */
export function decimalsOf(currency: string): number {
  let decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    decimals = format.format(1).includes('1.0') ? 2 : 0;
    decimalsByCurrency.set(currency, decimals);
  }
  return decimals;
}

export function formatMoney(amount: Amount, currency: string, locale?: string): string {
  return Number(amount).toLocaleString(locale, { style: 'currency', currency });
}

export function sumAmounts(amounts: Amount[]): Amount {
  return amounts.reduce((total, amount) => total.plus(amount), new Big(0)).toFixed();
}

export type ParsedPrice = { amount: Amount } | { problem: string };

const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_THOUSANDS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const POINT_THOUSANDS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a price as people type it, with a decimal point or a decimal comma. */
export function parsePrice(typed: string, currency: string): ParsedPrice {
  const price = typed.replace(/\s/g, '');
  const hasDecimals = decimalsOf(currency) > 0;
  if (hasDecimals && THOUSANDS_OR_DECIMALS.test(price)) {
    const asThousands = price.replace(/\D/, '');
    return {
      problem: `${price} can be read two ways. Type ${asThousands} or ${price.slice(0, -1)}`,
    };
  }

  const parts = PLAIN.exec(price) ?? COMMA_THOUSANDS.exec(price) ?? POINT_THOUSANDS.exec(price);
  if (!parts || !/\d/.test(price)) return { problem: 'Enter a number such as 14.99' };

  const [, whole = '', fraction = ''] = parts;
  if (!hasDecimals && Number(fraction) > 0) return { problem: `${currency} has no decimals` };

  const amount = new Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (amount.gt(LIMITS.price)) return { problem: `At most ${withCommas(LIMITS.price)}` };
  return { amount: amount.toFixed(decimalsOf(currency)) };
}

/** A price field in a form that also has a `currency`. It comes out as an `Amount`, or empty. */
export function priceField(): StringSchema<string> {
  return text().when('currency', ([currency], schema) =>
    schema
      .transform((typed: string) => {
        const price = parsePrice(typed, currency);
        return 'amount' in price ? price.amount : typed;
      })
      .test('price', (typed, { createError }) => {
        const price = parsePrice(typed, currency);
        return typed === '' || 'amount' in price || createError({ message: price.problem });
      }),
  );
}
