import { pullList } from '@cratefold/api';
import * as fc from 'fast-check';
import times from 'lodash/times';

import { createCollection } from '../support/builders';
import { createMember } from '../support/clients';
import { db, idsIn } from '../support/server';

const ALBUM_IDS = times(120, (number) => `${number % 2 ? 'a' : 'Z-'}${number}`);

let member;
beforeAll(async () => {
  member = await createMember();
});

async function createCopiedCollection() {
  const crate = await createCollection(member, { albums: ALBUM_IDS.map((id) => ({ id })) });
  return { ...crate, copy: await pullList(member, crate.id) };
}

async function removeOnServer(crate, ids) {
  const batch = db.batch();
  for (const id of ids) batch.delete(db.doc(`${crate.itemsPath}/${id}`));
  batch.update(db.doc(crate.path), { revision: 9, size: ALBUM_IDS.length - ids.length });
  await batch.commit();
}

it('finds an album that was removed elsewhere without pulling the list again', async () => {
  const crate = await createCopiedCollection();
  await removeOnServer(crate, ['a99']);

  const { entries } = await pullList(member, crate.id, crate.copy);

  const readAgain = entries.filter((entry) => !crate.copy.entries.includes(entry));
  expect([entries.length, readAgain]).toEqual([119, []]);
});

it('reads the whole list when its copy lacks an album that it should have', async () => {
  const crate = await createCopiedCollection();
  await removeOnServer(crate, ['a99', 'a97']);

  const { entries } = await pullList(member, crate.id, {
    ...crate.copy,
    entries: crate.copy.entries.slice(1),
  });

  expect(entries.map(({ id }) => id)).toEqual(await idsIn(crate.itemsPath, 'position'));
});

it('equals the server after any albums are removed elsewhere', async () => {
  const removals = fc.oneof(fc.subarray(ALBUM_IDS, { maxLength: 4 }), fc.subarray(ALBUM_IDS));
  const property = fc.asyncProperty(removals, async (removed) => {
    const crate = await createCopiedCollection();
    await removeOnServer(crate, removed);

    const { entries } = await pullList(member, crate.id, crate.copy);

    expect(entries.map(({ id }) => id)).toEqual(await idsIn(crate.itemsPath, 'position'));
  });

  await fc.assert(property, { seed: 7, numRuns: 8, examples: [[ALBUM_IDS]] });
});
