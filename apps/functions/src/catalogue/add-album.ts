import { randomUUID } from 'node:crypto';

import {
  barcodeDigits,
  nameKey,
  parseTracklist,
  paths,
  type Artist,
  type ManualAlbumInput,
  type ManualAlbumResult,
} from '@cratefold/contracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { albumEntry, artistEntry, namesakeKey, searchEntryPath } from '../search/entries';
import { spendAllowance } from '../shared/allowance';
import { withId } from '../shared/documents';
import { memberTransaction } from '../shared/members';
import { sha256 } from '../shared/sha256';
import { barcodeReference } from './look-up-barcode';
import { newAlbum } from './new-album';

/** Adds an album that a member typed in, with its artist, tracks and search entry, all at once. */
export async function addAlbum(
  db: Firestore,
  uid: string,
  input: ManualAlbumInput,
): Promise<ManualAlbumResult> {
  await spendAllowance(db, uid, 'albums');
  await requireOwnCover(db, uid, input.coverKey);
  const barcode = barcodeReference(db, input.barcode);
  const id = sha256(input.requestId ?? randomUUID()).slice(0, 20);
  // Queries stay outside the transaction, where their locks would make unrelated additions collide.
  const [namesakeId, artistId] = await Promise.all([
    input.allowNamesake ? null : findNamesake(db, input),
    artistIdFor(db, input.artist),
  ]);

  return memberTransaction(db, uid, async (transaction) => {
    const earlierTry = await transaction.get(db.doc(paths.album(id)));
    if (earlierTry.exists) return { outcome: 'added', albumId: id };

    const known = barcode && (await transaction.get(barcode));
    if (known?.exists) return { outcome: 'knownBarcode', albumId: known.get('albumId') };

    if (namesakeId) return { outcome: 'namesake', albumId: namesakeId };

    const artist = await getOrAddArtist(db, transaction, artistId, input.artist);
    const album = newAlbum({
      source: 'manual',
      sourceId: null,
      title: input.title,
      artistId: artist.id,
      artistIds: [artist.id],
      artistName: artist.name,
      type: input.type,
      releaseDate: input.year || null,
      barcode: barcodeDigits(input.barcode) || null,
      label: null,
      genres: [],
      coverUrl: null,
      coverKey: input.coverKey,
      addedBy: uid,
    });
    transaction.create(db.doc(paths.album(id)), album);
    transaction.create(db.doc(paths.tracklist(id)), { tracks: parseTracklist(input.tracklist) });
    transaction.create(db.doc(searchEntryPath('album', id)), albumEntry({ ...album, id }));
    transaction.set(db.doc(searchEntryPath('artist', artist.id)), artistEntry(artist));
    if (barcode) transaction.create(barcode, { albumId: id });
    return { outcome: 'added', albumId: id };
  });
}

async function requireOwnCover(db: Firestore, uid: string, coverKey: string | null): Promise<void> {
  if (!coverKey) return;
  const photo = await db.doc(paths.photo(coverKey)).get();
  if (photo.get('ownerId') !== uid) {
    throw new HttpsError('invalid-argument', 'The cover must be a photo that you uploaded');
  }
}

async function findNamesake(
  db: Firestore,
  { title, artist }: ManualAlbumInput,
): Promise<string | null> {
  const namesakes = db
    .collection(paths.searchIndex)
    .where('names', 'array-contains', namesakeKey(title, artist));
  const { docs } = await namesakes.limit(1).get();
  return docs[0]?.get('result.id') ?? null;
}

/** A new artist's id comes from the name, so two members adding one at once cannot make two. */
async function artistIdFor(db: Firestore, name: string): Promise<string> {
  const key = nameKey(name);
  const { docs } = await db.collection(paths.artists).where('nameKey', '==', key).limit(1).get();
  return docs[0]?.id ?? sha256(key).slice(0, 20);
}

async function getOrAddArtist(
  db: Firestore,
  transaction: Transaction,
  id: string,
  name: string,
): Promise<Artist> {
  const stored = await transaction.get(db.doc(paths.artist(id)));
  if (stored.exists) return withId<Artist>(stored);

  const artist = {
    sourceId: null,
    name,
    nameKey: nameKey(name),
    pictureUrl: null,
    followerCount: 0,
  };
  transaction.create(stored.ref, artist);
  return { ...artist, id };
}
