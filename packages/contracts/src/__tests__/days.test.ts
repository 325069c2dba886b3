import { pastDay, today } from '../days';

it('accepts today', () => {
  expect(pastDay().isValidSync(today())).toBe(true);
});

it('refuses a day in the future', () => {
  expect(() => pastDay().validateSync('2999-01-01')).toThrow('in the future');
});

it('refuses a day that the calendar does not have', () => {
  expect(pastDay().isValidSync('2021-02-29')).toBe(false);
});
