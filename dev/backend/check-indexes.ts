import isEqual from 'lodash/isEqual';

import declared from '../../firestore.indexes.json';
import { ADMIN_ENVIRONMENT, PROJECT_ID } from '../addresses';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexFile {
  indexes: Index[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: object[] }[];
}

/** Fails if a query sent to the emulator so far would be refused in production for want of an index. */
export async function checkIndexes(): Promise<void> {
  const needed = await neededIndexes();
  const missing = needed.filter((index) => !isCovered(index, declared));
  if (missing.length > 0) {
    const lines = missing.map((index) => JSON.stringify(index));
    throw new Error(['firestore.indexes.json lacks these indexes:', ...lines].join('\n'));
  }
  console.log(`firestore.indexes.json covers all ${needed.length} kinds of query that were sent.`);
}

/** The emulator does not enforce indexes, but it lists those that its queries would have needed. */
async function neededIndexes(): Promise<Index[]> {
  const response = await fetch(
    `http://${ADMIN_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}:indexUsage` +
      `?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator's index report answered ${response.status}.`);
  const { reports = [] }: { reports?: { index: Index & { name: string } }[] } =
    await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(index.name)?.[1] ?? '',
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

export function isCovered(index: Index, file: IndexFile): boolean {
  // Search has only equality filters, which Firestore serves by merging single-field indexes.
  if (index.fields.length === 1 || index.collectionGroup === 'searchIndex') {
    return index.fields.every((field) => hasSingleFieldIndex(index, field, file));
  }
  return file.indexes.some((candidate) => isEqual(candidate, index));
}

function hasSingleFieldIndex(
  { collectionGroup, queryScope }: Index,
  { fieldPath, ...kind }: IndexField,
  file: IndexFile,
): boolean {
  const override = file.fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup &&
      candidate.fieldPath === fieldPath.split('.')[0],
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((candidate) => isEqual(candidate, { ...kind, queryScope }));
}
