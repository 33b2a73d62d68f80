import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { calculateHitSlop, MIN_TOUCH_SIZE, radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE, typography } from '../../design-system/typography.ts';
import { selectUserPosts } from '../../operations/publishing/selectUserPosts.ts';
import { useAppState } from '../../store/useAppState.ts';
import type { PeriodUnit } from './calendarPeriod.ts';

const BUTTON_SIZE = 36;
/** It extends upward, because the list below the toolbar takes the touches there. */
const TODAY_HIT_SLOP = { top: MIN_TOUCH_SIZE - typography.footnote.lineHeight, left: spacing.md, right: spacing.md };
const STEPS = [
  { label: 'Previous', icon: ChevronLeft, offset: -1 },
  { label: 'Next', icon: ChevronRight, offset: 1 },
];

type PeriodToolbarProps = {
  unit: PeriodUnit;
  periodText: string;
  progressText: string;
  onStep: (offset: number) => void;
  /** Without it, the period contains today. */
  onShowToday?: () => void;
  /** Without it, there is no add button. */
  onAdd?: () => void;
};

export function PeriodToolbar({
  unit,
  periodText,
  progressText,
  onStep,
  onShowToday,
  onAdd,
}: PeriodToolbarProps): ReactNode {
  return (
    <Row style={[commonStyles.screenMargins, styles.toolbar]}>
      <View style={commonStyles.fill}>
        <Text variant="headline" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {periodText}
        </Text>
        <View style={styles.details}>
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {progressText}
          </Text>
          {onShowToday && (
            <PressableScale aria-label="Back to today" hitSlop={TODAY_HIT_SLOP} onPress={onShowToday}>
              <Text variant="footnoteStrong" color="accentText" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
                Today
              </Text>
            </PressableScale>
          )}
        </View>
      </View>
      {STEPS.map(({ label, icon, offset }) => (
        <PressableScale
          key={label}
          aria-label={`${label} ${unit}`}
          hitSlop={calculateHitSlop(BUTTON_SIZE)}
          onPress={() => onStep(offset)}
          style={[commonStyles.centered, styles.stepButton]}
        >
          <Icon icon={icon} size={22} color="textSecondary" />
        </PressableScale>
      ))}
      <OutboxButton />
      {onAdd && (
        <IconButton
          icon={Plus}
          size={BUTTON_SIZE}
          variant="inverse"
          accessibilityLabel="Add to calendar"
          onPress={onAdd}
        />
      )}
    </Row>
  );
}

function OutboxButton(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasFailedPost = useAppState((state) => selectUserPosts(state).some((post) => post.state === 'failed'));
  return (
    <View>
      <IconButton
        icon={Send}
        size={BUTTON_SIZE}
        accessibilityLabel={hasFailedPost ? 'Going out, a post needs you' : 'Going out'}
        onPress={() => navigation.navigate('Outbox')}
      />
      {hasFailedPost && <View style={[styles.badge, { backgroundColor: colors.danger }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: MIN_TOUCH_SIZE + spacing.xs, paddingBottom: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stepButton: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
