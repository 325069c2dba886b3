import { createMember } from '../support/clients';
import { Device } from './device';

const stamps = { addedAt: 1, editedAt: {} };

/** As release 1.0.0 stored it. Never change this: a new format gets a test of its own. */
const STORED_BY_1_0_0 = {
  deviceId: 'first-phone',
  hasSynced: true,
  'head/crate': {
    listId: 'crate',
    revision: 2,
    updatedAt: 1,
    details: { name: 'Crate', description: '', isPublic: false, isRanked: true, ...stamps },
  },
  'entries/crate/5': {
    listId: 'crate',
    entries: [{ id: 'blue', albumId: 'blue', position: 4294967296, note: 'Loud', ...stamps }],
  },
  'albums/13': [{ id: 'blue', title: 'Blue', artistName: 'Joni Mitchell' }],
  'edit/2': { type: 'add', listId: 'crate', at: 2, entries: [{ id: 'zuma', albumId: 'zuma' }] },
};

it('opens the lists, titles and waiting edits that release 1.0.0 stored', async () => {
  const member = await createMember();
  const phone = await Device.of(member);
  for (const [name, value] of Object.entries(STORED_BY_1_0_0)) {
    phone.storage.values.set(`cratefold/accounts/${member.uid}/v1/${name}`, JSON.stringify(value));
  }

  await phone.restart();

  expect(phone.state.lists.get('crate')).toMatchObject({
    details: { name: 'Crate', isRanked: true },
    entries: [{ id: 'blue', note: 'Loud' }, { id: 'zuma' }],
  });
  expect(phone.albums.state.get('blue')).toMatchObject({ title: 'Blue' });
});
