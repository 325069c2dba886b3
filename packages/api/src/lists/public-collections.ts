import { LIMITS, paths, type Collection, type Entry } from '@cratefold/contracts';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import type { Client } from '../client';
import { watchAll, watchIfAllowed, type Observer, type Unsubscribe } from '../shared/watch';

// These are all live and never cached, so a collection that is made private leaves the screen.

export interface CollectionAddress {
  ownerId: string;
  collectionId: string;
}

export function watchPublicCollections(
  { db }: Client,
  ownerId: string,
  count: number,
  observer: Observer<Collection[]>,
): Unsubscribe {
  const shared = query(collection(db, paths.collections(ownerId)), where('isPublic', '==', true));
  return watchAll(query(shared, orderBy('updatedAt', 'desc'), limit(count)), observer);
}

/** Null for a private collection and for a deleted one alike. */
export function watchCollection(
  client: Client,
  { ownerId, collectionId }: CollectionAddress,
  observer: Observer<Collection | null>,
): Unsubscribe {
  return watchIfAllowed(client, paths.collection(ownerId, collectionId), observer);
}

export function watchCollectionItems(
  { db }: Client,
  { ownerId, collectionId }: CollectionAddress,
  observer: Observer<Entry[]>,
): Unsubscribe {
  const items = collection(db, paths.collectionItems(ownerId, collectionId));
  return watchAll(query(items, orderBy('position'), limit(LIMITS.collectionAlbums)), observer);
}
