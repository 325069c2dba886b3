import { setFollowing, setLiked } from '@cratefold/api';
import { createAlbum, createReview } from '@test/builders';
import { createMember, createModerator } from '@test/clients';
import { expectNotToSee, expectToSee, flip, launch, openAlbum, tap, type } from '@test/phone';

let author, reader, album;
beforeEach(async () => {
  [author, reader, album] = await Promise.all([createMember(), createMember(), createAlbum()]);
});

async function openReview(as, options) {
  const phone = await launch(as, options);
  await openAlbum(album);
  await tap(`Review of ${album.title} by ${author.handle}`);
  await expectToSee(album.title);
  return phone;
}

describe('likes', () => {
  it('are live', async () => {
    const review = await createReview(author, album);
    await openReview(reader);

    await tap('Like');
    await setLiked(await createMember(), review, true);

    await expectToSee('2 likes');
  });

  it('are not offered on one’s own review', async () => {
    await createReview(author, album);

    await openReview(author);

    await expectNotToSee('Like');
  });
});

describe('Translate', () => {
  it('shows the device’s language, and goes back to the original', async () => {
    await createReview(author, album, { body: 'Lindo', language: 'pt' });
    await openReview(reader, { language: 'de' });

    await tap('Translate');
    await expectToSee('[pt → de] Lindo');
    await tap('Show original');

    await expectToSee('Lindo');
  });

  it('is hidden when the languages match', async () => {
    await createReview(author, album, { language: 'pt-BR' });

    await openReview(reader, { language: 'pt' });

    await expectNotToSee('Translate');
  });

  it('says "Translation unavailable" when it fails', async () => {
    await createReview(author, album, { language: 'la' });
    await openReview(reader);

    await tap('Translate');

    await expectToSee('Translation unavailable');
  });

  it('gives way to a banner offline', async () => {
    await createReview(author, album, { language: 'pt' });
    const phone = await openReview(reader);

    phone.loseSignal();

    await expectToSee(/Translation needs a connection/);
  });
});

it('starts an album’s reviews with the default filter from Settings', async () => {
  await setFollowing(reader, author.uid, true);
  const friends = await createReview(author, album);
  const strangers = await createReview(await createMember(), album);
  await launch(reader);

  await tap('Profile', 'Settings');
  await flip('Friends only');
  await openAlbum(album);

  await expectToSee(friends.body);
  await expectNotToSee(strangers.body);
});

it('takes a reported review to a moderator, who hides it', async () => {
  const review = await createReview(author, album);
  await openReview(reader);
  await tap('Report');
  await type('What is wrong with it?', 'An advert');
  await tap('Send report');
  await expectToSee(/^Reported/);

  await launch(await createModerator());
  await tap('Profile', 'Settings', 'Moderation');
  await expectToSee(review.body);
  await tap('Hide');

  await expectToSee('No open reports');
  await openAlbum(album);
  await expectToSee('No reviews yet');
});

it('does not offer Moderation to a plain member', async () => {
  await launch(reader);

  await tap('Profile', 'Settings');

  await expectToSee('Sign out');
  await expectNotToSee('Moderation');
});
