import type { DocumentData, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { getByPath } from '../../shared/documents';

/** Small enough that a commit of long tracklists stays under Firestore's 10 MB. */
const WRITES_PER_COMMIT = 100;

interface Wanted {
  fields: DocumentData;
  /** Written only when the document is new. Later they belong to members and triggers. */
  initialFields: DocumentData;
}

export interface Write {
  path: string;
  isNew: boolean;
}

/** Documents as they should become. Saving writes only those that differ from what is stored. */
export class Draft {
  private readonly wanted = new Map<string, Wanted>();

  private constructor(
    private readonly db: Firestore,
    private readonly stored: Map<string, DocumentSnapshot>,
  ) {}

  static async of(db: Firestore, documentPaths: string[]): Promise<Draft> {
    return new Draft(db, await getByPath(db, documentPaths));
  }

  get<Data>(path: string): Data | undefined {
    return (this.wanted.get(path)?.fields ?? this.stored.get(path)?.data()) as Data | undefined;
  }

  set(path: string, fields: DocumentData, initialFields: DocumentData = {}): void {
    this.wanted.set(path, { fields, initialFields });
  }

  async save(): Promise<Write[]> {
    const changes = [...this.wanted].filter(
      ([path, { fields }]) =>
        !isEqual(pick(this.stored.get(path)?.data(), Object.keys(fields)), fields),
    );
    await Promise.all(chunk(changes, WRITES_PER_COMMIT).map((part) => this.commit(part)));
    return changes.map(([path]) => ({ path, isNew: !this.stored.has(path) }));
  }

  private async commit(changes: [string, Wanted][]): Promise<void> {
    const batch = this.db.batch();
    for (const [path, { fields, initialFields }] of changes) {
      if (this.stored.has(path)) batch.update(this.db.doc(path), fields);
      else batch.create(this.db.doc(path), { ...initialFields, ...fields });
    }
    await batch.commit();
  }
}
