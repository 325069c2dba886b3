import { paths, type ClaimHandleInput, type Profile } from '@cratefold/contracts';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { searchEntryPath, userEntry } from '../search/entries';
import type { Firebase } from '../services';
import { findUser, requireLiveSession, sessionsValidFromOf } from '../shared/members';

export function newProfile({ handle, language }: ClaimHandleInput): Omit<Profile, 'id'> {
  return {
    handle,
    displayName: handle,
    bio: '',
    avatarKey: null,
    bannerKey: null,
    favouriteAlbumIds: [],
    role: 'user',
    language,
    logCount: 0,
    reviewCount: 0,
    followerCount: 0,
    followingCount: 0,
    followedArtistCount: 0,
  };
}

/** Reserves the handle and creates the profile. Asking again for one's own handle succeeds. */
export async function claimHandle(
  { db, auth }: Firebase,
  token: DecodedIdToken,
  input: ClaimHandleInput,
): Promise<{ handle: string }> {
  const { uid } = token;
  const { handle } = input;

  await db.runTransaction(async (transaction) => {
    const [profile, reservation, deletion] = await Promise.all([
      transaction.get(db.doc(paths.profile(uid))),
      transaction.get(db.doc(paths.handle(handle))),
      transaction.get(db.doc(paths.deletion(uid))),
    ]);
    // A deletion removes the user before its record, so read in this order one of the two shows it.
    const user = await findUser(auth, { uid });
    if (!user || deletion.exists) {
      throw new HttpsError('permission-denied', 'This account has been deleted');
    }
    const sessionsValidFrom = sessionsValidFromOf(user);
    requireLiveSession(token, sessionsValidFrom);

    if (profile.get('handle') === handle) return;
    if (profile.exists) throw new HttpsError('failed-precondition', 'You already have a handle');
    if (reservation.exists) throw new HttpsError('already-exists', 'That handle is taken');

    const fields = newProfile(input);
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(reservation.ref, { uid });
    transaction.create(profile.ref, { ...fields, sessionsValidFrom, createdAt });
    transaction.set(db.doc(searchEntryPath('user', uid)), userEntry({ ...fields, id: uid }));
  });
  return { handle };
}
