import {
  EXPORT_VERSION,
  paths,
  type AccountExport,
  type ExportedRecord,
} from '@cratefold/contracts';
import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { getByPath } from '../shared/documents';
import { findUser } from '../shared/members';
import { exportPhotos } from './export-photos';
import { toRecord, withNames } from './records';

/** All that a member gave Cratefold, and nothing private of anyone else's. */
export async function exportAccount(services: Services, uid: string): Promise<AccountExport> {
  const { db, auth } = services;
  const own = (name: string): Query => db.doc(paths.profile(uid)).collection(name);

  return {
    format: 'cratefold-export',
    version: EXPORT_VERSION,
    exportedAt: new Date().toISOString(),
    email: (await findUser(auth, { uid }))?.email ?? null,
    profile: await exportProfile(db, uid),
    settings: await read(own('settings')),
    logs: await read(own('logs')),
    reviews: await read(own('reviews')),
    likes: await read(own('likes')),
    collections: await exportCollections(db, uid),
    queue: await read(own('queue').orderBy('position')),
    shelf: await read(own('shelf')),
    saleReports: await read(own('saleReports')),
    following: await read(own('following')),
    followedArtists: await read(own('followedArtists')),
    reports: await read(db.collection(paths.reports).where('reporterId', '==', uid)),
    addedAlbums: await exportAddedAlbums(db, uid),
    photos: await exportPhotos(services, uid),
  };
}

async function read(query: Query): Promise<ExportedRecord[]> {
  const { docs } = await query.get();
  return withNames(query.firestore, docs.map(toRecord));
}

async function exportProfile(db: Firestore, uid: string): Promise<ExportedRecord> {
  const profile = await db.doc(paths.profile(uid)).get();
  const favouriteIds: string[] = profile.get('favouriteAlbumIds') ?? [];
  const favourites = await withNames(
    db,
    favouriteIds.map((albumId) => ({ albumId })),
  );
  return { ...toRecord(profile), favourites };
}

async function exportCollections(db: Firestore, uid: string): Promise<ExportedRecord[]> {
  const { docs } = await db.collection(paths.collections(uid)).get();
  return Promise.all(
    docs.map(async (collection) => ({
      ...toRecord(collection),
      items: await read(
        db.collection(paths.collectionItems(uid, collection.id)).orderBy('position'),
      ),
    })),
  );
}

async function exportAddedAlbums(db: Firestore, uid: string): Promise<ExportedRecord[]> {
  const { docs } = await db.collection(paths.albums).where('addedBy', '==', uid).get();
  const tracklists = await getByPath(
    db,
    docs.map(({ id }) => paths.tracklist(id)),
  );
  return docs.map((album) => ({
    ...toRecord(album),
    tracks: tracklists.get(paths.tracklist(album.id))?.get('tracks') ?? [],
  }));
}
