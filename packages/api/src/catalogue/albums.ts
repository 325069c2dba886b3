import {
  paths,
  type Album,
  type ManualAlbumInput,
  type ManualAlbumResult,
  type Track,
} from '@cratefold/contracts';
import { collection, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';

import type { Client } from '../client';
import { call } from '../shared/call';
import { getByIds, getOne, getPage, type Cursor, type Page } from '../shared/read';
import { watchOne, type Observer, type Unsubscribe } from '../shared/watch';

export function watchAlbum(
  client: Client,
  albumId: string,
  observer: Observer<Album | null>,
): Unsubscribe {
  return watchOne(client, paths.album(albumId), observer);
}

export function getAlbums(client: Client, albumIds: readonly string[]): Promise<(Album | null)[]> {
  return getByIds(client, paths.albums, albumIds);
}

export async function getTracks(client: Client, albumId: string): Promise<Track[]> {
  const tracklist = await getOne<{ tracks: Track[] }>(client, paths.tracklist(albumId));
  return tracklist?.tracks ?? [];
}

export type Chart = 'trending' | 'popular' | 'newlyAdded';

const CHART_ORDER: Record<Chart, QueryConstraint[]> = {
  trending: [where('trendingScore', '>', 0), orderBy('trendingScore', 'desc')],
  popular: [orderBy('logCount', 'desc')],
  newlyAdded: [orderBy('createdAt', 'desc')],
};

export function getChart(
  { db }: Client,
  chart: Chart,
  after: Cursor | null = null,
): Promise<Page<Album>> {
  const visible = query(collection(db, paths.albums), where('hidden', '==', false));
  return getPage(query(visible, ...CHART_ORDER[chart]), after);
}

export async function lookUpBarcode(client: Client, barcode: string): Promise<string | null> {
  const { albumId } = await call<{ albumId: string | null }>(client, 'lookUpBarcode', { barcode });
  return albumId;
}

export function addAlbum(client: Client, input: ManualAlbumInput): Promise<ManualAlbumResult> {
  return call(client, 'addAlbum', input);
}
