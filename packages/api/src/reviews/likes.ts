import { paths, type ReviewId } from '@cratefold/contracts';

import type { UserClient } from '../client';
import { getOne } from '../shared/read';
import { setPresence } from '../shared/write';

export async function isLiked(
  client: UserClient,
  { authorId, albumId }: ReviewId,
): Promise<boolean> {
  return (await getOne(client, paths.like(client.uid, authorId, albumId))) !== null;
}

export function setLiked(
  client: UserClient,
  { authorId, albumId }: ReviewId,
  liked: boolean,
): Promise<void> {
  const like = { userId: client.uid, authorId, albumId };
  return setPresence(client, paths.like(client.uid, authorId, albumId), like, liked);
}
