import { paths } from '@cratefold/contracts';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { searchEntryPath } from '../search/entries';

/**
 * Records the deletion and removes the profile, without which no write of theirs passes and their
 * collections cannot be read. The handle is freed here and nowhere else, so that a repeat cannot
 * take it from its next owner.
 */
export function openDeletion(db: Firestore, uid: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(paths.profile(uid)));
    transaction.set(db.doc(paths.deletion(uid)), { triedAt: FieldValue.serverTimestamp() });
    if (!profile.exists) return;

    transaction.delete(profile.ref);
    transaction.delete(db.doc(paths.handle(profile.get('handle'))));
    transaction.delete(db.doc(searchEntryPath('user', uid)));
  });
}
