import { firstIdsOf, type Collection, type List } from '@cratefold/contracts';

import { useLibrary, useMember } from '@/member';

function toCollection(userId: string, id: string, list: List | undefined): Collection | undefined {
  if (!list?.details) return undefined;
  const { name, description, isPublic, isRanked } = list.details;
  const { entries, updatedAt } = list;
  return {
    id,
    userId,
    name,
    description,
    isPublic,
    isRanked,
    updatedAt,
    size: entries.length,
    firstIds: firstIdsOf(entries),
  };
}

/** Last changed first. */
export function useMyCollections(): Collection[] {
  const { client } = useMember();
  const lists = useLibrary((library) => library.lists);
  return [...lists]
    .flatMap(([id, list]) => toCollection(client.uid, id, list) ?? [])
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

export function useMyCollection(id: string): Collection | undefined {
  const { client } = useMember();
  return toCollection(
    client.uid,
    id,
    useLibrary(({ lists }) => lists.get(id)),
  );
}

/** Made private on this phone, but the server has not heard yet. */
export function useIsStillPublic({ id, isPublic }: Collection): boolean {
  return useLibrary(({ copies }) => !isPublic && copies.get(id)?.details?.isPublic === true);
}
