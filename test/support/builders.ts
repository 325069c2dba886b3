import { addAlbum, saveReview, sendEdit, type UserClient } from '@cratefold/api';
import {
  manualAlbumInput,
  NEW_COLLECTION,
  paths,
  QUEUE,
  SHELF,
  today,
  type Action,
} from '@cratefold/contracts';
import sharp from 'sharp';

import { importReleases } from '../../apps/functions/src/catalogue/import/import-releases';
import { unique } from './clients';
import { db } from './server';

/** A release as MusicBrainz writes it. */
export function aRelease({
  id = unique('album'),
  title = unique('Title '),
  artist = unique('Artist '),
  artistId = unique('artist'),
  type = 'Album',
  date = '1999-09-09',
  firstDate = date,
  tracks = ['Opener', 'Closer'],
  ...release
} = {}) {
  return {
    id: unique('release'),
    title,
    date,
    status: 'Official',
    'artist-credit': [{ name: artist, artist: { id: artistId, name: artist } }],
    'release-group': { id, title, 'primary-type': type, 'first-release-date': firstDate },
    media: [
      {
        tracks: tracks.map((name, index) => ({
          title: name,
          length: 225_000,
          recording: { id: `${id}-${index + 1}` },
        })),
      },
    ],
    ...release,
  };
}

export function importAll(releases, options = {}) {
  return importReleases(
    db,
    releases.map((release, index) => ({ number: index + 1, text: JSON.stringify(release) })),
    options,
  );
}

export async function createAlbums(facts) {
  const releases = facts.map((one) => aRelease(typeof one === 'string' ? { title: one } : one));
  await importAll(releases);
  return releases.map((release) => ({
    id: release['release-group'].id,
    title: release.title,
    artist: release['artist-credit'][0].artist,
  }));
}

export async function createAlbum(facts = {}) {
  const [album] = await createAlbums([facts]);
  return album;
}

export function addByHand(member: UserClient, facts = {}) {
  const usual = { title: unique('Demo '), artist: unique('Band '), type: 'album' };
  return addAlbum(member, manualAlbumInput.cast({ ...usual, ...facts }));
}

export async function createReview(author: UserClient, album, fields = {}) {
  const review = {
    rating: 4,
    body: unique('Words '),
    language: 'en',
    spoilerFree: false,
    listenedOn: today(),
    ...fields,
  };
  await saveReview(author, album.id, review);
  return {
    authorId: author.uid,
    albumId: album.id,
    body: review.body,
    path: paths.review(author.uid, album.id),
  };
}

/** Edits a list as another of the member's devices would. */
export function editElsewhere(member: UserClient, listId: string, action: Action) {
  return sendEdit(member, 'elsewhere', { ...action, listId, at: Date.now() }, undefined);
}

export function adding(albums): Action {
  return {
    type: 'add',
    entries: albums.map(({ id, note }) => ({ id, albumId: id, fields: note ? { note } : {} })),
  };
}

export async function createCollection(owner: UserClient, { albums = [], ...given } = {}) {
  const id = unique('collection');
  const details = { ...NEW_COLLECTION, name: unique('Crate '), ...given };
  await editElsewhere(owner, id, { type: 'create', details });
  if (albums.length > 0) await editElsewhere(owner, id, adding(albums));
  return {
    id,
    name: details.name,
    path: paths.collection(owner.uid, id),
    itemsPath: paths.collectionItems(owner.uid, id),
  };
}

export function queueAlbums(member: UserClient, albums) {
  return editElsewhere(member, QUEUE, adding(albums));
}

export const A_COPY = {
  format: 'vinyl',
  condition: 'NM',
  pressingNotes: '',
  purchasePrice: null,
  currency: 'USD',
};

export async function shelveAlbum(member: UserClient, album, fields = {}) {
  const id = unique('copy');
  await editElsewhere(member, SHELF, {
    type: 'add',
    entries: [{ id, albumId: album.id, fields: { ...A_COPY, ...fields } }],
  });
  return { id, path: `${paths.shelf(member.uid)}/${id}` };
}

/** Each from a different reporter. */
export function createSales(album, prices: string[], fields = {}) {
  const sale = { albumId: album.id, condition: 'NM', currency: 'USD', soldOn: today(), ...fields };
  return Promise.all(
    prices.map((price) => {
      const reporterId = unique('reporter');
      return db
        .doc(`${paths.saleReports(reporterId)}/${album.id}_1`)
        .set({ ...sale, reporterId, price });
    }),
  );
}

export function aPicture(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
