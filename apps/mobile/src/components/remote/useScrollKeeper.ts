import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

type Scroller = Pick<FlashListRef<unknown>, 'scrollToOffset'>;

export interface ScrollKeeper extends Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  ref: (list: Scroller | null) => void;
}

/** For lists that take turns under one header: each starts where the last one was scrolled to. */
export function useScrollKeeper(): ScrollKeeper {
  const list = useRef<Scroller>(null);
  const offset = useRef(0);
  return {
    ref(mounted) {
      list.current = mounted;
    },
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: () => list.current?.scrollToOffset({ offset: offset.current, animated: false }),
  };
}
