import type { UserClient } from '@cratefold/api';
import type { AlbumSummary } from '@cratefold/contracts';
import chunk from 'lodash/chunk';

import type { Lookup } from '@/state/Lookup';

import type { DeviceStore } from './DeviceStore';
import { DEVICE_WRITE_FAILED, Library } from './Library';
import { LibraryFiles } from './LibraryFiles';
import { LibrarySync } from './LibrarySync';
import { OfflineAlbums } from './OfflineAlbums';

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
  connect(): void;
  disconnect(): Promise<void>;
}

/** Loads the library from the device and wires up what keeps it and its albums up to date. */
export async function openOffline({
  client,
  device,
  albums,
  newId,
  now,
  onProblem,
}: OfflineOptions): Promise<Offline> {
  const tellOfFailedWrite = (): void => onProblem(DEVICE_WRITE_FAILED);
  const [deviceId = newId()] = await device.readAll<string>('deviceId');
  await device.write({ deviceId }).catch(tellOfFailedWrite);

  const files = new LibraryFiles(device);
  const library = new Library(files, await files.load(), now);
  const offlineAlbums = new OfflineAlbums(device, albums);
  await offlineAlbums.load(library.state.lists);

  albums.subscribe(() => offlineAlbums.save().catch(tellOfFailedWrite));
  library.subscribe(() => {
    if (offlineAlbums.need(library.state.lists).length > 0)
      offlineAlbums.save().catch(tellOfFailedWrite);
  });

  async function afterPull(): Promise<void> {
    const missing = [...offlineAlbums.needed].filter((id) => !albums.state.has(id));
    for (const some of chunk(missing, ALBUMS_PER_SAVE)) await albums.loadMissing(some);
  }

  const sync = new LibrarySync({ client, library, deviceId, afterPull, onProblem });
  return { library, connect: () => sync.connect(), disconnect: () => sync.disconnect() };
}
