import { paths, type Profile, type ProfileInput } from '@cratefold/contracts';
import { doc } from 'firebase/firestore';

import type { Client, UserClient } from '../client';
import { getByIds, getOne } from '../shared/read';
import { watchOne, type Observer, type Unsubscribe } from '../shared/watch';
import { write } from '../shared/write';

export function watchProfile(
  client: Client,
  uid: string,
  observer: Observer<Profile | null>,
): Unsubscribe {
  return watchOne(client, paths.profile(uid), observer);
}

export function getProfiles(client: Client, uids: readonly string[]): Promise<(Profile | null)[]> {
  return getByIds(client, paths.profiles, uids);
}

/** Rejects unless the server accepts this member's session right now. */
export async function confirmMembership(client: UserClient): Promise<void> {
  // Only a member may read their own receipts, and no listener can answer for this one.
  await getOne(client, paths.receipt(client.uid, 'none'));
}

export type ProfileChanges = Partial<ProfileInput & Pick<Profile, 'avatarKey' | 'bannerKey'>>;

export function updateProfile(client: UserClient, changes: ProfileChanges): Promise<void> {
  return write(client, async (transaction) => {
    transaction.update(doc(client.db, paths.profile(client.uid)), changes);
  });
}
