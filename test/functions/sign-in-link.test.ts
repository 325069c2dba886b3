import { setTimeout } from 'node:timers/promises';

import {
  claimHandle,
  deleteAccount,
  exportAccount,
  sendSignInLink,
  signIn,
  signInWithCode,
  updateProfile,
} from '@cratefold/api';
import { LIMITS, parseAppLink, paths } from '@cratefold/contracts';

import {
  sendSignInLink as sendFromNetwork,
  signInCodeReference,
} from '../../apps/functions/src/sign-in/send-sign-in-link';
import { createMember, createUser, createVisitor, unique } from '../support/clients';
import { linkSentTo } from '../support/inbox';
import { auth, db, services } from '../support/server';

const newAddress = () => `${unique('new')}@example.com`;

async function codeFor(email) {
  await sendSignInLink(createVisitor(), email);
  return parseAppLink(linkSentTo(email)).code;
}

it('signs a member in', async () => {
  const member = await createMember();
  const phone = createVisitor();

  await signInWithCode(phone, await codeFor(member.email));

  expect(await exportAccount(phone)).toMatchObject({ email: member.email });
});

it('answers the same for a known and an unknown address', async () => {
  const member = await createMember();

  expect(await sendSignInLink(createVisitor(), member.email)).toEqual(
    await sendSignInLink(createVisitor(), newAddress()),
  );
});

it('stores the code only as a hash', async () => {
  const code = await codeFor(newAddress());

  const { docs } = await db.collection(paths.signInCodes).get();

  expect(JSON.stringify(docs.map((stored) => [stored.id, stored.data()]))).not.toContain(code);
});

it('works once, even for two requests at the same moment', async () => {
  const code = await codeFor(newAddress());

  const outcomes = await Promise.allSettled([
    signInWithCode(createVisitor(), code),
    signInWithCode(createVisitor(), code),
  ]);

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('lasts 15 minutes', async () => {
  const code = await codeFor(newAddress());
  const stored = await signInCodeReference(db, code).get();

  await stored.ref.update({
    expiresAt: new Date(stored.get('expiresAt').toMillis() - 15 * 60_000),
  });

  await expect(signInWithCode(createVisitor(), code)).rejects.toThrow('expired');
});

it('is not used up by loading its page', async () => {
  const email = newAddress();
  const code = await codeFor(email);

  expect(await (await fetch(linkSentTo(email))).text()).toContain('cratefold://');

  await expect(signInWithCode(createVisitor(), code)).resolves.toEqual({ endedPassword: false });
});

it('limits the links to one address, however it is typed', async () => {
  const email = newAddress();
  for (let sent = 0; sent < LIMITS.openSignInCodesPerAddress; sent += 1) await codeFor(email);

  await expect(sendSignInLink(createVisitor(), ` ${email.toUpperCase()} `)).rejects.toThrow(
    'Too many links',
  );
});

it('limits the links from one network', async () => {
  const send = () => sendFromNetwork(services, newAddress(), 'one network');
  for (let sent = 0; sent < LIMITS.openSignInCodesPerNetwork; sent += 1) await send();

  await expect(send()).rejects.toThrow('Too many links');
});

it('keeps the password of a verified address', async () => {
  const member = await createMember();
  await auth.updateUser(member.uid, { emailVerified: true });

  await signInWithCode(createVisitor(), await codeFor(member.email));

  await expect(signIn(createVisitor(), member)).resolves.toBeUndefined();
});

describe('when someone had registered the address and never verified it', () => {
  async function takeOver(squatter) {
    // Firebase times sessions in whole seconds.
    await setTimeout(1100);
    return signInWithCode(createVisitor(), await codeFor(squatter.email));
  }

  it('ends their password, and says so', async () => {
    const squatter = await createMember();

    expect(await takeOver(squatter)).toEqual({ endedPassword: true });

    await expect(signIn(createVisitor(), squatter)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  it('ends their session at once, although its token has not expired', async () => {
    const squatter = await createMember();

    await takeOver(squatter);

    await expect(updateProfile(squatter, { bio: 'Mine' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await expect(exportAccount(squatter)).rejects.toThrow('Sign in again');
    await expect(deleteAccount(squatter, squatter.handle)).rejects.toThrow('Sign in again');
  });

  it('does not let them choose the handle afterwards', async () => {
    const squatter = await createUser();

    await takeOver(squatter);

    await expect(claimHandle(squatter, { handle: 'squatter', language: 'en' })).rejects.toThrow(
      'Sign in again',
    );
  });
});
