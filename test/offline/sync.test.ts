import { sendEdit } from '@cratefold/api';
import { LIMITS, NEW_COLLECTION, paths, QUEUE } from '@cratefold/contracts';
import times from 'lodash/times';

import { adding, createAlbum, createCollection, editElsewhere } from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import { db, idsIn, read } from '../support/server';
import { Device } from './device';

const albums = (...ids) => ids.map((id) => ({ id }));
const toTop = (entryId) => ({ type: 'move', entryId, place: { afterId: null, index: 0 } });

let member, crate, phone;
const onServer = () => idsIn(crate.itemsPath, 'position');

beforeEach(async () => {
  member = await createMember();
  crate = await createCollection(member, { name: 'Crate', albums: albums('a', 'b', 'c') });
  phone = await Device.of(member);
  await phone.sync();
});

it('starts offline with the titles of a collection that it never opened', async () => {
  const album = await createAlbum();
  await createCollection(member, { albums: [album] });
  await eventually(() => expect(phone.albums.state.get(album.id)).toBeDefined());

  await phone.restart();

  expect(phone.albums.state.get(album.id)).toMatchObject({
    title: album.title,
    artistName: album.artist.name,
  });
});

it('keeps an offline edit when the app is killed', async () => {
  await phone.goOffline();
  await phone.edit(crate.id, toTop('c'));

  await phone.restart();

  expect(phone.idsIn(crate.id)).toEqual(['c', 'a', 'b']);
});

it('sends edits made after starting offline without another restart', async () => {
  await phone.restart();
  await phone.edit(crate.id, toTop('c'));

  await phone.sync();

  expect(await onServer()).toEqual(['c', 'a', 'b']);
});

it('writes one item for a move', async () => {
  const versions = async () =>
    (await db.collection(crate.itemsPath).get()).docs.map((item) => item.updateTime.valueOf());
  const before = await versions();

  await phone.edit(crate.id, toTop('c'));
  await phone.untilSent();

  expect((await versions()).map((version, index) => version !== before[index])).toEqual([
    false,
    false,
    true,
  ]);
});

it('follows a removal and an addition made elsewhere, which leave the size the same', async () => {
  await phone.goOffline();
  await editElsewhere(member, crate.id, { type: 'remove', entryId: 'b' });
  await editElsewhere(member, crate.id, adding(albums('d')));

  phone.goOnline();

  await eventually(() => expect(phone.idsIn(crate.id)).toEqual(['a', 'c', 'd']));
});

it('keeps the server’s order right when a gap is used up', async () => {
  const dropped = times(40, (index) => `new${index}`);

  for (const id of dropped) {
    await phone.edit(crate.id, { ...adding(albums(id)), place: { afterId: 'a', index: 1 } });
  }
  await phone.untilSent();

  expect(await onServer()).toEqual(['a', ...dropped.reverse(), 'b', 'c']);
});

it('does not lose the edit of a phone whose clock is years slow', async () => {
  const slow = await Device.of(member, { now: () => 1000 });
  await slow.sync();

  await slow.edit(crate.id, { type: 'describe', fields: { name: 'Renamed' } });
  await slow.untilSent();

  expect(await read(crate.path)).toMatchObject({ name: 'Renamed' });
});

it('does not bring an album back when its addition is sent twice', async () => {
  const addition = { ...adding(albums('d')), listId: crate.id, at: Date.now() };
  await sendEdit(member, 'phone', addition, undefined);
  await editElsewhere(member, crate.id, { type: 'remove', entryId: 'd' });

  await sendEdit(member, 'phone', addition, undefined);

  expect(await onServer()).toEqual(['a', 'b', 'c']);
});

it('removes every item of a deleted collection, however many', async () => {
  await editElsewhere(member, crate.id, adding(albums(...times(600, String))));

  await editElsewhere(member, crate.id, { type: 'delete' });

  await eventually(async () =>
    expect((await db.collection(crate.itemsPath).limit(1).get()).empty).toBe(true),
  );
});

