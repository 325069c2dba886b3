import { rateAlbum, setFollowing } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAlbum, createAlbums, createReview } from '@test/builders';
import { createMember } from '@test/clients';
import { expectNotToSee, expectOrder, expectToSee, launch, tap } from '@test/phone';
import { db, settlesTo } from '@test/server';

let member, friend;
beforeEach(async () => {
  [member, friend] = await Promise.all([createMember(), createMember()]);
});

it('lists the popular albums by their logs under "See all"', async () => {
  const [quiet, loved] = await createAlbums(['Quiet', 'Loved']);
  await Promise.all([
    rateAlbum(member, loved.id, 1),
    rateAlbum(friend, loved.id, 1),
    rateAlbum(friend, quiet.id, 5),
  ]);
  await settlesTo(paths.album(loved.id), { logCount: 2 });
  await launch(member);

  await tap('Discover', 'See all: Popular albums');

  await expectOrder(['Loved', 'Quiet']);
});

it('leaves reviews of a hidden album out of the feed', async () => {
  const hiddenAlbum = await createAlbum();
  const [shown, hidden] = [
    await createReview(friend, await createAlbum()),
    await createReview(friend, hiddenAlbum),
  ];
  await db.doc(paths.album(hiddenAlbum.id)).update({ hidden: true });
  await setFollowing(member, friend.uid, true);

  await launch(member);

  await expectToSee(shown.body);
  await expectNotToSee(hidden.body);
});

it('takes someone’s reviews out of the feed when they are unfollowed', async () => {
  const review = await createReview(friend, await createAlbum());
  await setFollowing(member, friend.uid, true);
  await launch(member);
  await expectToSee(review.body);

  await tap('Profile', 'Following', friend.handle);
  fireEvent.press(await screen.findByLabelText('Following'));
  await tap('Home');

  await expectToSee('Follow people to see their reviews');
});

it('picks up a follow that was made on another phone between two starts', async () => {
  const review = await createReview(friend, await createAlbum());
  const phone = await launch(member);
  await expectToSee('Follow people to see their reviews');

  await setFollowing(member, friend.uid, true);
  phone.restart();

  await expectToSee(review.body);
});

it('shows a banner offline', async () => {
  const phone = await launch(member);
  await expectToSee('Friends');

  phone.loseSignal();

  await expectToSee(/^You’re offline. Your Library/);
});
