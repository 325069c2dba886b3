import { Card, IconButton, Inline, Notice, ProgressBar, Stack, Text } from '@cratefold/ui';
import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';

import { minutesAndSeconds } from '../minutesAndSeconds';

const PREVIEW_SECONDS = 30;

export function PreviewPlayer({ url }: { url: string }): ReactElement {
  const player = useVideoPlayer(url, (created) => {
    created.timeUpdateEventInterval = 0.25;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [elapsed, setElapsed] = useState(0);
  const isFocused = useIsFocused();

  function rewind(): void {
    player.pause();
    player.seekBy(-player.currentTime);
    setElapsed(0);
  }
  useEventListener(player, 'playToEnd', rewind);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    currentTime < PREVIEW_SECONDS ? setElapsed(currentTime) : rewind(),
  );

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <Notice tone="danger" text="The preview could not be played.">
        <IconButton bare icon="refresh" label="Retry" onPress={() => player.replaceAsync(url)} />
      </Notice>
    );
  }
  return (
    <Card>
      <Inline gap="md">
        <IconButton
          color="accent"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause preview' : 'Play preview'}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
        <Stack fill gap="sm">
          <Text variant="small" color="secondary">
            Preview · {minutesAndSeconds(elapsed)} / {minutesAndSeconds(PREVIEW_SECONDS)}
          </Text>
          <ProgressBar label="Preview" fraction={elapsed / PREVIEW_SECONDS} />
        </Stack>
      </Inline>
    </Card>
  );
}
