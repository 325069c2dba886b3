import { watchFeed } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import orderBy from 'lodash/orderBy';
import times from 'lodash/times';

import { createMember, unique } from '../support/clients';
import { eventually } from '../support/eventually';
import { db, switchTriggers } from '../support/server';
import { seedReviews } from './reviews';

let reader, feed, stop;

beforeAll(async () => {
  await switchTriggers('disable');
  reader = await createMember();
});
afterEach(() => stop());

async function open(followeeIds) {
  feed = undefined;
  stop = watchFeed(reader, followeeIds, {
    next: (latest) => (feed = latest),
    error: (error) => (feed = error),
  });
  await eventually(() => expect(feed.reviews).toBeDefined());
}

async function readToTheEnd() {
  while (feed.loadMore) await feed.loadMore();
}

const albumIds = (reviews = feed.reviews) => reviews.map((review) => review.albumId);
const reviewsBy = (userId, count, from = 0) =>
  times(count, (index) => ({ userId, albumId: `a${from + index}`, minute: from + index }));

it.each([31, 300])(
  'skips and repeats no review at %i follows, even among equal times',
  async (follows) => {
    const followees = times(follows, () => unique('friend'));
    const reviews = times(follows + 40, (index) => ({
      userId: followees[index % follows],
      albumId: `a${index}`,
      minute: (index * 7) % 9,
    }));
    await seedReviews(reviews);

    await open(followees);
    expect(feed.reviews).toHaveLength(20);
    await readToTheEnd();

    expect(albumIds()).toEqual(
      albumIds(orderBy(reviews, ['minute', 'userId', 'albumId']).reverse()),
    );
  },
);

it('leaves out hidden reviews and those of strangers', async () => {
  await seedReviews([
    { userId: 'followed', albumId: 'shown' },
    { userId: 'followed', albumId: 'hidden', hidden: true },
    { userId: 'stranger', albumId: 'unrelated' },
  ]);

  await open(['followed']);

  expect(albumIds()).toEqual(['shown']);
});

describe('with two pages open', () => {
  let author;
  beforeEach(async () => {
    author = unique('author');
    await seedReviews(reviewsBy(author, 30));
    await open([author]);
    await readToTheEnd();
  });

  it('keeps the review that a new one pushes off the first page', async () => {
    await seedReviews(reviewsBy(author, 1, 30));

    await eventually(() => expect(albumIds()).toEqual(albumIds(reviewsBy(author, 31)).reverse()));
  });

  it('drops a deleted review, and does not repeat the one that moves up', async () => {
    await db.doc(paths.review(author, 'a29')).delete();

    await eventually(() => expect(albumIds()).toEqual(albumIds(reviewsBy(author, 29)).reverse()));
  });

  it('leaves no gap when more than a page arrives at once', async () => {
    await seedReviews(reviewsBy(author, 25, 30));
    await eventually(() => expect(albumIds()[0]).toBe('a54'));

    await readToTheEnd();

    expect(albumIds()).toEqual(albumIds(reviewsBy(author, 55)).reverse());
  });
});
