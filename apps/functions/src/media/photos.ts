import { LIMITS, paths, PHOTO_TOO_LARGE } from '@cratefold/contracts';
import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { spendAllowance } from '../shared/allowance';
import { memberTransaction } from '../shared/members';
import { cleanPhoto } from './clean-photo';

export async function putPhoto(
  db: Firestore,
  uid: string,
  key: string,
  upload: Buffer,
): Promise<void> {
  if (upload.length > LIMITS.photoBytes) throw new HttpsError('invalid-argument', PHOTO_TOO_LARGE);
  await spendAllowance(db, uid, 'photos');
  const bytes = await cleanPhoto(upload);

  await memberTransaction(db, uid, async (transaction) => {
    const photo = await transaction.get(db.doc(paths.photo(key)));
    refuseOthers(photo, uid);
    transaction.set(photo.ref, { ownerId: uid, bytes, createdAt: FieldValue.serverTimestamp() });
  });
}

export function removePhoto(db: Firestore, uid: string, key: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const photo = await transaction.get(db.doc(paths.photo(key)));
    refuseOthers(photo, uid);
    transaction.delete(photo.ref);
  });
}

function refuseOthers(photo: DocumentSnapshot, uid: string): void {
  if (photo.exists && photo.get('ownerId') !== uid) {
    throw new HttpsError('permission-denied', 'That photo is not yours');
  }
}
