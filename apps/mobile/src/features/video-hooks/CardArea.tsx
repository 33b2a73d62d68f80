import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import type { CardSize } from './VideoHookCard.tsx';

const MAX_CARD_HEIGHT = 490;

/** Fills the free space, and centres cards of the size that fits. The margins keep them clear of the swipe-back edge. */
export function CardArea({ renderCards }: { renderCards: (size: CardSize) => ReactNode }): ReactNode {
  const windowSize = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(windowSize.height * 0.58);
  return (
    <View
      style={[commonStyles.fill, commonStyles.centered]}
      onLayout={(event) => {
        const { height } = event.nativeEvent.layout;
        if (height > 0) setAreaHeight(height);
      }}
    >
      {renderCards({
        width: windowSize.width - 2 * spacing.xxxl,
        height: Math.min(MAX_CARD_HEIGHT, areaHeight - 2 * spacing.xl),
      })}
    </View>
  );
}
