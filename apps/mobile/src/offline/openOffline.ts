import type { UserClient } from '@cratefold/api';
import type { AlbumSummary } from '@cratefold/contracts';
import chunk from 'lodash/chunk';

import type { Lookup } from '@/state/Lookup';

import { DEVICE_WRITE_FAILED, type DeviceStore } from './DeviceStore';
import { Library } from './Library';
import { LibraryFiles } from './LibraryFiles';
import { LibrarySync } from './LibrarySync';
import { OfflineAlbums } from './OfflineAlbums';
import { OfflineIds } from './OfflineIds';

/** On a new phone, so that a dropped connection does not lose what has been fetched. */
const ALBUMS_PER_SAVE = 300;

interface OfflineOptions {
  client: UserClient;
  device: DeviceStore;
  albums: Lookup<AlbumSummary>;
  newId: () => string;
  now?: () => number;
  onProblem: (message: string) => void;
}

export interface Offline {
  library: Library;
  heard: OfflineIds;
  followees: OfflineIds;
  connect(): void;
  disconnect(): Promise<void>;
}

/** Loads the member's data from the device and wires up what keeps it up to date. */
export async function openOffline({
  client,
  device,
  albums,
  newId,
  now,
  onProblem,
}: OfflineOptions): Promise<Offline> {
  const onFailedWrite = (): void => onProblem(DEVICE_WRITE_FAILED);
  const [storedId] = await device.readAll<string>('deviceId');
  const deviceId = storedId ?? newId();
  if (!storedId) await device.write({ deviceId }).catch(onFailedWrite);

  const files = new LibraryFiles(device);
  const library = new Library(files, await files.load(), now);
  const offlineAlbums = new OfflineAlbums(device, albums);
  const heard = new OfflineIds('heard', { client, device, onFailedWrite });
  const followees = new OfflineIds('followees', { client, device, onFailedWrite });
  await Promise.all([offlineAlbums.load(library.state.lists), heard.load(), followees.load()]);

  const saveAlbums = (ids: string[]): Promise<void> => offlineAlbums.save(ids).catch(onFailedWrite);
  albums.subscribe(() => saveAlbums(albums.lastPutIds));
  library.subscribe(() => saveAlbums(offlineAlbums.need(library.state.lists)));

  async function afterPull(): Promise<void> {
    const missing = [...offlineAlbums.needed].filter((id) => !albums.state.has(id));
    for (const some of chunk(missing, ALBUMS_PER_SAVE)) await albums.loadMissing(some);
    if (!heard.state) await heard.pull();
  }

  const sync = new LibrarySync({ client, library, deviceId, afterPull, onProblem });
  return {
    library,
    heard,
    followees,
    connect: () => sync.connect(),
    disconnect: () => sync.disconnect(),
  };
}
