import { useRef, type ComponentRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../../design-system/layout.ts';
import type { ScrollViewHandle } from '../../../design-system/ScreenBody.tsx';

type ViewHandle = ComponentRef<typeof View>;

type SectionScroll = {
  scrollViewRef: RefObject<ScrollViewHandle | null>;
  /** For the view that wraps all of the scroll view's content. */
  contentRef: RefObject<ViewHandle | null>;
  createSectionRef: (sectionId: string) => RefCallback<ViewHandle>;
  scrollToSection: (sectionId: string) => void;
};

export function useSectionScroll(): SectionScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewHandle>(null);
  const contentRef = useRef<ViewHandle>(null);
  const sectionsRef = useRef(new Map<string, ViewHandle | null>());

  return {
    scrollViewRef,
    contentRef,
    createSectionRef: (sectionId) => (section) => {
      sectionsRef.current.set(sectionId, section);
    },
    scrollToSection: (sectionId) => {
      if (!contentRef.current) return;
      sectionsRef.current.get(sectionId)?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - spacing.lg, animated: !isMotionReduced });
      });
    },
  };
}
