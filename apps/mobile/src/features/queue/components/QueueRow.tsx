import { colors, space } from '@cratefold/theme';
import { Chip, Icon } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { titleOf } from '@/components/albums/albumText';
import { DragRow, type DragRowProps } from '@/components/lists/DragRow';
import { useAlbumSummary } from '@/member';

interface QueueRowProps extends DragRowProps {
  onRemove: () => void;
  onListened: () => void;
}

export function QueueRow({ onRemove, onListened, ...row }: QueueRowProps): ReactElement {
  const { data: album } = useAlbumSummary(row.albumId);
  return (
    <Swipeable renderRightActions={() => <Bin />} rightThreshold={80} onSwipeableOpen={onRemove}>
      <DragRow
        {...row}
        rank={row.index + 1}
        trailing={
          album !== null && (
            <Chip text="Listened" label={`Listened to ${titleOf(album)}`} onPress={onListened} />
          )
        }
      />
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
