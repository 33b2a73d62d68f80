import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';

const MIN_SCROLLING_STAGE_HEIGHT = 220;

type StageLayout = {
  isScrollable: boolean;
  stageProps: Pick<ViewProps, 'style' | 'onLayout'>;
  /** For each column of tool buttons. */
  measureTools: (event: LayoutChangeEvent) => void;
};

/**
 * The stage is the preview with the tool buttons beside it. It fills the height that the controls and banners leave.
 * When that is less than its buttons need, or the text is large, it has a fixed height and the screen scrolls.
 */
export function useStageLayout(): StageLayout {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [toolsHeight, setToolsHeight] = useState(0);
  const isScrollable = useWindowDimensions().fontScale > CONTROL_MAX_FONT_SCALE || availableHeight < toolsHeight;

  function measureStage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view that is not displayed has no size.
    if (layout.width > 0) setAvailableHeight(layout.height);
  }

  return {
    isScrollable,
    stageProps: isScrollable
      ? { style: { height: Math.max(MIN_SCROLLING_STAGE_HEIGHT, toolsHeight) } }
      : { style: commonStyles.fill, onLayout: measureStage },
    measureTools: ({ nativeEvent: { layout } }) => setToolsHeight((height) => Math.max(height, layout.height)),
  };
}
