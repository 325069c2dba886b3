import { paths, type Album, type AlbumType, type Artist } from '@cratefold/contracts';
import { collection, orderBy, query, where, type Query } from 'firebase/firestore';

import type { Client } from '../client';
import { getByIds, getPage, type Cursor, type Page } from '../shared/read';
import { watchOne, type Observer, type Unsubscribe } from '../shared/watch';
import { equalUnlessNull, getYears, inYearUnlessNull } from '../shared/filters';

export function watchArtist(
  client: Client,
  artistId: string,
  observer: Observer<Artist | null>,
): Unsubscribe {
  return watchOne(client, paths.artist(artistId), observer);
}

export function getArtists(
  client: Client,
  artistIds: readonly string[],
): Promise<(Artist | null)[]> {
  return getByIds(client, paths.artists, artistIds);
}

export interface DiscographyFilter {
  type: AlbumType | null;
  year: number | null;
}

function albumsBy({ db }: Client, artistId: string): Query {
  return query(
    collection(db, paths.albums),
    where('artistIds', 'array-contains', artistId),
    where('hidden', '==', false),
  );
}

export function getDiscography(
  client: Client,
  artistId: string,
  { type, year }: DiscographyFilter,
  after: Cursor | null = null,
): Promise<Page<Album>> {
  const filters = [...equalUnlessNull('type', type), ...inYearUnlessNull('releaseDate', year)];
  return getPage(
    query(albumsBy(client, artistId), ...filters, orderBy('releaseDate', 'desc')),
    after,
  );
}

export function getDiscographyYears(client: Client, artistId: string): Promise<number[]> {
  return getYears(albumsBy(client, artistId), 'releaseDate');
}
