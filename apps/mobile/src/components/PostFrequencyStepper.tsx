import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../design-system/colors.ts';
import { commonStyles } from '../design-system/commonStyles.ts';
import { IconButton } from '../design-system/IconButton.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { ScrubArea } from '../design-system/ScrubArea.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { useServices } from '../device/useServices.ts';
import { MAX_POSTS_PER_WEEK } from '../domain/profile.ts';

const BUTTON_SIZE = 56;
const POST_COUNTS = Array.from({ length: MAX_POSTS_PER_WEEK }, (_, index) => index + 1);

type PostFrequencyStepperProps = { postsPerWeek: number; onChange: (postsPerWeek: number) => void };

/** The buttons step by one, and the scale follows a tap or a drag. */
export function PostFrequencyStepper({ postsPerWeek, onChange }: PostFrequencyStepperProps): ReactNode {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const unit = postsPerWeek === 1 ? 'post a week' : 'posts a week';
  const valueText = `${postsPerWeek} ${unit}`;

  function selectCount(count: number): void {
    if (count === postsPerWeek || !POST_COUNTS.includes(count)) return;
    playHaptic('selection');
    onChange(count);
  }

  function getDotColor(count: number): ColorName {
    if (count === postsPerWeek) return 'accent';
    return count < postsPerWeek ? 'textPrimary' : 'surfaceRaised';
  }

  return (
    <View>
      <Row justify="space-between" style={styles.stepper}>
        <IconButton
          icon={Minus}
          accessibilityLabel="Fewer posts"
          variant="raised"
          size={BUTTON_SIZE}
          isDisabled={postsPerWeek === 1}
          onPress={() => selectCount(postsPerWeek - 1)}
        />
        <View accessible aria-label={valueText} style={[commonStyles.centered, commonStyles.shrink]}>
          <Text variant="numeral">{postsPerWeek}</Text>
          <Text variant="callout" color="textSecondary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {unit}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel="More posts"
          variant="raised"
          size={BUTTON_SIZE}
          isDisabled={postsPerWeek === MAX_POSTS_PER_WEEK}
          onPress={() => selectCount(postsPerWeek + 1)}
        />
      </Row>
      <ScrubArea
        accessibilityLabel="Posting pace"
        valueText={valueText}
        onScrub={(ratio) => selectCount(Math.max(1, Math.ceil(ratio * MAX_POSTS_PER_WEEK)))}
        onStep={(direction) => selectCount(postsPerWeek + direction)}
        style={styles.scale}
      >
        <Row gap={0} justify="space-around">
          {POST_COUNTS.map((count) => (
            <View key={count} style={[styles.dot, { backgroundColor: colors[getDotColor(count)] }]} />
          ))}
        </Row>
      </ScrubArea>
      <Row aria-hidden justify="space-between" style={styles.scaleLabels}>
        {[1, MAX_POSTS_PER_WEEK].map((count) => (
          <Text key={count} variant="footnote" color="textTertiary" align="center" style={styles.scaleLabel}>
            {count}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.xxl },
  scale: { marginTop: spacing.sm, marginHorizontal: -spacing.xs },
  dot: { width: 18, height: 18, borderRadius: radii.full },
  scaleLabels: { marginTop: -6, pointerEvents: 'none' },
  scaleLabel: { minWidth: 18 },
});
