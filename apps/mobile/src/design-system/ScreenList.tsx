import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ScrollFade } from './ScrollFade.tsx';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onScroll' | 'onContentSizeChange'> & {
  ref?: Ref<FlashListRef<Item>>;
};

/** A virtualized list that fills a screen or page sheet with `isScrollable={false}`. */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactNode {
  return (
    <ScrollFade>
      {(scrollHandlers) => (
        <FlashList
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...listProps}
          {...scrollHandlers}
        />
      )}
    </ScrollFade>
  );
}
