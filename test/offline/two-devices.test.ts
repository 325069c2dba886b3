import { placeAmong } from '@cratefold/contracts';
import * as fc from 'fast-check';

import { adding, createCollection } from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import { db, read } from '../support/server';
import { Device } from './device';

const STARTING_ALBUMS = ['a', 'b', 'c'];

const anyStep = fc.record({
  device: fc.constantFrom(0, 1),
  does: fc.constantFrom(
    'add',
    'add',
    'remove',
    'move',
    'move',
    'note',
    'note',
    'sort',
    'rename',
    'connect',
    'disconnect',
    'restart',
  ),
  album: fc.constantFrom(...'abcde'),
  index: fc.nat(4),
});

/** The action that a person could take for this step, on what their screen shows. */
function actionFor({ does, album, index }, entries, text) {
  const others = entries.filter((entry) => entry.id !== album);
  const isShown = others.length < entries.length;
  return {
    add: !isShown && adding([{ id: album }]),
    remove: isShown && { type: 'remove', entryId: album },
    move: isShown && { type: 'move', entryId: album, place: placeAmong(others, index) },
    note: isShown && { type: 'change', entryId: album, fields: { note: text } },
    sort: { type: 'sort', order: entries.map((entry) => entry.id).reverse() },
    rename: { type: 'describe', fields: { name: text } },
  }[does];
}

/** Plays the steps, and gives the edits that were made, in the order they were made. */
async function play(steps, devices, listId) {
  const made = [];
  for (const [number, step] of steps.entries()) {
    const device = devices[step.device];
    const text = `text ${number}`;
    const action = actionFor(step, device.state.lists.get(listId).entries, text);
    if (action) made.push({ ...step, text });
    if (action) await device.edit(listId, action);
    if (step.does === 'connect') await device.sync();
    if (step.does === 'disconnect') await device.goOffline();
    if (step.does === 'restart') await device.restart();
  }
  return made;
}

function expectNothingLost(made, name, items) {
  expect(name).toBe(made.findLast(({ does }) => does === 'rename')?.text ?? 'Crate');

  for (const album of 'abcde') {
    const edits = made.filter((edit) => edit.album === album);
    const item = items.find(({ id }) => id === album);
    const lastWord = edits.findLast(({ does }) => does === 'add' || does === 'remove');
    expect(item !== undefined).toBe(
      lastWord ? lastWord.does === 'add' : STARTING_ALBUMS.includes(album),
    );
    // A removal replaces the notes on its record, whenever they were made.
    if (item && !edits.some(({ does }) => does === 'remove')) {
      expect(item.note).toBe(edits.findLast(({ does }) => does === 'note')?.text);
    }
  }
}

it('ends with both devices equal to the server, nothing doubled and no edit lost', async () => {
  const member = await createMember();
  let time = Date.now();
  const now = () => (time = Math.max(time + 1, Date.now()));
  const devices = [await Device.of(member, { now }), await Device.of(member, { now })];

  async function converges(steps) {
    const crate = await createCollection(member, {
      name: 'Crate',
      albums: STARTING_ALBUMS.map((id) => ({ id })),
    });
    for (const device of devices) {
      device.goOnline();
      await eventually(() => expect(device.idsIn(crate.id)).toEqual(STARTING_ALBUMS));
    }

    const made = await play(steps, devices, crate.id);
    await Promise.all(devices.map((device) => device.sync()));
    // On the emulator, a listener can miss a commit that lands as another query starts or stops.
    for (const device of devices) device.goOnline();

    const { name, size } = await read(crate.path);
    const { docs } = await db.collection(crate.itemsPath).orderBy('position').get();
    const items = docs.map((item) => ({ id: item.id, note: item.get('note') }));
    expect(size).toBe(items.length);
    expectNothingLost(made, name, items);
    for (const device of devices) {
      await eventually(() => {
        const { details, entries } = device.state.lists.get(crate.id);
        expect([
          details.name,
          entries.map(({ id, note }) => ({ id, note })),
          device.problems,
        ]).toEqual([name, items, []]);
      });
    }
  }

  const runs = fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 40 }), converges);
  await fc.assert(runs, { seed: 1, numRuns: 12, endOnFailure: true });
}, 300_000);
