import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandSwitcher } from '../../components/BrandSwitcher.tsx';
import { CaptureLauncher } from '../../components/CaptureLauncher.tsx';
import { DueReminderBanner } from '../../components/DueReminderBanner.tsx';
import { RelinkBanners } from '../../components/RelinkBanners.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { useDueReminders } from '../../operations/notifications/useDueReminders.ts';
import { selectPostsNeedingRelink } from '../../operations/publishing/selectPostsNeedingRelink.ts';
import { useAppState } from '../../store/useAppState.ts';
import { NextActionCard } from './NextActionCard.tsx';
import { OutboxLink } from './OutboxLink.tsx';
import { selectOutboxSummary } from './selectOutboxSummary.ts';
import { StreakSummary } from './StreakSummary.tsx';
import { useWeekPlanning } from './useWeekPlanning.ts';

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const { failureMessage, pendingMessage } = useAppState(selectOutboxSummary);
  const hasOutboxMessage = failureMessage !== null || pendingMessage !== null;
  const hasRelinkBanner = useAppState((state) => selectPostsNeedingRelink(state).length > 0);
  const dueReminders = useDueReminders();
  const isCardCompact = isCompact || hasRelinkBanner || dueReminders.length > 0;
  const openOutbox = (): void => navigation.navigate('Outbox');
  useWeekPlanning();

  return (
    <Screen
      header={<LargeTitleHeader title="Today" trailing={<BrandSwitcher />} />}
      footer={
        <View style={!isCompact && styles.launcher}>
          <CaptureLauncher
            caption={isCardCompact && hasOutboxMessage ? null : 'Got an idea? Say it.'}
            size={getRecordDotSize(isCompact, hasOutboxMessage)}
          />
        </View>
      }
      contentStyle={isCompact ? styles.compactContent : styles.content}
    >
      <StreakSummary isCompact={isCompact} />
      <View style={styles.actions}>
        {failureMessage !== null && (
          <StatusBanner
            severity="danger"
            icon={CircleAlert}
            title={failureMessage}
            action={{ label: 'Review', onPress: openOutbox }}
          />
        )}
        <RelinkBanners />
        {dueReminders.map((reminder) => (
          <DueReminderBanner key={reminder.id} reminder={reminder} />
        ))}
        <NextActionCard isCompact={isCardCompact} />
        {failureMessage === null && pendingMessage !== null && (
          <OutboxLink label={pendingMessage} onPress={openOutbox} />
        )}
      </View>
    </Screen>
  );
}

/** The dot stays on the screen, so it gives up height to the content above it. */
function getRecordDotSize(isCompact: boolean, hasOutboxMessage: boolean): number {
  if (isCompact) return hasOutboxMessage ? 64 : 72;
  return hasOutboxMessage ? 80 : 104;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.xs, paddingBottom: 0 },
  compactContent: { gap: spacing.md, paddingTop: 0, paddingBottom: 0 },
  actions: { gap: spacing.sm },
  launcher: { marginBottom: spacing.sm },
});
