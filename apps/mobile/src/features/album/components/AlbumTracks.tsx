import { countOf } from '@cratefold/contracts';
import { Button, SectionHeading, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { Pending } from '@/components/remote/Pending';
import { useAppNavigation } from '@/navigation/routes';

import { useTracks } from '../hooks/useTracks';
import { TrackLine } from './TrackLine';

/** A box set can have hundreds, and the reviews come after them. */
const TRACKS_SHOWN = 14;

export function AlbumTracks({ albumId }: { albumId: string }): ReactElement {
  const navigation = useAppNavigation();
  const tracks = useTracks(albumId);
  const count = tracks.data?.length;

  return (
    <>
      <SectionHeading title="Tracks" />
      {count === undefined && <Pending on={tracks} rows={2} part="The tracks" />}
      {count === 0 && (
        <Stack inset>
          <Text color="secondary">No tracks are listed for this album.</Text>
        </Stack>
      )}
      {tracks.data?.slice(0, TRACKS_SHOWN).map((track) => (
        <TrackLine key={track.position} albumId={albumId} track={track} />
      ))}
      {count !== undefined && count > TRACKS_SHOWN && (
        <Button
          tone="ghost"
          label={`All ${countOf(count, 'track')}`}
          onPress={() => navigation.navigate('Tracklist', { albumId })}
        />
      )}
    </>
  );
}
