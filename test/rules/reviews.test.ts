import { LIMITS, RATINGS } from '@cratefold/contracts';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, getDocs, query, serverTimestamp, where } from 'firebase/firestore';

import { characters, LIKE, LOG, REVIEW } from './documents';
import { moderator, owner, seed, stranger } from './world';

const FAR_AHEAD = new Date('2999-01-01');

describe('a log', () => {
  it('takes every half star, and no rating at all', async () => {
    await seed({ [LOG.path]: LOG.data });
    for (const rating of [...RATINGS, null]) {
      await assertSucceeds(owner.update(LOG.path, { rating }));
    }
  });

  it.each([0, 4.25, 5.5, '4'])('refuses the rating %p', async (rating) => {
    await assertFails(owner.set(LOG.path, { ...LOG.data, rating }));
  });

  it.each(['2999-01-01', '2021-02-30', '2021/02/01', '2021-02-01 and more'])(
    'refuses the day %s',
    async (listenedOn) => {
      await assertFails(owner.set(LOG.path, { ...LOG.data, listenedOn }));
    },
  );

  it('is of an album that exists', async () => {
    await seed({ 'albums/blue': null });
    await assertFails(owner.set(LOG.path, LOG.data));
  });

  it('cannot renew its creation time to stay in Trending', async () => {
    await seed({ [LOG.path]: LOG.data });
    await assertFails(owner.update(LOG.path, { createdAt: serverTimestamp() }));
  });
});

describe('a new review', () => {
  it('needs a log', async () => {
    await assertFails(owner.set(REVIEW.path, REVIEW.data));
  });

  it('is written with its log, up to the length limit', async () => {
    await assertSucceeds(
      owner.write({
        [LOG.path]: LOG.data,
        [REVIEW.path]: { ...REVIEW.data, body: characters(LIMITS.reviewBody) },
      }),
    );
  });

  it.each([
    ['a long body', { body: characters(LIMITS.reviewBody + 1) }],
    ['a blank body', { body: ' ' }],
    ['likes', { likeCount: 9 }],
    ['being hidden', { hidden: true }],
    ['a rating unlike its log’s', { rating: 1 }],
    ['a time that would pin it to the top of feeds', { createdAt: FAR_AHEAD }],
    ['another author', { userId: 'stranger' }],
  ])('refuses %s', async (_, fields) => {
    await assertFails(
      owner.write({ [LOG.path]: LOG.data, [REVIEW.path]: { ...REVIEW.data, ...fields } }),
    );
  });
});

describe('a posted review', () => {
  const edit = (person, fields) =>
    person.update(REVIEW.path, { updatedAt: serverTimestamp(), ...fields });

  beforeEach(() => seed({ [LOG.path]: LOG.data, [REVIEW.path]: REVIEW.data }));

  it('is edited by its author alone', async () => {
    await assertSucceeds(edit(owner, { body: 'Better' }));
    await assertFails(edit(moderator, { body: 'Worse' }));
  });

  it.each([{ likeCount: 9 }, { createdAt: FAR_AHEAD }, { body: '' }])(
    'refuses the edit %j',
    async (fields) => {
      await assertFails(edit(owner, fields));
    },
  );

  it('is not hidden by a moderator’s own write', async () => {
    await assertFails(edit(moderator, { hidden: true }));
  });

  it('keeps its log from changing rating without it', async () => {
    await assertFails(owner.update(LOG.path, { rating: 1 }));
  });

  it('keeps its log from being deleted without it', async () => {
    await assertFails(owner.delete(LOG.path));
    await assertSucceeds(owner.write({ [LOG.path]: null, [REVIEW.path]: null }));
  });
});

describe('a hidden review', () => {
  beforeEach(() => seed({ [LOG.path]: LOG.data, [REVIEW.path]: { ...REVIEW.data, hidden: true } }));

  it('is read by its author and moderators alone', async () => {
    await assertSucceeds(owner.get(REVIEW.path));
    await assertSucceeds(moderator.get(REVIEW.path));
    await assertFails(stranger.get(REVIEW.path));
  });

  it('is left out of every query that is allowed', async () => {
    const reviews = collectionGroup(stranger.db(), 'reviews');
    await assertFails(getDocs(reviews));
    await assertSucceeds(getDocs(query(reviews, where('hidden', '==', false))));
  });

  it('is not brought back by its author', async () => {
    await assertFails(owner.update(REVIEW.path, { hidden: false, updatedAt: serverTimestamp() }));
  });
});

describe('a like', () => {
  it('is not of one’s own review', async () => {
    await seed({ [REVIEW.path]: REVIEW.data });
    await assertFails(
      owner.set('profiles/owner/likes/owner_blue', { ...LIKE.data, authorId: 'owner' }),
    );
  });

  it('cannot be given twice under another id', async () => {
    await assertFails(owner.set(`${LIKE.path}_again`, LIKE.data));
  });

  it('is of a review that exists', async () => {
    await seed({ 'profiles/stranger/reviews/blue': null });
    await assertFails(owner.set(LIKE.path, LIKE.data));
  });

  it('is not of a hidden review', async () => {
    await seed({ 'profiles/stranger/reviews/blue': { hidden: true } });
    await assertFails(owner.set(LIKE.path, LIKE.data));
  });

  it('is not of a review whose author is being deleted', async () => {
    await seed({ 'profiles/stranger': null });
    await assertFails(owner.set(LIKE.path, LIKE.data));
  });
});
