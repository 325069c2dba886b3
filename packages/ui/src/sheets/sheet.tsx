import { colors, radii, space } from '@cratefold/theme';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { Notice } from '../feedback/notice';
import { Text } from '../text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Closing then asks first, and a stray swipe or tap outside does not close it. */
  hasUnsaved?: boolean;
  onClose: () => void;
}

const DIMMING = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.7 };

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...DIMMING} />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...DIMMING} pressBehavior="none" />;
}

/** Open for as long as it is rendered. Its content is drawn outside the screen's navigation context. */
export function Sheet({ title, hasUnsaved, onClose, children }: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isAsking, setIsAsking] = useState(false);
  const askToClose = (): void => (hasUnsaved ? setIsAsking(true) : onClose());
  const onBack = useEffectEvent(askToClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // A sheet that has given way to another reports its dismissal late, and must not close that one.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      accessible={false}
      topInset={top + space.section}
      enablePanDownToClose={!hasUnsaved}
      backdropComponent={hasUnsaved ? InertBackdrop : ClosingBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // A sheet's field and button come last, so its end is what must stay above the keyboard.
        onContentSizeChange={() => keyboardHeight > 0 && scroller.current?.scrollToEnd()}
      >
        <View
          role="dialog"
          aria-modal
          style={[styles.content, { paddingBottom: Math.max(bottom, keyboardHeight) + space.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton bare icon="close" label="Close" onPress={askToClose} />
          </View>
          {isAsking && hasUnsaved && (
            <Notice text="What you typed is not saved.">
              <Button tone="ghost" label="Discard" onPress={onClose} />
            </Notice>
          )}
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
