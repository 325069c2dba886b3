import { colors, radii } from '@cratefold/theme';
import { Icon } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumCover } from '@/components/albums/AlbumCover';
import { useAlbumSummary } from '@/member';

export function Mosaic({ albumIds, size }: { albumIds: string[]; size: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        albumIds.length === 0 ? styles.empty : styles.tiles,
        { width: size, height: size },
      ]}
    >
      {albumIds.length === 0 && <Icon name="albums-outline" size={size * 0.4} color="faint" />}
      {albumIds.map((albumId) => (
        <Tile key={albumId} albumId={albumId} isAlone={albumIds.length === 1} />
      ))}
    </View>
  );
}

function Tile({ albumId, isAlone }: { albumId: string; isAlone: boolean }): ReactElement {
  return (
    <AlbumCover album={useAlbumSummary(albumId).data} size={isAlone ? '100%' : '50%'} radius={0} />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.cover, backgroundColor: colors.raised },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
