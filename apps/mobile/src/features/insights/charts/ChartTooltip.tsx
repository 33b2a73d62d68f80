import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../../design-system/Icon.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';

export const TOOLTIP_HEIGHT = 26;

type ChartTooltipProps = {
  label: string;
  detail?: string;
  icon?: IconComponent;
  centerX: number;
  top: number;
  /** The tooltip stays within this width. */
  chartWidth: number;
};

export function ChartTooltip({ label, detail, icon, centerX, top, chartWidth }: ChartTooltipProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(chartWidth - width, centerX - width / 2));
  return (
    <Row
      gap={spacing.xs}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.tooltip,
        width === 0 && styles.unmeasured,
        { top, transform: [{ translateX: left }], backgroundColor: colors.textPrimary },
      ]}
    >
      {icon && <Icon icon={icon} size={14} color="textInverse" strokeWidth={2.5} />}
      <Text variant="footnoteStrong" color="textInverse" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="textInverse" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          · {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    left: 0,
    height: TOOLTIP_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
});
