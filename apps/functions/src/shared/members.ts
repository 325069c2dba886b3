import { paths, type Profile } from '@cratefold/contracts';
import type { Auth, DecodedIdToken, UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { withId } from './documents';

function notAMember(): HttpsError {
  return new HttpsError('permission-denied', 'This account has no profile');
}

/** An ID token stays valid for up to an hour after its session is ended, so the time is checked. */
export function requireLiveSession(token: DecodedIdToken, sessionsValidFrom = 0): void {
  if (token.auth_time < sessionsValidFrom) throw new HttpsError('unauthenticated', 'Sign in again');
}

/** In seconds, like a token's `auth_time`. */
export function sessionsValidFromOf(user: UserRecord): number {
  return user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) / 1000 : 0;
}

export async function findUser(auth: Auth, who: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([who]);
  return users[0];
}

export async function memberFor(db: Firestore, token: DecodedIdToken): Promise<Profile> {
  const profile = await db.doc(paths.profile(token.uid)).get();
  if (!profile.exists) throw notAMember();
  requireLiveSession(token, profile.get('sessionsValidFrom'));
  return withId<Profile>(profile);
}

/**
 * For every write that names a member. It commits only while their profile exists, so a call that
 * is under way when they delete their account leaves nothing behind.
 */
export function memberTransaction<Result>(
  db: Firestore,
  uid: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(paths.profile(uid)));
    if (!profile.exists) throw notAMember();
    return work(transaction);
  });
}
