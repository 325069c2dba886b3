import { LIMITS, toDay } from '@cratefold/contracts';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDays } from 'date-fns';
import { collectionGroup, getDocs } from 'firebase/firestore';

import { characters, OWNED, QUEUE_HEAD, QUEUED, SALE } from './documents';
import { moderator, owner, seed } from './world';

describe('the queue', () => {
  it('cannot hold an album twice under another id', async () => {
    await assertFails(owner.set('profiles/owner/queue/again', QUEUED.data));
  });

  it('has a size limit', async () => {
    await assertSucceeds(
      owner.set(QUEUE_HEAD.path, { ...QUEUE_HEAD.data, size: LIMITS.queueAlbums }),
    );
    await assertFails(
      owner.set(QUEUE_HEAD.path, { ...QUEUE_HEAD.data, size: LIMITS.queueAlbums + 1 }),
    );
  });

  it('has no sibling but the shelf', async () => {
    await assertFails(owner.set('profiles/owner/lists/wishes', QUEUE_HEAD.data));
  });
});

describe('the shelf', () => {
  it('has a size limit', async () => {
    await assertSucceeds(
      owner.set('profiles/owner/lists/shelf', { ...QUEUE_HEAD.data, size: LIMITS.shelfItems }),
    );
    await assertFails(
      owner.set('profiles/owner/lists/shelf', { ...QUEUE_HEAD.data, size: LIMITS.shelfItems + 1 }),
    );
  });

  it('takes a copy with the longest notes and no price', async () => {
    await assertSucceeds(
      owner.set(OWNED.path, {
        ...OWNED.data,
        purchasePrice: null,
        pressingNotes: characters(LIMITS.pressingNotes),
      }),
    );
  });

  it.each([
    ['an unknown format', { format: 'minidisc' }],
    ['an unknown condition', { condition: 'Fair' }],
    ['long notes', { pressingNotes: characters(LIMITS.pressingNotes + 1) }],
    ['a price that is a float', { purchasePrice: 14.99 }],
    ['a negative price', { purchasePrice: '-1' }],
    ['a path as its album', { albumId: 'a/b' }],
  ])('refuses %s', async (_, fields) => {
    await assertFails(owner.set(OWNED.path, { ...OWNED.data, ...fields }));
  });

  it.each(['format', 'condition', 'pressingNotes', 'purchasePrice', 'currency'])(
    'refuses text as the edit time of %s',
    async (field) => {
      await assertFails(owner.set(OWNED.path, { ...OWNED.data, editedAt: { [field]: 'now' } }));
    },
  );
});

describe('a sale report', () => {
  const file = (fields, number = 1) =>
    owner.set(`profiles/owner/saleReports/blue_${number}`, { ...SALE.data, ...fields });

  it.each(['0.01', String(LIMITS.price)])('takes the price %s', async (price) => {
    await assertSucceeds(file({ price }));
  });

  it.each(['0', '0.00', '-5', `${LIMITS.price}.01`, '1e3'])(
    'refuses the price %s',
    async (price) => {
      await assertFails(file({ price }));
    },
  );

  it('is one of at most five for an album', async () => {
    await assertSucceeds(file({}, LIMITS.saleReportsPerAlbum));
    await assertFails(file({}, LIMITS.saleReportsPerAlbum + 1));
  });

  it('is not dated in the future', async () => {
    await assertFails(file({ soldOn: toDay(addDays(new Date(), 3)) }));
    await assertSucceeds(file({ soldOn: toDay(new Date()) }));
  });

  it('is of an album that exists', async () => {
    await seed({ 'albums/blue': null });
    await assertFails(file({}));
  });

  it('cannot be found by a query across members', async () => {
    await assertFails(getDocs(collectionGroup(moderator.db(), 'saleReports')));
  });
});
