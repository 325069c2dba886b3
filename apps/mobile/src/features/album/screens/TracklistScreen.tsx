import type { ReactElement } from 'react';

import { BackScreen } from '@/components/BackScreen';
import { PagedList } from '@/components/remote/PagedList';
import { Unavailable } from '@/components/remote/Unavailable';
import type { ScreenProps } from '@/navigation/routes';

import { TrackRow } from '../components/TrackRow';
import { useTracks } from '../hooks/useTracks';

export function TracklistScreen({ route }: ScreenProps<'Tracklist'>): ReactElement {
  const { albumId } = route.params;
  return (
    <BackScreen title="Tracks">
      <PagedList
        list={useTracks(albumId)}
        keyOf={(track) => String(track.position)}
        renderItem={(track) => <TrackRow albumId={albumId} track={track} />}
        empty={<Unavailable noun="tracklist" />}
      />
    </BackScreen>
  );
}
