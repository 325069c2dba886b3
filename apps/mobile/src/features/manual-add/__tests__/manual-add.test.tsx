import { createAlbum } from '@test/builders';
import { createMember } from '@test/clients';
import { expectNotToSee, expectToSee, launch, searchFor, tap, type } from '@test/phone';

beforeAll(() => createAlbum({ title: 'Dummy', artist: 'Portishead', barcode: '042282855329' }));
beforeEach(async () => {
  await launch(await createMember());
  await searchFor('Unheard Of');
  await tap('Add album manually');
});

it('needs a title and an artist', async () => {
  await type('Title', ' ');

  await tap('Add album');

  await expectToSee('Enter the title');
  await expectToSee('Enter the artist');
});

it('opens the existing album for a known barcode', async () => {
  await type('Artist', 'Anyone');
  await type('Barcode', '0 42282 85532 9');

  await tap('Add album');

  await expectToSee('Dummy');
  await expectNotToSee('User-added');
});

it('warns of the same title and artist before adding', async () => {
  await type('Title', 'DUMMY');
  await type('Artist', 'portishead');
  await tap('Add album');
  await expectToSee('Is this the same album?');

  await tap('No, add mine');

  await expectToSee('User-added');
});
