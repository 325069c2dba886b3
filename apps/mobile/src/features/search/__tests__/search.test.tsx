import { setTimeout } from 'node:timers/promises';

import { createAlbums } from '@test/builders';
import { createMember } from '@test/clients';
import { eventually } from '@test/eventually';
import { expectNotToSee, expectToSee, launch, searchFor, tap } from '@test/phone';

let phone;

beforeAll(() =>
  createAlbums([
    { title: 'Ágætis byrjun', artist: 'Sigur Rós', artistId: 'sigur' },
    { title: 'Ba Ba Ti Ki Di Do', artist: 'Sigur Rós', artistId: 'sigur', type: 'EP' },
    { title: 'Homogenic' },
  ]),
);
beforeEach(async () => {
  phone = await launch(await createMember());
});

it('leads from an artist to their discography, filtered by type', async () => {
  await searchFor('sigur ros', 'Artists');
  await tap('Sigur Rós');
  await expectToSee('Ágætis byrjun');

  await tap('EPs');

  await expectToSee('Ba Ba Ti Ki Di Do');
  await expectNotToSee('Ágætis byrjun');
});

it('never lets a late reply replace a newer one', async () => {
  const send = fetch;
  let deliver;
  const slow = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    if (String(request?.body).includes('agaetis')) {
      await new Promise((resolve) => (deliver = resolve));
    }
    return send(url, request);
  });
  await searchFor('agaetis');
  await eventually(() => expect(deliver).toBeDefined());
  slow.mockRestore();

  await searchFor('homogenic');
  await expectToSee('Homogenic');
  deliver();
  await setTimeout(500);

  await expectNotToSee('Ágætis byrjun');
});

it('falls back to the albums on the phone when the Function is unreachable, and says so', async () => {
  await searchFor('agaetis');
  await expectToSee('Ágætis byrjun');
  phone.connection.cut(['functions']);

  await searchFor('sigur byr');

  await expectToSee(/The catalogue can’t be reached/);
  await expectToSee('Ágætis byrjun');
});

it('shows a banner offline', async () => {
  await tap('Search');

  phone.loseSignal();

  await expectToSee(/^You’re offline. Only albums saved/);
});

it('offers manual add when nothing is found', async () => {
  await searchFor('Unheard Of');

  await tap('Add album manually');

  await expectToSee('Add an album');
});
