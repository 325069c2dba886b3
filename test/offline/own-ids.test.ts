import { deleteLog, rateAlbum } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import * as fc from 'fast-check';

import { createAlbums } from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import { idsIn, switchTriggers } from '../support/server';
import { Device } from './device';

const ALBUM_IDS = ['a', 'b', 'c', 'd'];

let member, phone;
const heardOnPhone = () => [...phone.offline.heard.state.ids].sort();

beforeAll(async () => {
  await switchTriggers('disable');
  await createAlbums(ALBUM_IDS.map((id) => ({ id })));
});

beforeEach(async () => {
  member = await createMember();
  await rateAlbum(member, 'a', 4);
  phone = await Device.of(member);
  await phone.offline.heard.pull();
});

it('does not read again what it already has', async () => {
  // The count still agrees, so only reading every log could show that "a" is there and "z" is not.
  phone.offline.heard.mark('a', false);
  phone.offline.heard.mark('z', true);
  await rateAlbum(member, 'b', 4);

  await phone.offline.heard.pull();

  expect(heardOnPhone()).toEqual(['b', 'z']);
});

it('notices a removal on another phone, even when an addition keeps the count the same', async () => {
  await deleteLog(member, 'a');
  await rateAlbum(member, 'b', 4);

  await phone.offline.heard.pull();

  expect(heardOnPhone()).toEqual(['b']);
});

it('keeps a change that was made while a pull was out', async () => {
  const pull = phone.offline.heard.pull();
  phone.offline.heard.mark('b', true);
  await pull;

  expect(heardOnPhone()).toEqual(['a', 'b']);
});

it('says so when the phone cannot store the ids', async () => {
  phone.storage.isFull = true;

  phone.offline.heard.mark('b', true);

  await eventually(() =>
    expect(phone.problems).toContainEqual(expect.stringContaining('Could not save')),
  );
});

it('equals the server after a pull, whatever two phones have logged and deleted', async () => {
  const step = fc.record({
    albumId: fc.constantFrom(...ALBUM_IDS),
    isLogged: fc.boolean(),
    isOnThisPhone: fc.boolean(),
    restarts: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 4 }), async (steps) => {
    for (const { albumId, isLogged, isOnThisPhone, restarts } of steps) {
      await (isLogged ? rateAlbum(member, albumId, 3) : deleteLog(member, albumId));
      if (isOnThisPhone) phone.offline.heard.mark(albumId, isLogged);
      if (restarts) await phone.restart();
    }

    await phone.offline.heard.pull();

    expect(heardOnPhone()).toEqual(await idsIn(paths.logs(member.uid)));
  });

  await fc.assert(property, { seed: 7, numRuns: 20 });
});
