import { paths, type ReviewId } from '@cratefold/contracts';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

export async function countIn(transaction: Transaction, query: Query): Promise<number> {
  const reply = await transaction.get(query.count());
  return reply.data().count;
}

/** Stores how many documents match. A document that has been deleted stays deleted. */
function recount(path: string, field: string, query: Query): Promise<void> {
  const db = query.firestore;
  return db.runTransaction(async (transaction) => {
    const target = await transaction.get(db.doc(path));
    if (!target.exists) return;
    const count = await countIn(transaction, query);
    if (count !== target.get(field)) transaction.update(target.ref, { [field]: count });
  });
}

export function recountLogs(db: Firestore, uid: string): Promise<void> {
  return recount(paths.profile(uid), 'logCount', db.collection(paths.logs(uid)));
}

export function recountReviews(db: Firestore, uid: string): Promise<void> {
  const visible = db.collection(paths.reviews(uid)).where('hidden', '==', false);
  return recount(paths.profile(uid), 'reviewCount', visible);
}

export function recountFollowing(db: Firestore, uid: string): Promise<void> {
  return recount(paths.profile(uid), 'followingCount', db.collection(paths.following(uid)));
}

export function recountFollowers(db: Firestore, uid: string): Promise<void> {
  const follows = db.collectionGroup('following').where('followeeId', '==', uid);
  return recount(paths.profile(uid), 'followerCount', follows);
}

export function recountFollowedArtists(db: Firestore, uid: string): Promise<void> {
  const follows = db.collection(paths.followedArtists(uid));
  return recount(paths.profile(uid), 'followedArtistCount', follows);
}

export function recountArtistFollowers(db: Firestore, artistId: string): Promise<void> {
  const follows = db.collectionGroup('followedArtists').where('artistId', '==', artistId);
  return recount(paths.artist(artistId), 'followerCount', follows);
}

export function likesOf(db: Firestore, { authorId, albumId }: ReviewId): Query {
  return db
    .collectionGroup('likes')
    .where('authorId', '==', authorId)
    .where('albumId', '==', albumId);
}

export function recountLikes(db: Firestore, review: ReviewId): Promise<void> {
  return recount(paths.review(review.authorId, review.albumId), 'likeCount', likesOf(db, review));
}
