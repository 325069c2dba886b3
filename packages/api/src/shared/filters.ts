import { yearOf } from '@cratefold/contracts';
import { limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import range from 'lodash/range';

import { getSnapshots } from './read';

export function equalUnlessNull(field: string, value: unknown): QueryConstraint[] {
  return value === null ? [] : [where(field, '==', value)];
}

export function inYearUnlessNull(dateField: string, year: number | null): QueryConstraint[] {
  return year === null
    ? []
    : [where(dateField, '>=', `${year}`), where(dateField, '<', `${year + 1}`)];
}

/** The years from the newest document to the oldest, for two reads. */
export async function getYears(documents: Query, dateField: string): Promise<number[]> {
  const dated = query(documents, where(dateField, '>', ''), limit(1));
  const replies = await Promise.all([
    getSnapshots(query(dated, orderBy(dateField, 'desc'))),
    getSnapshots(query(dated, orderBy(dateField, 'asc'))),
  ]);
  const [newest, oldest] = replies.flat().map((one) => yearOf(one.get(dateField)));
  return newest && oldest ? range(newest, oldest - 1, -1) : [];
}
