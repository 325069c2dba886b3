import {
  getAlbumReviews,
  getListeningYears,
  getLogs,
  getReviewsBy,
  getSimilarTasteReviews,
  rateAlbum,
} from '@cratefold/api';
import orderBy from 'lodash/orderBy';
import times from 'lodash/times';

import { createAlbums, createReview } from '../support/builders';
import { createMember } from '../support/clients';
import { switchTriggers } from '../support/server';
import { seedReviews } from './reviews';

let member;
beforeAll(async () => {
  await switchTriggers('disable');
  member = await createMember();
});

describe('an album’s reviews', () => {
  const reviews = times(90, (index) => ({
    userId: `user${index}`,
    albumId: 'blue',
    minute: index,
    rating: index % 2 ? 5 : 3,
    language: index % 3 ? 'en' : 'pt',
    likeCount: index % 7,
    hidden: index % 11 === 0,
  }));
  const friendIds = reviews.slice(0, 50).map((review) => review.userId);
  const everyFilter = [null, 5].flatMap((rating) =>
    [null, 'pt'].flatMap((language) =>
      [false, true].flatMap((friendsOnly) =>
        ['newest', 'mostLiked'].map((sort) => ({ rating, language, friendsOnly, sort })),
      ),
    ),
  );

  beforeAll(() => seedReviews(reviews));

  it.each(everyFilter)('are filtered over all their pages by %j', async (filter) => {
    const found = [];
    let page = { next: null };
    do {
      page = await getAlbumReviews(member, { albumId: 'blue', filter, friendIds }, page.next);
      found.push(...page.items);
    } while (page.next);

    const expected = orderBy(
      reviews,
      filter.sort === 'newest' ? ['minute'] : ['likeCount', 'minute'],
      ['desc', 'desc'],
    )
      .filter((review) => !review.hidden)
      .filter((review) => !filter.rating || review.rating === filter.rating)
      .filter((review) => !filter.language || review.language === filter.language)
      .filter((review) => !filter.friendsOnly || friendIds.includes(review.userId));
    expect(found.map((review) => review.userId)).toEqual(expected.map((review) => review.userId));
  });
});

it('lists a hidden review on its profile for the author alone', async () => {
  const author = await createMember();
  await seedReviews([{ userId: author.uid, albumId: 'red', hidden: true }]);

  expect((await getReviewsBy(author, author.uid)).items).toHaveLength(1);
  expect((await getReviewsBy(member, author.uid)).items).toHaveLength(0);
});

it('shows reviews by those who rated the same album highly, and not by those who disliked it', async () => {
  const [loved, another] = await createAlbums(['Loved', 'Another']);
  const [me, alike, unlike] = await Promise.all(times(3, () => createMember()));
  await Promise.all([
    createReview(me, loved, { rating: 5 }),
    rateAlbum(alike, loved.id, 4),
    rateAlbum(unlike, loved.id, 2),
  ]);
  await Promise.all([createReview(alike, another), createReview(unlike, another)]);

  expect(await getSimilarTasteReviews(me)).toMatchObject([{ userId: alike.uid }]);
});

describe('the record of albums heard', () => {
  const heard = async (filter) =>
    (await getLogs(member, member.uid, { rating: null, year: null, ...filter })).items.map(
      (log) => log.listenedOn,
    );

  beforeAll(async () => {
    const albums = await createAlbums(['One', 'Two', 'Three']);
    await createReview(member, albums[0], { rating: 5, listenedOn: '2019-12-31' });
    await createReview(member, albums[1], { rating: 5, listenedOn: '2021-01-01' });
    await createReview(member, albums[2], { rating: 2, listenedOn: '2021-12-31' });
  });

  it('filters by rating', async () => {
    expect(await heard({ rating: 5 })).toEqual(['2021-01-01', '2019-12-31']);
  });

  it('filters by year listened', async () => {
    expect(await heard({ year: 2021 })).toEqual(['2021-12-31', '2021-01-01']);
  });

  it('filters by both', async () => {
    expect(await heard({ rating: 5, year: 2021 })).toEqual(['2021-01-01']);
  });

  it('spans the years from the first listen to the last', async () => {
    expect(await getListeningYears(member, member.uid)).toEqual([2021, 2020, 2019]);
  });
});
