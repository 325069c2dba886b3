import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { PagedList } from '@/components/remote/PagedList';
import { Unavailable } from '@/components/remote/Unavailable';
import type { ScreenProps } from '@/navigation/routes';

import { TrackLine } from '../components/TrackLine';
import { useTracks } from '../hooks/useTracks';

export function TracklistScreen({ route }: ScreenProps<'Tracklist'>): ReactElement {
  const { albumId } = route.params;
  return (
    <BackScreen title="Tracks">
      <PagedList
        list={useTracks(albumId)}
        keyOf={(track) => String(track.position)}
        renderItem={(track) => <TrackLine albumId={albumId} track={track} />}
        empty={<Unavailable noun="tracklist" />}
      />
    </BackScreen>
  );
}
