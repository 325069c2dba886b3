import {
  getAlbums,
  getArtists,
  getMyLogs,
  getProfiles,
  type Client,
  type UserClient,
} from '@cratefold/api';
import {
  summaryOf,
  type AlbumSummary,
  type Artist,
  type Estimate,
  type Log,
  type Profile,
} from '@cratefold/contracts';
import { showToast } from '@cratefold/ui';
import { randomUUID } from 'expo-crypto';

import type { DeviceStore } from '@/offline/DeviceStore';
import { openOffline, type Offline } from '@/offline/openOffline';
import { Lookup } from '@/state/Lookup';

import { fetchEstimates } from './estimates';

/** All that the app holds for one signed-in member. It is dropped whole when the account changes. */
export interface Member extends Offline {
  client: UserClient;
  device: DeviceStore;
  albums: Lookup<AlbumSummary>;
  artists: Lookup<Artist>;
  people: Lookup<Profile>;
  /** The member's own, by album. */
  logs: Lookup<Log>;
  /** By `estimateKey`. */
  estimates: Lookup<Estimate>;
}

export async function openMember(firebase: Client, device: DeviceStore): Promise<Member> {
  const client = { ...firebase, uid: device.uid };
  const albums = new Lookup('albums', async (ids) => {
    const found = await getAlbums(client, ids);
    return found.map((album) => album && summaryOf(album));
  });
  const offline = await openOffline({
    client,
    device,
    albums,
    newId: randomUUID,
    onProblem: (message) => showToast(message, { tone: 'danger' }),
  });

  return {
    ...offline,
    client,
    device,
    albums,
    artists: new Lookup('artists', (ids) => getArtists(client, ids)),
    people: new Lookup('people', (ids) => getProfiles(client, ids)),
    logs: new Lookup('myLogs', (ids) => getMyLogs(client, ids)),
    estimates: new Lookup('estimates', (keys) => fetchEstimates(client, keys)),
  };
}
