import { estimateValue } from '../valuation';

const RATES = { USD: '1.25', JPY: '160' };

const sales = (condition, prices, currency = 'USD') =>
  prices.map((price) => ({ condition, price: String(price), currency }));
const value = (reports, condition, currency = 'USD') =>
  estimateValue(reports, { condition, currency }, RATES);

it('takes the median of the sales in the same condition', () => {
  const reports = [...sales('NM', [20, 400, 30]), ...sales('P', [1, 1, 1])];
  expect(value(reports, 'NM')).toEqual({ value: '30.00', reportCount: 3 });
});

it('takes the mean of the middle two of an even number', () => {
  expect(value(sales('NM', [1, '1.00', '1.01', 9]), 'NM').value).toBe('1.01');
});

it.each([
  ['M', '36.00'],
  ['VG+', '24.00'],
  ['VG', '18.00'],
  ['G', '10.50'],
  ['P', '4.50'],
])('adjusts Near Mint sales for a copy in condition %s', (condition, expected) => {
  expect(value(sales('NM', [20, 30, 40]), condition).value).toBe(expected);
});

it('does not let sales of Poor copies price a Near Mint one', () => {
  expect(value(sales('P', [3, 3, 3]), 'NM').value).toBe('20.00');
});

it('uses all conditions when the same one has only two sales', () => {
  expect(value([...sales('VG', [6, 12]), ...sales('NM', [50])], 'VG')).toEqual({
    value: '12.00',
    reportCount: 3,
  });
});

it('gives no estimate from two sales', () => {
  expect(value(sales('NM', [20, 30]), 'NM')).toBeNull();
});

it('converts between currencies through the euro', () => {
  expect(value([...sales('NM', [10, 25]), ...sales('NM', [30], 'EUR')], 'NM', 'JPY').value).toBe(
    '3200',
  );
});

it('leaves out a sale in a currency that has no rate', () => {
  expect(value([...sales('NM', [20, 30]), ...sales('NM', [40], 'ARS')], 'NM')).toBeNull();
});

it('needs no rate for sales in the member’s own currency', () => {
  expect(value(sales('NM', [20, 30, 40], 'ARS'), 'NM', 'ARS').value).toBe('30.00');
});