it('drops a refused edit, says what it was, and sends the rest', async () => {
  await phone.edit(crate.id, {
    type: 'change',
    entryId: 'a',
    fields: { note: 'x'.repeat(LIMITS.albumNote + 1) },
  });
  await phone.edit(crate.id, toTop('b'));

  await phone.untilSent();

  expect(phone.problems).toEqual([
    expect.stringContaining('Not saved: editing an album in “Crate”'),
  ]);
  expect(await onServer()).toEqual(['b', 'a', 'c']);
});

it('keeps an edit that is denied because the session has ended', async () => {
  const profile = db.doc(paths.profile(member.uid));
  await profile.update({ sessionsValidFrom: 9e9 });
  await phone.edit(crate.id, toTop('b'));
  await phone.goOffline();

  await profile.update({ sessionsValidFrom: 0 });
  await phone.sync();

  expect(await onServer()).toEqual(['b', 'a', 'c']);
});

it('refuses the album after the last that fits, with the limit', async () => {
  await phone.goOffline();
  await phone.edit(crate.id, adding(albums(...times(LIMITS.collectionAlbums - 3, String))));

  await expect(phone.edit(crate.id, adding(albums('extra')))).rejects.toThrow(
    'A collection holds at most 2,000 albums',
  );
});

describe('when the phone’s storage is full', () => {
  beforeEach(() => {
    phone.storage.isFull = true;
  });

  it('takes an edit back and says why', async () => {
    await expect(phone.edit(crate.id, toTop('c'))).rejects.toThrow('Could not save to this phone');

    expect([phone.idsIn(crate.id), phone.state.pending]).toEqual([['a', 'b', 'c'], []]);
  });

  it('says so, and stores the whole list once there is room', async () => {
    await editElsewhere(member, crate.id, adding(albums('d')));
    await eventually(() =>
      expect(phone.problems).toContainEqual(expect.stringContaining('Could not save')),
    );

    phone.storage.isFull = false;
    await phone.edit(crate.id, toTop('b'));
    await phone.untilSent();
    await phone.restart();

    expect(phone.idsIn(crate.id)).toEqual(['b', 'a', 'c', 'd']);
  });

  it('stores the titles that did not fit along with the next one', async () => {
    const [first, second] = [await createAlbum(), await createAlbum()];
    await editElsewhere(member, crate.id, adding([first]));
    await eventually(() => expect(phone.albums.state.get(first.id)).toBeDefined());

    phone.storage.isFull = false;
    await editElsewhere(member, crate.id, adding([second]));
    await eventually(() => expect(phone.albums.state.get(second.id)).toBeDefined());
    await phone.restart();

    expect(phone.albums.state.get(first.id)).toMatchObject({ title: first.title });
  });
});

it('stays inside Android’s default storage limits with 50 collections of 10,000 different albums', async () => {
  await phone.goOffline();
  const idOf = (number) => String(number).padStart(36, 'a');
  const summary = {
    title: 'A title of the usual length',
    artistName: 'The Usual Artist',
    type: 'album',
    releaseDate: '1999-09-09',
    coverKey: null,
    source: 'catalogue',
    hidden: false,
  };
  phone.albums.put(
    times(10_000, (number) => [
      idOf(number),
      {
        ...summary,
        id: idOf(number),
        coverUrl: `https://example.com/release-group/${idOf(number)}/front`,
      },
    ]),
  );

  for (let number = 0; number < 50; number += 1) {
    const entries = times(200, (index) => idOf(number * 200 + index)).map((id, index) => ({
      id,
      albumId: id,
      position: index * 2 ** 32,
      revision: 200,
      addedAt: Date.now(),
      editedAt: { position: Date.now() },
    }));
    await phone.offline.library.accept(idOf(number), {
      revision: 200,
      updatedAt: 0,
      details: NEW_COLLECTION,
      entries,
    });
  }

  const sizes = [...phone.storage.values].map((pair) => Buffer.byteLength(pair.join('')));
  expect(Math.max(...sizes)).toBeLessThan(2 * 1024 * 1024);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(6 * 1024 * 1024);
});

it('marks all that it stores with the format version', async () => {
  await phone.edit(QUEUE, adding(albums('a')));

  expect([...phone.storage.values.keys()].filter((key) => !key.includes('/v1/'))).toEqual([]);
});
