import { fireEvent } from '@testing-library/react-native';
import { createAlbums, queueAlbums } from '@test/builders';
import { createMember } from '@test/clients';
import { control, expectNotToSee, expectOrder, expectToSee, launch, tap, type } from '@test/phone';

beforeEach(async () => {
  const member = await createMember();
  await queueAlbums(member, await createAlbums(['First', 'Second']));
  await launch(member);
  await tap('Library', 'Queue');
});

it('removes an album by a swipe, and puts it back in its place with Undo', async () => {
  fireEvent(await control('First'), 'swipeableOpen');
  await expectNotToSee('First');

  await tap('Undo');

  await expectOrder(['First', 'Second']);
});

it('removes an album by a button', async () => {
  await tap('Move First', 'Remove');

  await expectNotToSee('First');
});

it('opens the rating with "Listened", and can keep the album queued', async () => {
  await tap('Listened to Second', '5 stars', 'Save rating', 'Keep it queued');

  await expectOrder(['First', 'Second']);
});

it('offers removal after a review too', async () => {
  await tap('First', 'Write review');
  await type('Review', 'Heard it');

  await tap('Save');

  await expectToSee('Remove it from your queue?');
});
