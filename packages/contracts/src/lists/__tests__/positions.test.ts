import * as fc from 'fast-check';

import { byPosition, insertAt, renumber } from '../positions';

const listOf = (...ids) => renumber(ids.map((id) => ({ id, position: 0 })));
const storedOrder = (list) => [...list].sort(byPosition).map((item) => item.id);

it('leaves the other items untouched when there is a gap', () => {
  const list = listOf('a', 'b');
  const [first, , last] = insertAt(list, 1, listOf('new'));
  expect(first).toBe(list[0]);
  expect(last).toBe(list[1]);
});

it('breaks a tie by id', () => {
  expect(
    storedOrder([
      { id: 'b', position: 1 },
      { id: 'a', position: 1 },
    ]),
  ).toEqual(['a', 'b']);
});

it('renumbers before a position would stop being an exact integer', () => {
  const list = insertAt([{ id: 'a', position: Number.MAX_SAFE_INTEGER }], 1, listOf('b'));
  expect(list.map((item) => Number.isSafeInteger(item.position))).toEqual([true, true]);
});

it('keeps the order when 1,000 albums are dropped, one by one, into the same gap', () => {
  const sides = fc.array(fc.constantFrom('above the last', 'below the last'), {
    minLength: 1000,
    maxLength: 1000,
  });
  const keepsOrder = (drops) => {
    let list = listOf('top', 'bottom');
    const expected = ['top', 'bottom'];
    let gap = 1;
    for (const [number, side] of drops.entries()) {
      list = insertAt(list, gap, listOf(`album${number}`));
      expected.splice(gap, 0, `album${number}`);
      if (side === 'below the last') gap += 1;
    }
    expect(storedOrder(list)).toEqual(expected);
  };
  fc.assert(fc.property(sides, keepsOrder), { seed: 1, numRuns: 10, endOnFailure: true });
});
