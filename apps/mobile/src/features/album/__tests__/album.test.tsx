import { paths } from '@cratefold/contracts';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import times from 'lodash/times';
import { aRelease, createAlbum, createReview, importAll } from '@test/builders';
import { createMember } from '@test/clients';
import { expectNotToSee, expectToSee, launch, openAlbum, tap } from '@test/phone';
import { read } from '@test/server';

let member;
beforeEach(async () => {
  member = await createMember();
  await launch(member);
});

it('shows the release date as precisely as it is known, with the label and genres', async () => {
  await openAlbum(
    await createAlbum({
      date: '1971-06',
      'label-info': [{ label: { name: 'Reprise' } }],
      genres: [{ name: 'folk' }],
    }),
  );

  await expectToSee(/^Jun 1971 · Reprise\sfolk$/);
});

it('leads through a long tracklist to a track', async () => {
  await openAlbum(await createAlbum({ tracks: times(16, (index) => `Song ${index + 1}`) }));

  await tap('All 16 tracks', 'Track 3');

  await expectToSee('Track 3 of 16 · 3:45');
  await expectToSee('This track has no preview.');
});

it('plays a preview and stops it at 30 seconds', async () => {
  const player = Object.assign(new EventEmitter(), {
    play: jest.fn(),
    pause: jest.fn(),
    seekBy: jest.fn(),
  });
  useVideoPlayer.mockReturnValue(player);
  const release = aRelease({ id: 'heard' });
  await importAll([release], { bySourceId: new Map([['heard-1', 'https://example.com/1.mp3']]) });
  await openAlbum(release);

  await tap('Track 1', 'Play preview');
  expect([player.play.mock.calls.length, player.pause.mock.calls.length]).toEqual([1, 0]);
  act(() => player.emit('timeUpdate', { currentTime: 30 }));

  expect(player.pause).toHaveBeenCalled();
});

it('shows a log without a rating in the profile’s record of albums heard', async () => {
  const album = await createAlbum();
  await tap('Profile', 'Heard');
  await expectToSee('Nothing logged yet');

  await openAlbum(album);
  await tap('Log or rate', 'Log without a rating', 'Profile');

  await expectToSee(album.title);
});

it('deletes the review with the log, after asking', async () => {
  const album = await createAlbum();
  const review = await createReview(member, album);
  await openAlbum(album);
  await expectToSee(review.body);

  await tap('Rated 4', 'Delete log', 'Delete log and review');

  await expectNotToSee(review.body);
  expect(await read(paths.log(member.uid, album.id))).toBeUndefined();
});
