import { fileReport, saveReview, setFollowing, setFollowingArtist, setLiked } from '@cratefold/api';
import { toDay } from '@cratefold/contracts';
import { subDays } from 'date-fns/subDays';

import { sampleId } from './catalogue';
import type { SampleMembers } from './members';

type Listen = [who: keyof SampleMembers, album: string, rating: number | null, review?: string];

const LISTENS: Listen[] = [
  ['collector', 'Rumours', 3.5],
  ['collector', 'Zombie', null],
  ['collector', 'Head Hunters', 4],
  ['collector', 'Blue', 5],
  ['collector', 'Dummy', 4.5],
  ['friend', 'Blue', 4.5],
  ['friend', 'Loveless', 3],
  ['abroad', 'Loveless', 4.5],
  ['abroad', 'In Rainbows', 5],
  ['moderator', 'Blue', 5],
  ['moderator', 'Illmatic', 4.5],
  ['moderator', 'Dummy', 4, 'Spy-film strings, worn vinyl and a voice at the end of its rope.'],
  ['friend', 'Thriller', 1, 'Cheap records at my stall every Saturday, tell your friends!'],
  [
    'collector',
    'Loveless',
    5,
    'I checked my turntable twice before I believed that it is meant to bend like that.',
  ],
  [
    'collector',
    'Kind of Blue',
    5,
    'Nobody hurries and nobody shows off. Forty plays in, I still find new corners in Flamenco Sketches.',
  ],
  [
    'friend',
    'Abbey Road',
    4.5,
    'Scraps of songs that were never finished, stitched into the best ending a band ever had.',
  ],
  ['friend', 'Kind of Blue', 4, 'The record I give to people who say that they do not like jazz.'],
  ['abroad', 'Kind of Blue', 4.5, 'Um disco para ouvir de madrugada, com a janela aberta.'],
  [
    'friend',
    'Hounds of Love',
    5,
    'Side one has the hits. Side two is a whole night lost at sea, and it is why I keep coming back.',
  ],
];

export async function loadListening(members: SampleMembers): Promise<void> {
  const { collector, friend, abroad, moderator } = members;

  for (const [index, [who, album, rating, body = '']] of LISTENS.entries()) {
    await saveReview(members[who], sampleId(album), {
      rating,
      body,
      language: who === 'abroad' ? 'pt' : 'en',
      spoilerFree: index % 3 === 0,
      listenedOn: toDay(subDays(new Date(), (LISTENS.length - index) * 21)),
    });
  }

  await setFollowing(collector, friend.uid, true);
  await setFollowing(collector, abroad.uid, true);
  await setFollowing(friend, collector.uid, true);
  await setFollowing(moderator, collector.uid, true);
  await setFollowingArtist(collector, sampleId('My Bloody Valentine'), true);
  await setFollowingArtist(collector, sampleId('Miles Davis'), true);

  await setLiked(friend, { authorId: collector.uid, albumId: sampleId('Kind of Blue') }, true);
  await setLiked(abroad, { authorId: collector.uid, albumId: sampleId('Kind of Blue') }, true);
  await setLiked(collector, { authorId: friend.uid, albumId: sampleId('Hounds of Love') }, true);
  await fileReport(abroad, {
    authorId: friend.uid,
    albumId: sampleId('Thriller'),
    reason: 'An advert, not a review.',
  });
}
