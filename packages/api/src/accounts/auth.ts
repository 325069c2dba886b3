import type { RedeemedSignInCode, SignInInput } from '@cratefold/contracts';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import type { Client } from '../client';
import { errorCode } from '../errors';
import { call } from '../shared/call';
import type { Unsubscribe } from '../shared/watch';

export function watchSignedInUid(
  { auth }: Client,
  onChange: (uid: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

/** Gives the new user's id. */
export async function signUp({ auth }: Client, { email, password }: SignInInput): Promise<string> {
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  // The account works unverified, so a mail that fails must not fail the sign-up.
  sendEmailVerification(user).catch(() => undefined);
  return user.uid;
}

export async function signIn({ auth }: Client, { email, password }: SignInInput): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export function signOut({ auth }: Client): Promise<void> {
  return auth.signOut();
}

/** Succeeds for an unknown address too, so that the form cannot be used to find members. */
export async function sendPasswordReset({ auth }: Client, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (errorCode(error) !== 'auth/user-not-found') throw error;
  }
}

export function sendSignInLink(client: Client, email: string): Promise<void> {
  return call(client, 'sendSignInLink', { email });
}

export async function signInWithCode(
  client: Client,
  code: string,
): Promise<{ endedPassword: boolean }> {
  const { token, endedPassword } = await call<RedeemedSignInCode>(client, 'redeemSignInCode', {
    code,
  });
  await signInWithCustomToken(client.auth, token);
  return { endedPassword };
}
