import { paths, type Profile } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import compact from 'lodash/compact';
import difference from 'lodash/difference';

import { searchEntryPath, userEntry } from '../search/entries';
import { withId } from '../shared/documents';

function photoKeysOf(profile: Profile): string[] {
  return compact([profile.avatarKey, profile.bannerKey]);
}

/** Brings the member's search entry up to date and removes the photos that they replaced. */
export async function afterProfileEdit(
  db: Firestore,
  before: Profile,
  after: Profile,
): Promise<void> {
  const watched = ['displayName', 'avatarKey', 'bannerKey'] as const;
  if (watched.every((field) => before[field] === after[field])) return;

  await db.runTransaction(async (transaction) => {
    // The event may be late, so the profile as it is now decides.
    const snapshot = await transaction.get(db.doc(paths.profile(after.id)));
    if (!snapshot.exists) return;
    const current = withId<Profile>(snapshot);
    const replaced = await Promise.all(
      difference(photoKeysOf(before), photoKeysOf(current)).map((key) =>
        transaction.get(db.doc(paths.photo(key))),
      ),
    );

    transaction.set(db.doc(searchEntryPath('user', current.id)), userEntry(current));
    for (const photo of replaced) {
      if (photo.get('ownerId') === current.id) transaction.delete(photo.ref);
    }
  });
}
