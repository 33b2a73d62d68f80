import dayjs from 'dayjs';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeInDown, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { commonStyles } from '../design-system/commonStyles.ts';
import { spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Separator } from '../design-system/Separator.tsx';
import { Text } from '../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { getLocalDate } from '../domain/localDate.ts';
import type { PostSlot } from '../domain/weekPlan.ts';

const STAGGER_DELAY_MS = 60;
const REDUCED_MOTION_FADE = FadeIn.duration(150).reduceMotion(ReduceMotion.Never);
const DAY_LABEL_WIDTH = 52;

type PostSlotAgendaProps<Slot> = {
  dates: readonly string[];
  today: string;
  /** Earliest first. Slots on other dates are left out. */
  postSlots: readonly Slot[];
  renderSlot: (postSlot: Slot) => ReactNode;
};

/** A row for each local date, with its post slots or a rest line. */
export function PostSlotAgenda<Slot extends PostSlot>({
  dates,
  today,
  postSlots,
  renderSlot,
}: PostSlotAgendaProps<Slot>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const labelWidth = DAY_LABEL_WIDTH * Math.min(fontScale, CONTROL_MAX_FONT_SCALE);
  const slotDates = postSlots.map(({ scheduledAt }) => getLocalDate(scheduledAt));

  return (
    <View style={styles.list}>
      {dates.map((date, dayIndex) => {
        const daySlots = postSlots.filter((_, index) => slotDates[index] === date);
        const labelColor = daySlots.length > 0 ? 'textPrimary' : 'textTertiary';
        return (
          <Animated.View
            key={date}
            entering={isMotionReduced ? REDUCED_MOTION_FADE : FadeInDown.delay(dayIndex * STAGGER_DELAY_MS)}
            style={styles.day}
          >
            <Text
              aria-label={dayjs(date).format('dddd, MMMM D')}
              variant="calloutStrong"
              color={date === today ? 'accentText' : labelColor}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={[{ width: labelWidth }, daySlots.length > 1 ? styles.firstSlotLabel : styles.centeredLabel]}
            >
              {date === today ? 'Today' : dayjs(date).format('ddd')}
            </Text>
            <View style={[commonStyles.fill, styles.list]}>
              {daySlots.map((postSlot) => (
                <Fragment key={postSlot.id}>{renderSlot(postSlot)}</Fragment>
              ))}
              {daySlots.length === 0 && <RestLine />}
            </View>
          </Animated.View>
        );
      })}
    </View>
  );
}

function RestLine(): ReactNode {
  return (
    <Row gap={spacing.md} style={styles.restLine}>
      <Text variant="footnote" color="textTertiary">
        Rest
      </Text>
      <View style={commonStyles.fill}>
        <Separator />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  day: { flexDirection: 'row' },
  firstSlotLabel: { marginTop: 30 },
  centeredLabel: { alignSelf: 'center' },
  restLine: { minHeight: 30 },
});
