import { Big } from 'big.js';
import * as fc from 'fast-check';

import { averageRating, RATINGS } from '../rating';

const averageOf = (ratings) =>
  averageRating(RATINGS.map((value) => ratings.filter((one) => one === value).length));

it('gives no average below three ratings', () => {
  expect(averageOf([4, 5])).toBeNull();
});

it('averages three ratings', () => {
  expect(averageOf([4, 5, 3])).toBe(4);
});

it('rounds to one decimal place as exact arithmetic does', () => {
  const someRatings = fc.array(fc.constantFrom(...RATINGS), {
    minLength: 3,
    maxLength: 60,
    size: 'max',
  });
  const exact = (ratings) =>
    ratings
      .reduce((sum, one) => sum.plus(one), new Big(0))
      .div(ratings.length)
      .round(1)
      .toNumber();
  fc.assert(
    fc.property(someRatings, (ratings) => averageOf(ratings) === exact(ratings)),
    { seed: 1, numRuns: 1000 },
  );
});
