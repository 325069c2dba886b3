import { paths } from '@cratefold/contracts';
import { collection, orderBy, query, Timestamp, where } from 'firebase/firestore';
import last from 'lodash/last';

import type { UserClient } from './client';
import { WHOLE_LIST_SECONDS } from './shared/deadline';
import { getAll, getCount } from './shared/read';
import { stillPresent } from './shared/still-present';

const SOURCES = { heard: paths.logs, followees: paths.following };

export type OwnIdsName = keyof typeof SOURCES;

/** The ids of all the albums that a member has logged, or of all the people they follow. */
export interface OwnIds {
  ids: ReadonlySet<string>;
  /** When the newest of them was made, by the server's clock. */
  newestAt: number;
}

const NONE: OwnIds = { ids: new Set(), newestAt: 0 };

/** Reads only the documents that were made since the copy. */
export async function pullOwnIds(
  client: UserClient,
  name: OwnIdsName,
  copy = NONE,
): Promise<OwnIds> {
  const all = collection(client.db, SOURCES[name](client.uid));
  const since = Timestamp.fromMillis(copy.newestAt);
  const newer = query(all, where('createdAt', '>', since), orderBy('createdAt'));
  const [added, count] = await Promise.all([
    getAll<{ id: string; createdAt: number }>(newer, WHOLE_LIST_SECONDS),
    getCount(all),
  ]);

  const ids = new Set([...copy.ids, ...added.map(({ id }) => id)]);
  const newestAt = last(added)?.createdAt ?? copy.newestAt;
  if (copy === NONE || ids.size === count) return { ids, newestAt };

  const present = new Set(await stillPresent(all, [...ids]));
  return present.size === count ? { ids: present, newestAt } : pullOwnIds(client, name);
}
