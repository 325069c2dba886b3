import {
  paths,
  type Album,
  type Profile,
  type Report,
  type ResolveReportInput,
} from '@cratefold/contracts';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import compact from 'lodash/compact';

import { barcodeReference } from '../catalogue/look-up-barcode';
import { searchEntryPath } from '../search/entries';
import { withId } from '../shared/documents';
import { reportsAbout, targetPathOf } from './targets';

/** Dismissing closes one report. Hiding closes every open report about the same thing. */
export async function resolveReport(
  db: Firestore,
  member: Profile,
  { reportId, state }: ResolveReportInput,
): Promise<void> {
  if (member.role !== 'moderator') {
    throw new HttpsError('permission-denied', 'Only moderators can do that');
  }

  await db.runTransaction(async (transaction) => {
    const report = await transaction.get(db.collection(paths.reports).doc(reportId));
    if (report.get('state') === state) return;
    if (report.get('state') !== 'open') {
      throw new HttpsError('not-found', 'That report is no longer open');
    }

    if (state === 'hidden') await hideTarget(db, transaction, withId<Report>(report));
    else transaction.update(report.ref, { state });
  });
}

async function hideTarget(db: Firestore, transaction: Transaction, report: Report): Promise<void> {
  const [target, open] = await Promise.all([
    transaction.get(db.doc(targetPathOf(report))),
    transaction.get(reportsAbout(db, report).where('state', '==', 'open').select()),
  ]);
  const signposts =
    report.targetType === 'album' ? await signpostsTo(db, withId<Album>(target)) : [];

  if (target.exists) transaction.update(target.ref, { hidden: true });
  for (const signpost of signposts) transaction.delete(signpost);
  for (const { ref } of open.docs) transaction.update(ref, { state: 'hidden' });
}

/** What leads to an album: its search entry, its barcode, and an artist who has nothing else. */
async function signpostsTo(db: Firestore, album: Album): Promise<DocumentReference[]> {
  const discography = db
    .collection(paths.albums)
    .where('artistIds', 'array-contains', album.artistId)
    .where('hidden', '==', false)
    .orderBy('releaseDate', 'desc');
  const { size } = await discography.select().limit(2).get();
  return compact([
    db.doc(searchEntryPath('album', album.id)),
    barcodeReference(db, album.barcode),
    size === 1 && db.doc(searchEntryPath('artist', album.artistId)),
  ]);
}
