import { useBottomClearance } from '@cratefold/ui';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

interface DragListProps<Item> {
  label: string;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  onMove: (id: string, index: number) => void;
  header?: ReactElement;
  empty: ReactElement;
}

function tick(): void {
  void selectionAsync();
}

function tickFromUiThread(): void {
  'worklet';
  scheduleOnRN(tick);
}

/** A virtualised list whose `DragRow`s can be reordered. It scrolls by itself near its edges. */
export function DragList<Item extends { id: string }>({
  label,
  items,
  renderItem,
  onMove,
  header,
  empty,
}: DragListProps<Item>): ReactElement {
  const clearance = useBottomClearance();
  // Vertical only, which leaves sideways swipes to the rows and to going back.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-8, 8]));

  return (
    <ReorderableList
      aria-label={label}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onReorder={({ from, to }) => items[from] && onMove(items[from].id, to)}
      onIndexChange={tickFromUiThread}
      panGesture={pan}
      autoscrollThresholdOffset={{ end: clearance }}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: clearance }}
    />
  );
}
