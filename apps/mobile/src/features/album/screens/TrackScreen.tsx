import { Card, Notice, Page, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumCover } from '@/components/albums/AlbumCover';
import { AlbumLink } from '@/components/albums/AlbumLink';
import { BackScreen } from '@/components/BackScreen';
import { Loaded } from '@/components/remote/Loaded';
import { useAlbumSummary } from '@/member';
import type { ScreenProps } from '@/navigation/routes';

import { PreviewPlayer } from '../components/PreviewPlayer';
import { minutesAndSeconds } from '../minutesAndSeconds';
import { useTracks } from '../hooks/useTracks';

export function TrackScreen({ route }: ScreenProps<'Track'>): ReactElement {
  const { albumId, position } = route.params;
  const { data: album } = useAlbumSummary(albumId);
  const tracks = useTracks(albumId);
  const track =
    tracks.data && (tracks.data.find((candidate) => candidate.position === position) ?? null);

  return (
    <BackScreen title="Track">
      <Loaded remote={{ ...tracks, data: track }} noun="track">
        {({ title, durationS, previewUrl }) => (
          <Page>
            <Stack centered gap="sm">
              <AlbumCover album={album} size={184} />
              <Text role="heading" variant="title" centered>
                {title}
              </Text>
              <Text color="secondary">
                Track {position} of {tracks.data?.length}
                {durationS ? ` · ${minutesAndSeconds(durationS)}` : ''}
              </Text>
            </Stack>
            {previewUrl ? (
              <PreviewPlayer url={previewUrl} />
            ) : (
              <Notice
                tone="secondary"
                icon="volume-mute-outline"
                text="This track has no preview."
              />
            )}
            <Card>
              <Text variant="small" bold color="secondary">
                From the album
              </Text>
              <AlbumLink albumId={albumId} />
            </Card>
          </Page>
        )}
      </Loaded>
    </BackScreen>
  );
}
