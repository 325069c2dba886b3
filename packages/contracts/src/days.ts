import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import type { StringSchema } from 'yup';

import { text } from './input';

/** A calendar day as `YYYY-MM-DD`, so that no time zone moves it. */
export type Day = string;

export function toDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function today(): Day {
  return toDay(new Date());
}

function isRealDay(day: string): boolean {
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(day);
  return parts !== null && isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
}

export function pastDay(): StringSchema<Day> {
  return text()
    .test('real', 'Choose a date', isRealDay)
    .test('past', 'That date is in the future', (day) => day <= today());
}

/** The year of a day or of a release date, which may be only a year or a month. */
export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}
