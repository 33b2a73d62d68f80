import dayjs from 'dayjs';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { addDays, DAYS_PER_WEEK, getLocalDate } from '../../domain/localDate.ts';
import type { IdeaAction } from '../../domain/selectNextAction.ts';
import { startCapture } from '../../operations/capture/startCapture.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { ActionCard, ActionLabel } from './ActionCard.tsx';
import { ContinuationRow } from './ContinuationRow.tsx';

type CaptureActionCardProps = { continuation: IdeaAction | null; isCompact: boolean };

/** Prompts a capture for the next post slot that has no idea, and offers unfinished work below it. */
export function CaptureActionCard({ continuation, isCompact }: CaptureActionCardProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const today = getLocalDate(useCurrentTime());
  const postSlot = usePostSlots().find(({ status, idea }) => status === 'open' && idea === null);

  return (
    <View style={continuation && { borderRadius: radii.sheet, backgroundColor: colors.surface }}>
      <ActionCard
        videoHookType={postSlot?.videoHookType}
        icon={Lightbulb}
        label={
          <ActionLabel>
            {postSlot ? `Capture for ${formatUpcomingDay(getLocalDate(postSlot.scheduledAt), today)}` : 'Capture next'}
          </ActionLabel>
        }
        title={postSlot?.contentType ?? 'Get one ahead'}
        isCompact={isCompact || continuation !== null}
      >
        <Text variant="callout" color="textOnFill" numberOfLines={5} style={commonStyles.fill}>
          {postSlot?.prompt ?? 'What did someone ask you this week?'}
        </Text>
        <Button
          label="Say it"
          variant="onFill"
          size={isCompact ? 'small' : 'large'}
          icon={Mic}
          onPress={() => startCapture(runtime, { mode: 'voice', postSlotId: postSlot?.id })}
        />
      </ActionCard>
      {continuation && <ContinuationRow action={continuation} />}
    </View>
  );
}

function formatUpcomingDay(date: string, today: string): string {
  if (date === today) return 'today';
  if (date === addDays(today, 1)) return 'tomorrow';
  return dayjs(date).format(date < addDays(today, DAYS_PER_WEEK) ? 'dddd' : 'MMM D');
}
