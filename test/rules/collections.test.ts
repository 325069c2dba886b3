import { LIMITS } from '@cratefold/contracts';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDocs,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import { characters, COLLECTION, ITEM } from './documents';
import { moderator, owner, seed, signedOut, stranger, withoutProfile } from './world';

const COLLECTIONS = 'profiles/owner/collections';
const ITEMS = `${COLLECTION.path}/items`;
const PUBLIC = { ...COLLECTION.data, isPublic: true };

function listen(target) {
  return new Promise((resolve, reject) => {
    const stop = onSnapshot(
      target,
      { includeMetadataChanges: true },
      ({ metadata }) => metadata.fromCache || resolve(stop()),
      reject,
    );
  });
}

describe.each([
  ['another member', stranger],
  ['a moderator', moderator],
])('with a private collection, %s', (_, other) => {
  beforeEach(() => seed({ [COLLECTION.path]: COLLECTION.data, [ITEM.path]: ITEM.data }));

  it('cannot get it', async () => {
    await assertFails(other.get(COLLECTION.path));
  });

  it('cannot get an item', async () => {
    await assertFails(other.get(ITEM.path));
  });

  it('cannot list it', async () => {
    await assertFails(other.list(COLLECTIONS));
  });

  it('cannot list its items', async () => {
    await assertFails(other.list(ITEMS));
  });

  it('cannot count it', async () => {
    await assertFails(getCountFromServer(collection(other.db(), COLLECTIONS)));
  });

  it('cannot count its items', async () => {
    await assertFails(getCountFromServer(collection(other.db(), ITEMS)));
  });

  it('cannot listen to it', async () => {
    await assertFails(listen(doc(other.db(), COLLECTION.path)));
  });

  it('cannot listen to its items', async () => {
    await assertFails(listen(collection(other.db(), ITEMS)));
  });

  it('cannot reach it by a collection-group query', async () => {
    await assertFails(
      getDocs(query(collectionGroup(other.db(), 'collections'), where('userId', '==', 'owner'))),
    );
  });

  it('cannot reach its items by a collection-group query', async () => {
    await assertFails(
      getDocs(query(collectionGroup(other.db(), 'items'), where('albumId', '==', 'blue'))),
    );
  });

  it('cannot tell it from one that does not exist', async () => {
    await assertFails(other.get(`${COLLECTIONS}/nothing`));
  });

  it('does not find it among the public ones', async () => {
    const found = await getDocs(
      query(collection(other.db(), COLLECTIONS), where('isPublic', '==', true)),
    );
    expect(found.size).toBe(0);
  });
});

describe('a public collection', () => {
  beforeEach(() => seed({ [COLLECTION.path]: PUBLIC, [ITEM.path]: ITEM.data }));

  it('is read by any member, with its items', async () => {
    await assertSucceeds(stranger.get(COLLECTION.path));
    await assertSucceeds(stranger.list(ITEMS));
  });

  it('is not read by those who are not members', async () => {
    await assertFails(withoutProfile.get(COLLECTION.path));
    await assertFails(signedOut.list(ITEMS));
  });

  it('is not written by anyone else', async () => {
    await assertFails(stranger.set(COLLECTION.path, PUBLIC));
    await assertFails(stranger.set(ITEM.path, ITEM.data));
    await assertFails(moderator.delete(ITEM.path));
  });

  it('closes the moment it is made private', async () => {
    await owner.set(COLLECTION.path, COLLECTION.data);
    await assertFails(stranger.list(ITEMS));
  });

  it('closes the moment it is deleted, before its items have gone', async () => {
    await owner.delete(COLLECTION.path);
    await assertFails(stranger.list(ITEMS));
  });

  it('closes the moment its owner’s profile is gone', async () => {
    await seed({ 'profiles/owner': null });
    await assertFails(stranger.get(COLLECTION.path));
    await assertFails(stranger.list(ITEMS));
  });
});

describe('a collection', () => {
  it('takes a name, a description and a size up to their limits', async () => {
    const fullest = {
      name: characters(LIMITS.collectionName),
      description: characters(LIMITS.collectionDescription),
      size: LIMITS.collectionAlbums,
    };
    await assertSucceeds(owner.set(COLLECTION.path, { ...COLLECTION.data, ...fullest }));
  });

  it.each([
    ['a blank name', { name: '  ' }],
    ['a long name', { name: characters(LIMITS.collectionName + 1) }],
    ['a long description', { description: characters(LIMITS.collectionDescription + 1) }],
    ['too many albums', { size: LIMITS.collectionAlbums + 1 }],
    ['a negative size', { size: -1 }],
    ['a fractional size', { size: 1.5 }],
  ])('refuses %s', async (_, fields) => {
    await assertFails(owner.set(COLLECTION.path, { ...COLLECTION.data, ...fields }));
  });

  it.each(['name', 'description', 'isPublic', 'isRanked'])(
    'refuses text as the edit time of %s',
    async (field) => {
      await assertFails(
        owner.set(COLLECTION.path, { ...COLLECTION.data, editedAt: { [field]: 'now' } }),
      );
    },
  );
});

describe('an item', () => {
  const writeItem = (fields) => owner.set(ITEM.path, { ...ITEM.data, ...fields });

  beforeEach(() => seed(ITEM.needs));

  it('cannot be written under a collection that does not exist', async () => {
    await owner.delete(COLLECTION.path);
    await assertFails(owner.set(ITEM.path, ITEM.data));
  });

  it('takes a note up to the limit', async () => {
    await assertSucceeds(writeItem({ note: characters(LIMITS.albumNote) }));
    await assertFails(writeItem({ note: characters(LIMITS.albumNote + 1) }));
  });

  it('cannot hold an album other than its id, which would let one in twice', async () => {
    await assertFails(writeItem({ albumId: 'another' }));
  });

  it.each(['note', 'position', 'wanted'])('refuses text as the edit time of %s', async (field) => {
    await assertFails(writeItem({ editedAt: { [field]: 'now' } }));
  });

  it('can be written with all the others of a full collection, within the limit on look-ups', async () => {
    const items = Array.from({ length: LIMITS.collectionAlbums }, (_, index) => [
      `${ITEMS}/a${index}`,
      { ...ITEM.data, albumId: `a${index}` },
    ]);
    await assertSucceeds(
      owner.write({ [COLLECTION.path]: COLLECTION.data, ...Object.fromEntries(items) }),
    );
  });
});
