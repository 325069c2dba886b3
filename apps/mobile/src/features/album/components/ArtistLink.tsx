import { ActionSheet, Button } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';

import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';
import { useLookupAll } from '@/state/useLookup';

import type { AlbumSoFar } from '../hooks/useAlbum';

/** Opens the artist or, for a joint credit, asks which one. */
export function ArtistLink({ album }: { album: AlbumSoFar }): ReactElement {
  const navigation = useAppNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const ids = album.artistIds ?? [];
  const { known } = useLookupAll(useMember().artists, ids.length > 1 ? ids : []);
  const open = (artistId: string): void => navigation.navigate('Artist', { artistId });

  return (
    <>
      <Button
        tone="ghost"
        label={album.artistName}
        onPress={() =>
          ids.length > 1 ? setIsAsking(true) : album.artistId && open(album.artistId)
        }
      />
      {isAsking && (
        <ActionSheet
          title="Artists"
          actions={ids
            .flatMap((id) => known.get(id) ?? [])
            .map(({ id, name }) => ({ label: name, opens: true, onPress: () => open(id) }))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
