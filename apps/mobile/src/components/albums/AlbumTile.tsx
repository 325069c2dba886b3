import { space } from '@cratefold/theme';
import { Text, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAlbumSummary } from '@/member';
import { useAppNavigation } from '@/navigation/routes';

import { AlbumCover } from './AlbumCover';
import { titleOf } from './albumText';

interface AlbumTileProps {
  albumId: string;
  rank?: number;
  style?: StyleProp<ViewStyle>;
}

export function AlbumTile({ albumId, rank, style }: AlbumTileProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: album } = useAlbumSummary(albumId);
  const title = rank ? `${rank}. ${titleOf(album)}` : titleOf(album);
  return (
    <Touchable
      label={album ? `${title}, ${album.artistName}` : title}
      disabled={!album}
      onPress={() => navigation.navigate('Album', { albumId })}
      style={style}
    >
      <AlbumCover album={album} size="100%" />
      <Text variant="small" bold numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={1}>
        {album?.artistName ?? ' '}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm },
});
