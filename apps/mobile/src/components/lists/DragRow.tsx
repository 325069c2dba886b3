import { colors } from '@cratefold/theme';
import { IconButton } from '@cratefold/ui';
import { impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useAlbumSummary } from '@/member';

import { AlbumRow, type AlbumRowProps } from '../albums/AlbumRow';
import { titleOf } from '../albums/albumText';

export interface DragRowProps extends AlbumRowProps {
  albumId: string;
  index: number;
  count: number;
  onMove: (index: number) => void;
  /** A tap on the handle, for those who cannot or would rather not drag. */
  onOptions: () => void;
}

export function DragRow({
  albumId,
  index,
  count,
  onMove,
  onOptions,
  trailing,
  ...row
}: DragRowProps): ReactElement {
  const { data: album } = useAlbumSummary(albumId);
  const drag = useReorderableDrag();

  function pickUp(): void {
    void impactAsync();
    drag();
  }

  function step({ nativeEvent }: AccessibilityActionEvent): void {
    const target = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(target);
    AccessibilityInfo.announceForAccessibility(`Now number ${target + 1} of ${count}`);
  }

  return (
    <View style={styles.row}>
      <AlbumRow
        album={album}
        onLongPress={pickUp}
        accessibilityActions={[
          ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
          ...(index < count - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
        ]}
        onAccessibilityAction={step}
        trailing={
          <>
            {trailing}
            <IconButton
              bare
              icon="reorder-two"
              label={`Move ${titleOf(album)}`}
              delayLongPress={120}
              onLongPress={pickUp}
              onPress={onOptions}
            />
          </>
        }
        {...row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The handle has padding of its own, so it reaches into the gutter.
  row: { marginRight: -10, backgroundColor: colors.page },
});
