import { sizes, space } from '@cratefold/theme';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that lets content scroll clear of the floating tab bar and the home bar. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + sizes.tabBar + space.section;
}

export function List<Item>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default would keep a new first row out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}

/** Under a focused field: room for its error and for the button that follows it. */
const ROOM_ABOVE_KEYBOARD = 120;

/** A padded page of fields or cards that keeps the focused field above the keyboard. */
export function Page({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
