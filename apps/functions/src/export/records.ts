import { paths, type ExportedRecord } from '@cratefold/contracts';
import { Timestamp, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { getByPath } from '../shared/documents';

/** Fields that only keep devices and sessions in step. */
const BOOKKEEPING = ['editedAt', 'revision', 'position', 'firstIds', 'sessionsValidFrom'];

/** A document as plain JSON, with its times in ISO 8601. */
export function toRecord(snapshot: DocumentSnapshot): ExportedRecord {
  const fields = mapValues(omit(snapshot.data(), BOOKKEEPING), (value: unknown, name) => {
    if (value instanceof Timestamp) return value.toDate().toJSON();
    return name === 'addedAt' ? new Date(Number(value)).toJSON() : value;
  });
  return { id: snapshot.id, ...fields };
}

/** Puts the name of the album, artist or person that each record is about beside its id. */
export async function withNames(
  db: Firestore,
  records: ExportedRecord[],
): Promise<ExportedRecord[]> {
  const subjectPaths = records.flatMap((record) => subjectPathOf(record) ?? []);
  const subjects = await getByPath(db, subjectPaths, ['title', 'artistName', 'name', 'handle']);
  return records.map((record) => ({
    ...record,
    ...subjects.get(subjectPathOf(record) ?? '')?.data(),
  }));
}

function subjectPathOf({ albumId, artistId, followeeId }: ExportedRecord): string | undefined {
  if (typeof albumId === 'string') return paths.album(albumId);
  if (typeof artistId === 'string') return paths.artist(artistId);
  if (typeof followeeId === 'string') return paths.profile(followeeId);
  return undefined;
}
