import { Card, Notice, Page, Stack, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { AlbumLink } from '@/components/albums/AlbumLink';
import { BackScreen } from '@/components/BackScreen';
import { Loaded } from '@/components/remote/Loaded';
import type { ScreenProps } from '@/navigation/routes';

import { PreviewPlayer } from '../components/PreviewPlayer';
import { formatDuration } from '../formatDuration';
import { useTracks } from '../hooks/useTracks';

export function TrackScreen({ route }: ScreenProps<'Track'>): ReactElement {
  const { albumId, position } = route.params;
  const tracks = useTracks(albumId);
  const track =
    tracks.data && (tracks.data.find((candidate) => candidate.position === position) ?? null);

  return (
    <BackScreen title="Track">
      <Loaded remote={{ ...tracks, data: track }} noun="track">
        {({ title, durationS, previewUrl }) => (
          <Page>
            <Stack gap="xs">
              <Text role="heading" variant="hero">
                {title}
              </Text>
              <Text color="secondary">
                Track {position} of {tracks.data?.length}
                {durationS ? ` · ${formatDuration(durationS)}` : ''}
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
              <AlbumLink albumId={albumId} />
            </Card>
          </Page>
        )}
      </Loaded>
    </BackScreen>
  );
}
