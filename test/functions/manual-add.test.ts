import { randomUUID } from 'node:crypto';

import { lookUpBarcode, search } from '@cratefold/api';
import { DAILY_LIMITS, paths } from '@cratefold/contracts';

import { addByHand, createAlbum } from '../support/builders';
import { createMember } from '../support/clients';
import { db, read } from '../support/server';

let member;
beforeEach(async () => {
  member = await createMember();
});

it('makes the album searchable before it answers', async () => {
  const { albumId } = await addByHand(member, { title: ' Garage Tapes ' });

  expect(await search(member, { query: 'garage', kind: 'album' })).toMatchObject([
    { id: albumId, title: 'Garage Tapes', album: { source: 'manual' } },
  ]);
});

it('stores the pasted tracklist', async () => {
  const { albumId } = await addByHand(member, { tracklist: 'A1 Intro 1:05\n\nA2 1979' });

  expect((await read(paths.tracklist(albumId))).tracks).toMatchObject([
    { title: 'Intro', durationS: 65 },
    { title: '1979' },
  ]);
});

it('reuses an artist of the same name', async () => {
  const { artist } = await createAlbum({ artist: 'Sigur Rós' });

  const { albumId } = await addByHand(member, { artist: 'sigur ros' });

  expect(await read(paths.album(albumId))).toMatchObject({
    artistId: artist.id,
    artistName: 'Sigur Rós',
  });
});

it('answers a known barcode with the album that has it', async () => {
  const album = await createAlbum({ barcode: '720642442517' });

  expect(await addByHand(member, { barcode: '0 720642 442517' })).toEqual({
    outcome: 'knownBarcode',
    albumId: album.id,
  });
});

it('makes one album when two people add a barcode at once', async () => {
  const adders = [member, await createMember()];

  const [first, second] = await Promise.all(
    adders.map((adder) => addByHand(adder, { barcode: '4006381333931' })),
  );

  expect(first.albumId).toBe(second.albumId);
});

it('warns of the same title and artist, and adds it when told to', async () => {
  const album = await createAlbum({ title: 'Mama’s Gun', artist: 'Erykah Badu' });
  const typed = { title: 'mamas gun', artist: 'ERYKAH BADU' };

  expect(await addByHand(member, typed)).toEqual({ outcome: 'namesake', albumId: album.id });
  expect(await addByHand(member, { ...typed, allowNamesake: true })).toMatchObject({
    outcome: 'added',
  });
});

it('adds one album when a request is repeated after a lost reply', async () => {
  const request = { title: 'Twice', artist: 'Once', allowNamesake: true, requestId: randomUUID() };

  expect(await addByHand(member, request)).toEqual(await addByHand(member, request));
});

it('refuses someone else’s photo as the cover', async () => {
  await db.doc(paths.photo('theirs')).set({ ownerId: 'someone' });

  await expect(addByHand(member, { coverKey: 'theirs' })).rejects.toThrow(
    'a photo that you uploaded',
  );
});

it('stops at the daily limit, and says what it is', async () => {
  for (let added = 0; added < DAILY_LIMITS.albums; added += 1) await addByHand(member);

  await expect(addByHand(member)).rejects.toThrow('20 albums a day');
});

it('starts the limit afresh on a new day', async () => {
  await db
    .doc(paths.allowance(member.uid, 'albums'))
    .set({ day: '2020-01-01', used: DAILY_LIMITS.albums });

  await expect(addByHand(member)).resolves.toMatchObject({ outcome: 'added' });
});

describe('lookUpBarcode', () => {
  it('finds a UPC as Android reads it, with 12 digits, and as iOS does, with 13', async () => {
    const { id } = await createAlbum({ barcode: '042282855329' });

    expect([
      await lookUpBarcode(member, '042282855329'),
      await lookUpBarcode(member, '0042282855329'),
    ]).toEqual([id, id]);
  });

  it('gives null for an unknown barcode', async () => {
    expect(await lookUpBarcode(member, '9999999999994')).toBeNull();
  });
});
