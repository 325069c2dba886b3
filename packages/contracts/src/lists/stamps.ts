import pickBy from 'lodash/pickBy';

export type Fields = Record<string, string | boolean | null>;

/** When a record and each of its fields were last set, in milliseconds by the editor's clock. */
export interface Stamps {
  addedAt: number;
  /** A field that is missing here has not changed since `addedAt`. */
  editedAt: Record<string, number>;
}

/** An edit holds only these, so that it cannot undo a change to another field made elsewhere. */
export function changedFields<Values extends Fields>(
  before: Values,
  after: Values,
): Partial<Values> & Fields {
  return pickBy(after, (value, field) => value !== before[field]) as Partial<Values> & Fields;
}

export function stampOf(record: Stamps, field: string): number {
  return record.editedAt[field] ?? record.addedAt;
}

export function newestStamp(record: Stamps): number {
  return Math.max(record.addedAt, ...Object.values(record.editedAt));
}

export function stampsFor(fieldNames: string[], at: number): Stamps['editedAt'] {
  return Object.fromEntries(fieldNames.map((field) => [field, at]));
}

export function stamped<Target extends Stamps>(record: Target, field: string, at: number): Target {
  return { ...record, editedAt: { ...record.editedAt, [field]: at } };
}

/** Sets each field that nothing later has set. Gives the same record back if there is none. */
export function mergeFields<Target extends Stamps>(
  record: Target,
  fields: Fields,
  at: number,
): Target {
  return Object.entries(fields)
    .filter(([field]) => at > stampOf(record, field))
    .reduce((merged, [field, value]) => stamped({ ...merged, [field]: value }, field, at), record);
}
