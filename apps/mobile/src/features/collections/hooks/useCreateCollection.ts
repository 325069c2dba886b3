import { NEW_COLLECTION, type CollectionDetails } from '@cratefold/contracts';
import { randomUUID } from 'expo-crypto';

import { useMember } from '@/member';

/** Gives the new collection's id. It is private unless the details say otherwise. */
export function useCreateCollection(): (
  details: Partial<CollectionDetails>,
  albumIds?: string[],
) => Promise<string> {
  const { library } = useMember();
  return async (details, albumIds = []) => {
    const id = randomUUID();
    await library.edit(id, { type: 'create', details: { ...NEW_COLLECTION, ...details } });
    const entries = albumIds.map((albumId) => ({ id: albumId, albumId }));
    if (entries.length > 0) await library.edit(id, { type: 'add', entries });
    return id;
  };
}
