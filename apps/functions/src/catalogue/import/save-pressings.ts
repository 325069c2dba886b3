import { barcodeKey, nameKey, paths, type Artist } from '@cratefold/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import pick from 'lodash/pick';

import { albumEntry, artistEntry, searchEntryPath } from '../../search/entries';
import { newAlbum, type AlbumFacts } from '../new-album';
import type { Addresses } from './addresses';
import { Draft, type Write } from './draft';
import { albumOf, mergePressing, type ImportedAlbum } from './merge-pressing';
import type { Pressing } from './pressing';

/**
 * Merges pressings into the catalogue. What earlier lines said is read back from Firestore and not
 * kept in memory, so a file of any size takes the same memory.
 */
export async function savePressings(
  db: Firestore,
  pressings: Pressing[],
  addresses: Addresses,
): Promise<Write[]> {
  const draft = await Draft.of(db, pressings.flatMap(pathsOf));
  for (const pressing of pressings) {
    draftAlbum(draft, pressing, addresses);
    for (const artist of pressing.artists) draftArtist(draft, artist, addresses);
    for (const path of barcodePathsOf(pressing)) {
      if (!draft.get(path)) draft.set(path, { albumId: pressing.albumId });
    }
  }
  return draft.save();
}

function pathsOf(pressing: Pressing): string[] {
  const { albumId, artists } = pressing;
  return [
    paths.album(albumId),
    paths.tracklist(albumId),
    searchEntryPath('album', albumId),
    ...artists.flatMap(({ id }) => [paths.artist(id), searchEntryPath('artist', id)]),
    ...barcodePathsOf(pressing),
  ];
}

function barcodePathsOf({ barcode }: Pressing): string[] {
  const key = barcodeKey(barcode ?? '');
  return key ? [paths.barcode(key)] : [];
}

function draftAlbum(draft: Draft, pressing: Pressing, addresses: Addresses): void {
  const id = pressing.albumId;
  const { facts, tracklist } = mergePressing(knownAlbum(draft, pressing), pressing, addresses);
  draft.set(paths.album(id), facts, newAlbum(facts));
  draft.set(paths.tracklist(id), tracklist);
  draft.set(searchEntryPath('album', id), albumEntry({ ...facts, id, hidden: false }));
}

/** Leaves out the stored album's counts, so that saving cannot put old ones back. */
function knownAlbum(draft: Draft, pressing: Pressing): ImportedAlbum | undefined {
  const album = draft.get<AlbumFacts>(paths.album(pressing.albumId));
  const tracklist = draft.get<ImportedAlbum['tracklist']>(paths.tracklist(pressing.albumId));
  const factNames = Object.keys(albumOf(pressing).facts);
  return album && tracklist && { facts: pick(album, factNames) as AlbumFacts, tracklist };
}

function draftArtist(
  draft: Draft,
  { id, name }: Pressing['artists'][number],
  addresses: Addresses,
): void {
  const known = draft.get<Artist>(paths.artist(id));
  const artist = {
    sourceId: id,
    name: known?.name ?? name,
    pictureUrl: addresses.bySourceId?.get(id) ?? known?.pictureUrl ?? null,
  };
  draft.set(paths.artist(id), { ...artist, nameKey: nameKey(artist.name) }, { followerCount: 0 });
  draft.set(searchEntryPath('artist', id), artistEntry({ ...artist, id }));
}
