import { colors, space } from '@cratefold/theme';
import { Chip, Icon, IconButton } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { titleOf } from '@/components/albums/albumText';
import { DragRow, type DragRowProps } from '@/components/lists/DragRow';
import { useAlbumSummary } from '@/member';

/** On a narrower screen, "Listened" would leave no room for the title. */
const ROOM_FOR_THE_WORD = 360;

interface QueueRowProps extends DragRowProps {
  onRemove: () => void;
  onListened: () => void;
}

export function QueueRow({ onRemove, onListened, ...row }: QueueRowProps): ReactElement {
  const { data: album } = useAlbumSummary(row.albumId);
  const { width, fontScale } = useWindowDimensions();
  const listened = { label: `Listened to ${titleOf(album)}`, onPress: onListened };
  const button =
    width / fontScale < ROOM_FOR_THE_WORD ? (
      <IconButton icon="checkmark" {...listened} />
    ) : (
      <Chip text="Listened" {...listened} />
    );

  return (
    <Swipeable renderRightActions={() => <Bin />} rightThreshold={80} onSwipeableOpen={onRemove}>
      <DragRow {...row} rank={row.index + 1} trailing={album !== null && button} />
    </Swipeable>
  );
}

function Bin(): ReactElement {
  return (
    <View style={styles.bin}>
      <Icon name="trash" color="page" />
    </View>
  );
}

const styles = StyleSheet.create({
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.section,
    backgroundColor: colors.danger,
  },
});
