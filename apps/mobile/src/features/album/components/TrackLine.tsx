import type { Track } from '@cratefold/contracts';
import { sizes, space } from '@cratefold/theme';
import { Icon, Text, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Rank } from '@/components/albums/Rank';
import { useAppNavigation } from '@/navigation/routes';

import { minutesAndSeconds } from '../minutesAndSeconds';

export function TrackLine({ albumId, track }: { albumId: string; track: Track }): ReactElement {
  const navigation = useAppNavigation();
  const { position, title, durationS, previewUrl } = track;
  return (
    <Touchable
      label={`Track ${position}, ${title}`}
      onPress={() => navigation.navigate('Track', { albumId, position })}
      style={styles.row}
    >
      <Rank value={position} />
      <Text numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {previewUrl ? <Icon name="play-circle-outline" color="accent" /> : null}
      <Text variant="small" color="secondary">
        {durationS ? minutesAndSeconds(durationS) : ''}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
});
