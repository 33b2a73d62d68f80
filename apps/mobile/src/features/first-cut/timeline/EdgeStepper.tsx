import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { radii } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';

const STEP_MS = 100;

/** Such as "0:04.2". */
function formatPreciseTime(timeMs: number): string {
  const tenthCount = Math.round(timeMs / 100);
  return `${formatDuration(Math.floor(tenthCount / 10) * 1000)}.${tenthCount % 10}`;
}

type EdgeStepperProps = { label: string; timeMs: number; onChange: (timeMs: number) => void };

export function EdgeStepper({ label, timeMs, onChange }: EdgeStepperProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={0} style={[styles.stepper, { backgroundColor: colors.surface }]}>
      <IconButton icon={Minus} accessibilityLabel={`${label} earlier`} onPress={() => onChange(timeMs - STEP_MS)} />
      <View accessible style={[commonStyles.fill, commonStyles.centered]}>
        <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text variant="calloutStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.time}>
          {formatPreciseTime(timeMs)}
        </Text>
      </View>
      <IconButton icon={Plus} accessibilityLabel={`${label} later`} onPress={() => onChange(timeMs + STEP_MS)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, borderRadius: radii.full },
  time: { fontVariant: ['tabular-nums'] },
});
