import { rateAlbum } from '@cratefold/api';
import { createAlbums, createCollection } from '@test/builders';
import { createMember } from '@test/clients';
import { eventually } from '@test/eventually';
import { expectOrder, expectToSee, launch, storedOnPhone, tap } from '@test/phone';

let phone;
beforeEach(async () => {
  const member = await createMember();
  const albums = await createAlbums(['Zuma', 'Arc', 'Moon']);
  await createCollection(member, { name: 'Best', albums });
  await rateAlbum(member, albums[1].id, 4);
  phone = await launch(member);
});

async function restartOffline() {
  await eventually(async () => expect(await storedOnPhone()).toContain('heard/newestAt'));
  phone.loseSignal();
  phone.restart();
}

it('counts the albums heard', async () => {
  await tap('Library', 'Best');

  await expectToSee('Heard 1 of 3');
});

it('counts an album as soon as it is logged', async () => {
  await tap('Library', 'Best', 'Zuma', 'Log or rate', 'Log without a rating');
  await expectToSee('Logged');

  await tap('Back');

  await expectToSee('Heard 2 of 3');
});

it('stops counting an album whose log is deleted', async () => {
  await tap('Library', 'Best', 'Arc', 'Rated 4', 'Delete log', 'Delete log and review');
  await expectToSee('Log or rate');

  await tap('Back');

  await expectToSee('Heard 0 of 3');
});

it('counts offline, in a collection that was never opened', async () => {
  await restartOffline();

  await tap('Best');

  await expectToSee('Heard 1 of 3');
});

it('says that viewing by rating waits for a connection, and sorts when there is one', async () => {
  await restartOffline();

  await tap('Best', 'View by', 'My rating');
  await expectToSee(/^Not sorted yet/);
  phone.regainSignal();

  await expectOrder(['Arc', 'Zuma', 'Moon']);
});

it('shows a heard album as logged offline', async () => {
  await restartOffline();

  await tap('Best', 'Arc');

  await expectToSee('Logged');
});
