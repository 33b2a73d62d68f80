import type { RangeEdge } from '@creator/video-editing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { MIN_TOUCH_SIZE, radii } from '../../../design-system/layout.ts';
import { useTheme } from '../../../design-system/theme.tsx';

const GRIP_WIDTH = 14;

type RangeHandleProps = {
  edge: RangeEdge;
  /** The edge's distance from the left of the track, in points. */
  offset: number;
  color: string;
  /** Both receive the distance in points from where the drag began. */
  onDrag: (translation: number) => void;
  onDrop: (translation: number) => void;
};

/** Lies outside the range, so that the two handles of a short range do not overlap. `EdgeStepper` is its accessible alternative. */
export function RangeHandle({ edge, offset, color, onDrag, onDrop }: RangeHandleProps): ReactNode {
  const { colors } = useTheme();
  const isStart = edge === 'startMs';
  const panGesture = usePanGesture({
    runOnJS: true,
    minDistance: 1,
    onUpdate: ({ translationX }) => onDrag(translationX),
    onDeactivate: ({ translationX }) => onDrop(translationX),
  });

  return (
    <View aria-hidden style={[styles.handle, { left: isStart ? offset - MIN_TOUCH_SIZE : offset }]}>
      <GestureDetector gesture={panGesture}>
        <View
          testID={`range-handle-${edge}`}
          collapsable={false}
          style={[commonStyles.fill, { alignItems: isStart ? 'flex-end' : 'flex-start' }]}
        >
          <View
            style={[
              commonStyles.centered,
              styles.grip,
              isStart ? styles.startGrip : styles.endGrip,
              { backgroundColor: color },
            ]}
          >
            <View style={[styles.notch, { backgroundColor: colors.textOnFill }]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_SIZE },
  grip: { flex: 1, width: GRIP_WIDTH },
  startGrip: { borderTopLeftRadius: radii.tag, borderBottomLeftRadius: radii.tag },
  endGrip: { borderTopRightRadius: radii.tag, borderBottomRightRadius: radii.tag },
  notch: { width: 2.5, height: 20, borderRadius: radii.full },
});
