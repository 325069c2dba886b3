import { ALL_REVIEWS, LIMITS } from '@cratefold/contracts';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { ARTIST_FOLLOW, characters, FOLLOW, PREFERENCES, PROFILE } from './documents';
import { endedSession, moderator, owner, seed, signedOut, stranger, withoutProfile } from './world';

const PATH = 'profiles/owner';

describe('a profile', () => {
  it('is read by members alone', async () => {
    await assertSucceeds(stranger.get(PATH));
    for (const other of [withoutProfile, signedOut, endedSession]) {
      await assertFails(other.get(PATH));
    }
  });

  it('can be found missing by its own user, and by no other non-member', async () => {
    await assertSucceeds(withoutProfile.get('profiles/newcomer'));
    await assertFails(withoutProfile.get('profiles/nobody'));
  });

  it('is not created by a client', async () => {
    await assertFails(withoutProfile.set('profiles/newcomer', PROFILE));
  });

  it('is not deleted by a client', async () => {
    await assertFails(owner.delete(PATH));
  });

  it('is edited by nobody but its owner', async () => {
    for (const other of [stranger, moderator, withoutProfile, signedOut, endedSession]) {
      await assertFails(other.update(PATH, { bio: 'Hello' }));
    }
  });

  it('takes a name, a bio and favourites up to their limits', async () => {
    const favouriteAlbumIds = [...'abcd'].slice(0, LIMITS.favouriteAlbums);
    await assertSucceeds(
      owner.update(PATH, {
        displayName: characters(LIMITS.displayName),
        bio: characters(LIMITS.bio),
        favouriteAlbumIds,
        language: 'pt-BR',
      }),
    );
  });

  it.each([
    ['its own role', { role: 'moderator' }],
    ['its own handle', { handle: 'another' }],
    ['a count', { followerCount: 1000 }],
    ['the time its sessions are valid from', { sessionsValidFrom: 0 }],
    ['a paid feature', { isPro: true }],
    ['a blank name', { displayName: '  ' }],
    ['a long name', { displayName: characters(LIMITS.displayName + 1) }],
    ['a long bio', { bio: characters(LIMITS.bio + 1) }],
    ['a bio that is not text', { bio: ['x'] }],
    ['too many favourites', { favouriteAlbumIds: Array(LIMITS.favouriteAlbums + 1).fill('a') }],
    ['an unknown kind of language', { language: 'English' }],
  ])('refuses %s', async (_, fields) => {
    await assertFails(owner.update(PATH, fields));
  });

  it.each([0, 1, 2, 3])('refuses a path as favourite number %i', async (index) => {
    await assertFails(owner.update(PATH, { favouriteAlbumIds: [...'abcd'].with(index, 'a/b') }));
  });

  it.each(['avatarKey', 'bannerKey'])('takes only the owner’s photo as its %s', async (field) => {
    await seed({ 'media/mine': { ownerId: 'owner' }, 'media/theirs': { ownerId: 'stranger' } });
    await assertSucceeds(owner.update(PATH, { [field]: 'mine' }));
    await assertFails(owner.update(PATH, { [field]: 'theirs' }));
  });
});

describe('preferences', () => {
  it.each([
    { rating: 7 },
    { language: 'English' },
    { friendsOnly: 'yes' },
    { sort: 'oldest' },
    { colour: 'red' },
  ])('refuse a review filter with %j', async (fields) => {
    await assertFails(
      owner.set(PREFERENCES.path, {
        ...PREFERENCES.data,
        reviewFilter: { ...ALL_REVIEWS, ...fields },
      }),
    );
  });

  it('refuse a currency that is not a code', async () => {
    await assertFails(owner.set(PREFERENCES.path, { ...PREFERENCES.data, currency: 'euro' }));
  });
});

describe('a follow', () => {
  it('is not of oneself', async () => {
    await assertFails(
      owner.set('profiles/owner/following/owner', { ...FOLLOW.data, followeeId: 'owner' }),
    );
  });

  it('is of someone who exists', async () => {
    await seed({ 'profiles/stranger': null });
    await assertFails(owner.set(FOLLOW.path, FOLLOW.data));
  });

  it('is of an artist who exists', async () => {
    await seed({ 'artists/joni': null });
    await assertFails(owner.set(ARTIST_FOLLOW.path, ARTIST_FOLLOW.data));
  });

  it('cannot name someone else as the follower', async () => {
    await assertFails(owner.set(FOLLOW.path, { ...FOLLOW.data, followerId: 'moderator' }));
  });
});
