import { watchAlbum } from '@cratefold/api';
import { summaryOf, type Album, type AlbumSummary } from '@cratefold/contracts';

import type { Remote } from '@/hooks/remote';
import { useLive } from '@/hooks/useLive';
import { useMember } from '@/member';
import { useStore } from '@/state/Store';

/** Only its summary until the server answers, which offline is all there will be. */
export type AlbumSoFar = AlbumSummary & Partial<Album>;

/** Live, so that the average follows a new rating. Null if the album is hidden. */
export function useAlbum(albumId: string): Remote<AlbumSoFar | null> {
  const { client, albums } = useMember();
  const summary = useStore(albums, (known) => known.get(albumId));
  const live = useLive<Album | null>(albumId, ({ next, error }) =>
    watchAlbum(client, albumId, {
      next(album) {
        albums.put([[albumId, album && summaryOf(album)]]);
        next(album);
      },
      error,
    }),
  );
  const album = live.data ?? summary;
  return { ...live, data: album?.hidden ? null : album };
}
