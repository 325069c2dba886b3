import { setTimeout } from 'node:timers/promises';

import { rateAlbum, setFollowing } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import { screen } from '@testing-library/react-native';

import {
  createAlbum,
  createAlbums,
  createReview,
  createSales,
  queueAlbums,
} from '../support/builders';
import { createMember } from '../support/clients';
import { eventually } from '../support/eventually';
import {
  askToDeleteAccount,
  control,
  drag,
  expectNotToSee,
  expectOrder,
  expectToSee,
  launch,
  openAlbum,
  openProfile,
  pullToRefresh,
  scan,
  searchFor,
  signInAs,
  signUpAs,
  tap,
  type,
} from '../support/phone';
import { db, idsIn } from '../support/server';

let member, other;
beforeEach(async () => {
  [member, other] = await Promise.all([createMember(), createMember()]);
});

test('1. New account', async () => {
  await launch();

  await signUpAs({ email: 'new@example.com', handle: 'vinyl_fan' });

  await expectToSee('Follow people to see their reviews');
  expect(screen.getByRole('tab', { name: 'Friends' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
});

test('2. Handle validation', async () => {
  const phone = await launch();

  await signUpAs({ email: 'short@example.com', handle: 'ab' });

  await expectToSee('3–20 characters');
  expect(phone.client.auth.currentUser).toBeNull();
});

test('3. Rate and review', async () => {
  await launch(member);
  await openAlbum(await createAlbum());

  await tap('Write review', '5 stars', '4.5 stars');
  await type('Review', 'Not a wasted minute.');
  await tap('Save');

  await expectToSee('Rated 4.5');
  await expectToSee('Not a wasted minute.');
  await expectToSee(/^1 rating so far/);
  await expectToSee('Not enough ratings');
  await tap('Profile');
  await expectToSee('Not a wasted minute.');
});

test('4. Average appears', async () => {
  const album = await createAlbum();
  await rateAlbum(other, album.id, 4);
  await rateAlbum(await createMember(), album.id, 5);
  await launch(member);
  await openAlbum(album);
  await expectToSee('Not enough ratings');

  await tap('Log or rate', '3 stars', 'Save rating');

  await expectToSee('4.0');
});

test('5. Friends feed', async () => {
  const older = await createReview(other, await createAlbum());
  await launch(member);
  await openProfile(other);
  await tap('Follow', 'Home');
  await expectToSee(older.body);

  const newer = await createReview(other, await createAlbum());
  pullToRefresh();

  await expectOrder([newer.body, older.body]);
});

test('6. Queue', async () => {
  await launch(member);
  await openAlbum(await createAlbum());

  await tap('Queue', 'Log or rate', 'Log without a rating');
  await expectToSee('Remove it from your queue?');
  await tap('Remove from queue', 'Library', 'Queue');

  await expectToSee('Nothing queued yet');
});

test('7. Collection', async () => {
  await createAlbums(['Secret One', 'Secret Two']);
  await launch(member);

  await tap('Library', 'New collection');
  await type('Name', 'Guilty pleasures');
  await tap('Create', 'Add albums');
  await type('Search albums and EPs', 'secret');
  await tap('Secret One', 'Secret Two', 'Done');
  await eventually(async () => {
    const { docs } = await db.collection(paths.collections(member.uid)).get();
    expect(docs[0].data()).toMatchObject({ isPublic: false, size: 2 });
  });

  await launch(other);
  await openProfile(member);
  await tap('Collections');
  await expectToSee('No public collections');
});

test('8. Vinyl estimate', async () => {
  const album = await createAlbum();
  await createSales(album, ['20', '30', '40'], { condition: 'NM' });
  await launch(member);
  await openAlbum(album);

  await tap('Own it', 'Near Mint', 'Add to shelf');
  await expectToSee('Added to your shelf');
  await tap('Own it', 'Very Good', 'Add to shelf', 'Library', 'Shelf');

  expect(await screen.findByLabelText(/Near Mint, \$30\.00, 3 reports/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/Very Good, \$18\.00, 3 reports/)).toBeOnTheScreen();
});

test('9. Scan fallback', async () => {
  await launch(member);
  await tap('Search', 'Scan a barcode');

  await scan('5012345678900');
  await tap('Add album manually');
  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('5012345678900');
  await type('Title', 'White Label');
  await type('Artist', 'Nobody Knows');
  await tap('Add album');
  await expectToSee('User-added');

  await tap('Close');
  await searchFor('white nobody');
  expect(await control('White Label')).toBeOnTheScreen();
});

test('10. Speedrate skip', async () => {
  await queueAlbums(member, await createAlbums(['To Skip', 'To Rate']));
  await launch(member);
  await tap('Library', 'Queue', 'Speedrate');
  await expectToSee('To Skip');

  await tap('Skip');
  await expectToSee('To Rate');
  await expectToSee('Speedrate · 0 rated');
  await setTimeout(500);
  await tap('4 stars');

  await expectToSee('That’s the whole stack');
  await expectToSee('Speedrate · 1 rated');
});

test('11. Offline edit', async () => {
  const albums = await createAlbums(['First', 'Second', 'Third']);
  await queueAlbums(member, albums);
  const phone = await launch(member);
  await tap('Library', 'Queue');
  await expectOrder(['First', 'Second', 'Third']);

  phone.loseSignal();
  await drag('Queued albums', 2, 0);
  await expectToSee('1 change waiting');
  phone.regainSignal();
  await eventually(async () =>
    expect((await idsIn(paths.queue(member.uid), 'position'))[0]).toBe(albums[2].id),
  );

  await launch(member);
  await tap('Library', 'Queue');
  await expectOrder(['Third', 'First', 'Second']);
});

test('12. Account deletion', async () => {
  const review = await createReview(member, await createAlbum());
  await setFollowing(other, member.uid, true);
  await launch(other);
  await expectToSee(review.body);

  await launch(member);
  await askToDeleteAccount(member);
  await tap('Delete everything', 'Done');

  await signInAs(member);
  await expectToSee('Wrong e-mail or password');
  await signInAs(other);
  await expectToSee('Follow people to see their reviews');
  await expectNotToSee(review.body);
});
