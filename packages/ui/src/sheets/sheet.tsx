import { colors, radii, space } from '@cratefold/theme';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />;
}

/** Open for as long as it is rendered. Its content is drawn outside the screen's navigation context. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      // A sheet that has given way to another reports its dismissal late, and must not close that one.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      accessible={false}
      topInset={top + space.section}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          style={[styles.content, { paddingBottom: Math.max(bottom, keyboardHeight) + space.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton bare icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { backgroundColor: colors.faint },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
