import { normaliseHandle, paths } from '@cratefold/contracts';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/v2/https';

import type { Firebase } from '../services';
import { findUser, requireLiveSession, sessionsValidFromOf } from '../shared/members';
import { removeAccount } from './remove-account';

/** With no profile there is no handle to type: it was never chosen, or the deletion has begun. */
export async function deleteOwnAccount(
  firebase: Firebase,
  token: DecodedIdToken,
  typedHandle: string,
): Promise<{ deleted: true }> {
  const [profile, user] = await Promise.all([
    firebase.db.doc(paths.profile(token.uid)).get(),
    findUser(firebase.auth, { uid: token.uid }),
  ]);
  if (user) requireLiveSession(token, sessionsValidFromOf(user));
  if (profile.exists && profile.get('handle') !== normaliseHandle(typedHandle)) {
    throw new HttpsError('invalid-argument', 'That is not your handle');
  }
  await removeAccount(firebase, token.uid);
  return { deleted: true };
}
