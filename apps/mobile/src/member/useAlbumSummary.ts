import type { AlbumSummary } from '@cratefold/contracts';

import type { Remote } from '@/hooks/remote';
import { useLookup } from '@/state/useLookup';

import { useMember } from './MemberProvider';

/** Null for an album that is gone or hidden. */
export function useAlbumSummary(albumId: string): Remote<AlbumSummary | null> {
  // Only an album that a member added can be hidden, so only those are asked about again.
  const album = useLookup(useMember().albums, albumId, ({ source }) => source === 'catalogue');
  return album.data?.hidden ? { ...album, data: null } : album;
}
