import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { PROFILE } from './documents';
import { moderator, owner, seed, signedOut, stranger, withoutProfile } from './world';

const CATALOGUE = ['albums/blue', 'tracklists/blue', 'artists/joni', 'exchangeRates/latest'];
const SERVER_ONLY = [
  'barcodes/1',
  'searchIndex/album_blue',
  'media/key',
  'signInCodes/hash',
  'profiles/owner/allowances/photos',
  'profiles/owner/reviews/blue/translations/pt',
];
const EVERYONE = [owner, stranger, moderator, withoutProfile, signedOut];

it.each([...CATALOGUE, ...SERVER_ONLY, 'handles/mine', 'reports/one', 'deletions/owner'])(
  'lets no client write %s',
  async (path) => {
    for (const person of EVERYONE) await assertFails(person.set(path, { uid: 'owner' }));
  },
);

it.each(SERVER_ONLY)('lets no client read %s', async (path) => {
  for (const person of EVERYONE) await assertFails(person.get(path));
});

it.each(CATALOGUE)('lets members alone read %s', async (path) => {
  await assertSucceeds(stranger.get(path));
  await assertFails(withoutProfile.get(path));
  await assertFails(signedOut.get(path));
});

it('lets anyone signed in check one handle', async () => {
  await assertSucceeds(withoutProfile.get('handles/wanted'));
  await assertFails(signedOut.get('handles/wanted'));
});

it('lets nobody list the handles', async () => {
  await assertFails(moderator.list('handles'));
});

it('shows reports to moderators alone', async () => {
  await assertSucceeds(moderator.list('reports'));
  for (const other of [owner, withoutProfile, signedOut]) await assertFails(other.list('reports'));
});

it('hides reports from a moderator whose session has ended', async () => {
  await seed({ 'profiles/moderator': { ...PROFILE, role: 'moderator', sessionsValidFrom: 3000 } });
  await assertFails(moderator.list('reports'));
});

it('shows a deletion to its owner alone, who has no profile by then', async () => {
  await assertSucceeds(withoutProfile.get('deletions/newcomer'));
  for (const other of [stranger, moderator, signedOut]) {
    await assertFails(other.get('deletions/newcomer'));
  }
});
