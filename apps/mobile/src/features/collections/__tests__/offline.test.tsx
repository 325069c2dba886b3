import { signOut } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAlbums, createCollection } from '@test/builders';
import { createMember } from '@test/clients';
import { eventually } from '@test/eventually';
import {
  drag,
  expectNotToSee,
  expectOrder,
  expectToSee,
  flip,
  launch,
  signInAs,
  storedOnPhone,
  tap,
  type,
} from '@test/phone';
import { idsIn, read, settlesTo } from '@test/server';

let member, crate, phone;
beforeEach(async () => {
  member = await createMember();
  crate = await createCollection(member, {
    name: 'Best',
    isPublic: true,
    albums: await createAlbums(['Zuma', 'Arc']),
  });
  phone = await launch(member);
  await eventually(async () => expect(await storedOnPhone()).toContain('Zuma'));
  phone.loseSignal();
  phone.restart();
});

async function rename(name) {
  await tap('Best', 'Edit collection');
  await type('Name', name);
  await tap('Save');
  await expectToSee('1 change waiting');
}

it('starts in the collections, with the titles of one that was never opened', async () => {
  await tap('Best');

  await expectOrder(['Zuma', 'Arc']);
});

it('carries an offline reorder to a second device', async () => {
  await tap('Best');
  await drag('Albums in Best', 1, 0);
  await expectToSee('1 change waiting');

  phone.regainSignal();
  await settlesTo(crate.path, { revision: 3 });

  await launch(member);
  await tap('Library', 'Best');
  await expectOrder(['Arc', 'Zuma']);
});

it('creates and fills a collection, keeps it through a restart, and sends it', async () => {
  await tap('New collection');
  await type('Name', 'Basement finds');
  await tap('Create', 'Add albums');
  await type('Search albums and EPs', 'zuma');
  await tap('Zuma');
  await expectToSee('1 album in Basement finds');

  phone.restart();
  await expectToSee('2 changes waiting');
  phone.regainSignal();

  await eventually(async () => expect(await idsIn(paths.collections(member.uid))).toHaveLength(2));
});

it('says that a collection made private is still public until it syncs', async () => {
  await tap('Best', 'Edit collection');
  await flip('Public');
  await tap('Save');
  await expectToSee('Still public until it syncs');

  phone.regainSignal();

  await expectToSee('Private');
});

it('says that a deleted collection is still public until it syncs', async () => {
  await tap('Best', 'Edit collection', 'Delete collection', 'Delete');
  await expectToSee('“Best” is deleted here, and still public until it syncs.');

  phone.regainSignal();

  await eventually(async () => expect(await read(crate.path)).toBeUndefined());
});

it('warns before signing out with waiting changes', async () => {
  await rename('Better');

  await tap('Profile', 'Settings', 'Sign out');

  await expectToSee('1 change not synced');
});

it('shows a failed write to the device', async () => {
  await tap('Best');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await drag('Albums in Best', 1, 0);

  await expectToSee(/Could not save to this phone/);
  await expectOrder(['Zuma', 'Arc']);
});

describe('when Firebase ends the session, as after a password reset', () => {
  beforeEach(async () => {
    await rename('Better');
    await signOut(phone.client);
    await expectToSee('Create an account');
    phone.regainSignal();
  });

  it('sends the waiting changes once the same member signs in again', async () => {
    await signInAs(member);

    await settlesTo(crate.path, { name: 'Better' });
  });

  it('lets another account neither see nor send them', async () => {
    await signInAs(await createMember());
    await tap('Library');

    await expectToSee('No collections yet');
    await expectNotToSee(/waiting/);
    expect(await read(crate.path)).toMatchObject({ name: 'Best' });
  });
});
