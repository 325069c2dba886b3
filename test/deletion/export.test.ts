import { exportAccount } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import sharp from 'sharp';

import { db } from '../support/server';
import { createEntangledMember } from './entangled-member';

/** Kept under a profile, but not given by its owner. */
const BOOKKEEPING = ['allowances', 'lists', 'receipts'];

let world, exported;
beforeAll(async () => {
  world = await createEntangledMember();
  exported = await exportAccount(world.leaver);
});

it('says its format and version, and whose it is', () => {
  expect(exported).toMatchObject({
    format: 'cratefold-export',
    version: 1,
    email: world.leaver.email,
    profile: { bio: world.secret },
  });
});

it('has everything that is stored under the profile', async () => {
  const stored = await db.doc(paths.profile(world.leaver.uid)).listCollections();

  expect(stored.map(({ id }) => id).filter((name) => !exported[name]?.length)).toEqual(BOOKKEEPING);
});

it('has what they gave that is stored elsewhere', () => {
  expect(exported).toMatchObject({
    reports: [{ reason: `Reported by ${world.leaver.handle}` }],
    addedAlbums: [{ id: world.own.addedAlbumId, tracks: [{ title: 'Only track' }] }],
  });
});

it('has the photos themselves', async () => {
  const formats = exported.photos.map(
    async (photo) => (await sharp(Buffer.from(photo.jpegBase64, 'base64')).metadata()).format,
  );

  expect(await Promise.all(formats)).toEqual(['jpeg', 'jpeg']);
});

it('puts titles and artists beside album ids', () => {
  const named = {
    albumId: world.album.id,
    title: world.album.title,
    artistName: world.album.artist.name,
  };

  expect(exported).toMatchObject({
    logs: [named],
    shelf: [named],
    collections: [{ items: [{ ...named, note: world.secret }] }],
  });
});

it('writes times in ISO 8601', () => {
  expect([exported.logs[0].createdAt, exported.queue[0].addedAt]).toEqual(
    Array(2).fill(expect.stringMatching(/^20\d\d-.+Z$/)),
  );
});

it('has nothing private of anyone else’s', () => {
  const { friend, fan, friends } = world;
  const theirs = [friend.email, friends.words, `Reported by ${friend.handle}`, fan.uid];

  expect(theirs.filter((text) => JSON.stringify(exported).includes(text))).toEqual([]);
});
