import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

/** A drag that moves this far vertically first scrolls the screen instead. */
const ACTIVATION_DISTANCE = 8;

type ChartScrubAreaProps = {
  accessibilityLabel: string;
  /** What VoiceOver reads for the selected position. */
  valueText: string;
  /** `positionRatio` runs from 0 at the left edge to 1 at the right edge. */
  onScrub: (positionRatio: number) => void;
  /** VoiceOver's alternative to the drag. */
  onStep: (direction: 1 | -1) => void;
  renderChart: (width: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Lets a drag, a tap or VoiceOver select a horizontal position of a chart. */
export function ChartScrubArea({
  accessibilityLabel,
  valueText,
  onScrub,
  onStep,
  renderChart,
  style,
}: ChartScrubAreaProps): ReactNode {
  const [width, setWidth] = useState(0);
  const scrubTo = ({ x }: { x: number }): void => onScrub(Math.min(1, Math.max(0, x / Math.max(1, width))));
  const panGesture = usePanGesture({
    testID: 'chart-scrub',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: scrubTo,
    onUpdate: scrubTo,
  });
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: scrubTo });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={style}
      >
        {renderChart(width)}
      </View>
    </GestureDetector>
  );
}
