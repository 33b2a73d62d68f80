import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ComponentRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../../design-system/layout.ts';

/** Keeps the view clear of the list's faded edges. */
const EDGE_MARGIN = spacing.md;

export type ViewHandle = ComponentRef<typeof View>;

type ScrollIntoView = {
  /** For a view with the same frame as the list. */
  viewportRef: RefObject<ViewHandle | null>;
  /** For the list's `onScroll`. */
  saveScrollOffset: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Scrolls the shortest distance that shows all of `view`, a descendant of a list item. */
  scrollIntoView: (view: ViewHandle | null) => void;
};

export function useScrollIntoView<Item>(listRef: RefObject<FlashListRef<Item> | null>): ScrollIntoView {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<ViewHandle>(null);
  const scrollOffsetRef = useRef(0);

  const scrollIntoView = useCallback(
    (view: ViewHandle | null) => {
      view?.measureInWindow((_left, top, _width, height) => {
        viewportRef.current?.measureInWindow((_viewportLeft, viewportTop, _viewportWidth, viewportHeight) => {
          const topOverflow = Math.max(0, viewportTop + EDGE_MARGIN - top);
          const bottomOverflow = Math.max(0, top + height + EDGE_MARGIN - viewportTop - viewportHeight);
          const offset = Math.max(0, scrollOffsetRef.current + bottomOverflow - topOverflow);
          listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
        });
      });
    },
    [listRef, isMotionReduced],
  );

  function saveScrollOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return { viewportRef, saveScrollOffset, scrollIntoView };
}
