import { randomBytes } from 'node:crypto';

import { paths, type RedeemedSignInCode } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import type { Firebase } from '../services';
import { findUser, sessionsValidFromOf } from '../shared/members';
import { signInCodeReference } from './send-sign-in-link';

export async function redeemSignInCode(
  firebase: Firebase,
  code: string,
): Promise<RedeemedSignInCode> {
  const { db, auth } = firebase;
  const email = await spendCode(db, code);
  const user =
    (await findUser(auth, { email })) ?? (await auth.createUser({ email, emailVerified: true }));
  if (!user.emailVerified) await shutOutUnverifiedOwner(firebase, user.uid);
  return { token: await auth.createCustomToken(user.uid), endedPassword: !user.emailVerified };
}

/** Gives the address that the code was sent to. Of two calls at once, one gets it. */
function spendCode(db: Firestore, code: string): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(signInCodeReference(db, code));
    if (!stored.exists || stored.get('expiresAt').toMillis() <= Date.now()) {
      throw new HttpsError('not-found', 'This link has expired or been used. Ask for a new one.');
    }
    transaction.delete(stored.ref);
    return stored.get('email');
  });
}

/** Anyone can register an address with a password. Whoever opened the link has shown that it is theirs. */
async function shutOutUnverifiedOwner({ db, auth }: Firebase, uid: string): Promise<void> {
  await auth.updateUser(uid, { password: randomBytes(32).toString('base64') });
  await auth.revokeRefreshTokens(uid);
  const sessionsValidFrom = sessionsValidFromOf(await auth.getUser(uid));
  await db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(paths.profile(uid)));
    if (profile.exists) transaction.update(profile.ref, { sessionsValidFrom });
  });
  // Last, so that the next link finishes the work if this one is cut short.
  await auth.updateUser(uid, { emailVerified: true });
}
