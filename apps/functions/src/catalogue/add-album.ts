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

  return memberTransaction(db, uid, async (transaction) => {
    const earlierTry = await transaction.get(db.doc(paths.album(id)));
    if (earlierTry.exists) return { outcome: 'added', albumId: id };

    const known = barcode && (await transaction.get(barcode));
    if (known?.exists) return { outcome: 'knownBarcode', albumId: known.get('albumId') };

    const namesakeId = input.allowNamesake ? null : await findNamesake(db, transaction, input);
    if (namesakeId) return { outcome: 'namesake', albumId: namesakeId };

    const artist = await findOrAddArtist(db, transaction, input.artist);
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
  transaction: Transaction,
  { title, artist }: ManualAlbumInput,
): Promise<string | null> {
  const namesakes = db
    .collection(paths.searchIndex)
    .where('names', 'array-contains', namesakeKey(title, artist));
  const { docs } = await transaction.get(namesakes.limit(1));
  return docs[0]?.get('result.id') ?? null;
}

async function findOrAddArtist(
  db: Firestore,
  transaction: Transaction,
  name: string,
): Promise<Artist> {
  const key = nameKey(name);
  const { docs } = await transaction.get(
    db.collection(paths.artists).where('nameKey', '==', key).limit(1),
  );
  if (docs[0]) return withId<Artist>(docs[0]);

  // The id comes from the name, so two members adding one artist at once cannot make two.
  const id = sha256(key).slice(0, 20);
  const artist = { sourceId: null, name, nameKey: key, pictureUrl: null, followerCount: 0 };
  transaction.set(db.doc(paths.artist(id)), artist);
  return { ...artist, id };
}
