import { randomBytes } from 'node:crypto';

import { LIMITS, paths, webAddressOf } from '@cratefold/contracts';
import { addMinutes } from 'date-fns/addMinutes';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import { HttpsError } from 'firebase-functions/v2/https';
import get from 'lodash/get';

import type { Services } from '../services';
import { sha256 } from '../shared/sha256';

export function signInCodeReference(db: Firestore, code: string): DocumentReference {
  return db.collection(paths.signInCodes).doc(sha256(code));
}

/** Never looks the address up, so the reply cannot show whether it has an account. */
export async function sendSignInLink(
  { db, mailer, publicUrl }: Services,
  email: string,
  network: string,
): Promise<{ sent: true }> {
  const code = randomBytes(32).toString('base64url');
  const stored = signInCodeReference(db, code);
  await storeCode(stored, { email, networkHash: sha256(network) });

  const link = webAddressOf({ to: 'signIn', code }, publicUrl());
  try {
    await mailer.send({ to: email, subject: 'Sign in to Cratefold', text: letter(link) });
  } catch (error) {
    logger.error('A sign-in link was not sent', { code: get(error, 'code') });
    await stored.delete();
    throw new HttpsError('aborted', 'The e-mail could not be sent. Try again later.');
  }
  return { sent: true };
}

/** Stores first and counts afterwards, so that requests at the same moment see each other. */
async function storeCode(
  reference: DocumentReference,
  owner: { email: string; networkHash: string },
): Promise<void> {
  const now = new Date();
  await reference.create({ ...owner, expiresAt: addMinutes(now, LIMITS.signInCodeMinutes) });

  const open = reference.parent.where('expiresAt', '>', now);
  const [forAddress, fromNetwork] = await Promise.all([
    open.where('email', '==', owner.email).count().get(),
    open.where('networkHash', '==', owner.networkHash).count().get(),
  ]);
  if (
    forAddress.data().count > LIMITS.openSignInCodesPerAddress ||
    fromNetwork.data().count > LIMITS.openSignInCodesPerNetwork
  ) {
    await reference.delete();
    throw new HttpsError(
      'resource-exhausted',
      `Too many links were asked for. Use one of them, or try again in ${LIMITS.signInCodeMinutes} minutes.`,
    );
  }
}

function letter(link: string): string {
  return [
    'Open this link on your phone to sign in to Cratefold:',
    link,
    `It works once, for ${LIMITS.signInCodeMinutes} minutes. If you did not ask for it, ignore this e-mail.`,
  ].join('\n\n');
}
