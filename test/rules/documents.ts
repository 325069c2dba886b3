import { ALL_REVIEWS, NEW_COLLECTION } from '@cratefold/contracts';
import { serverTimestamp } from 'firebase/firestore';

// A well-formed document for each path that a member writes.

const now = serverTimestamp();
const head = { revision: 1, size: 0, firstIds: [], updatedAt: now };
const entry = { albumId: 'blue', position: 1, revision: 1, addedAt: 1, editedAt: {} };

export const PROFILE = {
  handle: 'someone',
  displayName: 'Someone',
  bio: '',
  avatarKey: null,
  bannerKey: null,
  favouriteAlbumIds: [],
  language: 'en',
  role: 'user',
  followerCount: 0,
  sessionsValidFrom: 1000,
};

export const PREFERENCES = {
  path: 'profiles/owner/settings/preferences',
  data: { currency: 'EUR', reviewFilter: ALL_REVIEWS },
};

export const LOG = {
  path: 'profiles/owner/logs/blue',
  data: { userId: 'owner', albumId: 'blue', rating: 4, listenedOn: '2020-02-29', createdAt: now },
};

export const REVIEW = {
  path: 'profiles/owner/reviews/blue',
  needs: { [LOG.path]: LOG.data },
  data: {
    userId: 'owner',
    albumId: 'blue',
    rating: 4,
    body: 'Good',
    language: 'en',
    spoilerFree: false,
    likeCount: 0,
    hidden: false,
    createdAt: now,
    updatedAt: now,
  },
};

export const LIKE = {
  path: 'profiles/owner/likes/stranger_blue',
  data: { userId: 'owner', authorId: 'stranger', albumId: 'blue', createdAt: now },
};

export const COLLECTION = {
  path: 'profiles/owner/collections/crate',
  data: { ...NEW_COLLECTION, ...head, userId: 'owner', name: 'Crate', addedAt: 1, editedAt: {} },
};

export const ITEM = {
  path: `${COLLECTION.path}/items/blue`,
  needs: { [COLLECTION.path]: COLLECTION.data },
  data: entry,
};

export const QUEUE_HEAD = { path: 'profiles/owner/lists/queue', data: head };

export const QUEUED = { path: 'profiles/owner/queue/blue', data: entry };

export const OWNED = {
  path: 'profiles/owner/shelf/copy',
  data: {
    ...entry,
    format: 'vinyl',
    condition: 'NM',
    pressingNotes: '',
    purchasePrice: '14.99',
    currency: 'EUR',
  },
};

const RECEIPT = { path: 'profiles/owner/receipts/phone', data: { at: 1 } };

export const SALE = {
  path: 'profiles/owner/saleReports/blue_1',
  data: {
    reporterId: 'owner',
    albumId: 'blue',
    condition: 'NM',
    price: '30.00',
    currency: 'EUR',
    soldOn: '2020-01-01',
  },
};

export const FOLLOW = {
  path: 'profiles/owner/following/stranger',
  data: { followerId: 'owner', followeeId: 'stranger', createdAt: now },
};

export const ARTIST_FOLLOW = {
  path: 'profiles/owner/followedArtists/joni',
  data: { userId: 'owner', artistId: 'joni', createdAt: now },
};

export const SHARED_WITH_MEMBERS = [LOG, REVIEW, FOLLOW, ARTIST_FOLLOW];
export const PRIVATE = [
  PREFERENCES,
  LIKE,
  COLLECTION,
  ITEM,
  QUEUE_HEAD,
  QUEUED,
  OWNED,
  RECEIPT,
  SALE,
];

export function characters(count: number) {
  return 'x'.repeat(count);
}
