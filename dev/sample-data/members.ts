import { randomUUID } from 'node:crypto';

import { claimHandle, createClient, signIn, updateProfile, type UserClient } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import { inMemoryPersistence } from 'firebase/auth';
import sharp from 'sharp';

import { putPhoto } from '../../apps/functions/src/media/photos';
import type { Firebase } from '../../apps/functions/src/services';
import { connectToEmulators, FIREBASE_OPTIONS } from '../emulators';
import { LOGINS, PASSWORD } from '../logins';
import { sampleId } from './catalogue';

export type SampleMembers = Record<keyof typeof LOGINS, UserClient>;

export async function loadMembers(firebase: Firebase): Promise<SampleMembers> {
  const members: SampleMembers = {
    collector: await join(firebase, 'collector', 'Deep Cuts'),
    friend: await join(firebase, 'friend', 'Side B'),
    abroad: await join(firebase, 'abroad', 'Lado A'),
    moderator: await join(firebase, 'moderator', 'Liner Notes'),
    newcomer: await join(firebase, 'newcomer', 'First Spin'),
  };
  await firebase.db.doc(paths.profile(members.moderator.uid)).update({ role: 'moderator' });

  await updateProfile(members.collector, {
    bio: 'Jazz on Sundays, shoegaze the rest of the week. Always one shelf short.',
    favouriteAlbumIds: ['Kind of Blue', 'Loveless', 'Blue', 'Dummy'].map(sampleId),
  });
  await updateProfile(members.friend, {
    bio: 'I start every record on its second side.',
    favouriteAlbumIds: ['Hounds of Love', 'Abbey Road'].map(sampleId),
    avatarKey: await uploadRings(firebase, members.friend, 'coral'),
    bannerKey: await uploadRings(firebase, members.friend, 'slateblue'),
  });
  return members;
}

async function join(
  { auth }: Firebase,
  login: keyof typeof LOGINS,
  displayName: string,
): Promise<UserClient> {
  const { email, handle } = LOGINS[login];
  const { uid } = await auth.createUser({
    uid: login,
    email,
    password: PASSWORD,
    emailVerified: true,
  });
  const client = {
    ...connectToEmulators(createClient(FIREBASE_OPTIONS, inMemoryPersistence, login)),
    uid,
  };
  await signIn(client, { email, password: PASSWORD });
  await claimHandle(client, { handle, language: 'en' });
  await updateProfile(client, { displayName });
  return client;
}

async function uploadRings({ db }: Firebase, { uid }: UserClient, colour: string): Promise<string> {
  const rings = [60, 150, 240, 330].map((radius) => `<circle cx="300" cy="300" r="${radius}" />`);
  const drawing = `<svg width="600" height="600"><rect width="600" height="600" fill="${colour}" />
    <g fill="none" stroke="black" stroke-opacity=".3" stroke-width="44">${rings.join('')}</g></svg>`;
  const key = randomUUID();
  await putPhoto(db, uid, key, await sharp(Buffer.from(drawing)).png().toBuffer());
  return key;
}
