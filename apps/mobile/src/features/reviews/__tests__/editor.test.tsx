import { paths } from '@cratefold/contracts';
import { screen } from '@testing-library/react-native';
import { createAlbum, createReview } from '@test/builders';
import { createMember } from '@test/clients';
import { expectToSee, flip, launch, openAlbum, tap, type } from '@test/phone';
import { read, settlesTo } from '@test/server';

let member, album, phone;
beforeEach(async () => {
  [member, album] = await Promise.all([createMember(), createAlbum()]);
  phone = await launch(member);
  await openAlbum(album);
});

async function write(text) {
  await tap('Write review');
  await type('Review', text);
}

it('saves the day listened, the spoiler-free flag and a corrected language', async () => {
  await write(' Lindo. ');

  await flip('Spoiler-free');
  await tap('Language', 'Português', 'Listened on');
  await type('Date', '2020-02-29');
  await tap('Save');

  await settlesTo(paths.review(member.uid, album.id), {
    body: 'Lindo.',
    spoilerFree: true,
    language: 'pt',
  });
  expect(await read(paths.log(member.uid, album.id))).toMatchObject({ listenedOn: '2020-02-29' });
});

it('asks before leaving with unsaved text', async () => {
  await write('Half a thought');

  await tap('Back', 'Keep editing');

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Half a thought');
});

it('keeps the text when the save fails', async () => {
  await write('Worth keeping');
  phone.connection.cut();

  await tap('Save');

  await expectToSee(/Can’t reach Cratefold/);
  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Worth keeping');
});

it('refuses more than 5,000 characters', async () => {
  await write('x'.repeat(5001));

  await tap('Save');

  await expectToSee('At most 5,000 characters');
});

it('deletes a review and keeps its rating', async () => {
  const review = await createReview(member, album);

  await tap('Write review', 'Delete review', 'Delete');

  await expectToSee('Rated 4');
  expect(await read(review.path)).toBeUndefined();
});
