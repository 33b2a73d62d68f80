import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { describeTabPosition } from './describeTabPosition.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { calculateHitSlop, radii } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from './typography.ts';

const SEGMENT_HEIGHT = 34;
const SEGMENT_HIT_SLOP = { top: calculateHitSlop(SEGMENT_HEIGHT), bottom: calculateHitSlop(SEGMENT_HEIGHT) };

export type Segment<Value> = { value: Value; label: string; icon?: IconComponent };

type SegmentedControlProps<Value> = {
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => unknown;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  segments,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.segmentTrack }, style]}>
      {segments.map(({ value, label, icon }, index) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <PressableScale
            key={label}
            role="tab"
            aria-selected={isSelected}
            accessibilityValue={{ text: describeTabPosition(index, segments.length) }}
            haptic="selection"
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.segmentSelected }]}
          >
            {icon && <Icon icon={icon} size={15} color={color} />}
            <Text
              variant="footnoteStrong"
              color={color}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              numberOfLines={1}
            >
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.full },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: 15,
    borderRadius: radii.full,
  },
});
