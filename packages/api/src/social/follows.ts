import { paths } from '@cratefold/contracts';
import { collection, collectionGroup, orderBy, query, where, type Query } from 'firebase/firestore';

import type { Client, UserClient } from '../client';
import { getOne, getPage, type Cursor, type Page } from '../shared/read';
import { setPresence } from '../shared/write';

export function setFollowing(
  client: UserClient,
  followeeId: string,
  following: boolean,
): Promise<void> {
  const follow = { followerId: client.uid, followeeId };
  return setPresence(client, `${paths.following(client.uid)}/${followeeId}`, follow, following);
}

export async function isFollowingArtist(client: UserClient, artistId: string): Promise<boolean> {
  return (await getOne(client, `${paths.followedArtists(client.uid)}/${artistId}`)) !== null;
}

export function setFollowingArtist(
  client: UserClient,
  artistId: string,
  following: boolean,
): Promise<void> {
  const follow = { userId: client.uid, artistId };
  return setPresence(client, `${paths.followedArtists(client.uid)}/${artistId}`, follow, following);
}

export type FollowList = 'followers' | 'following' | 'artists';

/** The ids of the people or artists in one of a profile's lists, latest first. */
export async function getFollowList(
  { db }: Client,
  uid: string,
  list: FollowList,
  after: Cursor | null = null,
): Promise<Page<string>> {
  const sources: Record<FollowList, { follows: Query; idField: string }> = {
    followers: {
      follows: query(collectionGroup(db, 'following'), where('followeeId', '==', uid)),
      idField: 'followerId',
    },
    following: { follows: collection(db, paths.following(uid)), idField: 'followeeId' },
    artists: { follows: collection(db, paths.followedArtists(uid)), idField: 'artistId' },
  };
  const { follows, idField } = sources[list];
  const { items, next } = await getPage<Record<string, string>>(
    query(follows, orderBy('createdAt', 'desc')),
    after,
  );
  return { items: items.flatMap((follow) => follow[idField] ?? []), next };
}
