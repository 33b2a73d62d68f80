import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { SwitchRow } from '../../design-system/SwitchRow.tsx';
import { Title } from '../../design-system/Title.tsx';
import { usePermission } from '../../device/system/usePermission.ts';
import { REMINDER_LEAD_MINUTES } from '../../domain/listReminders.ts';
import { useTier } from '../../operations/billing/useTier.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

const REMINDER_ROWS = [
  { settingName: 'hasFilmReminders', icon: Video, title: 'Filming', subtitle: 'Times you set to film' },
  {
    settingName: 'hasPostSlotReminders',
    icon: CalendarDays,
    title: 'Week plan',
    subtitle: 'Posts you still need to make',
  },
  {
    settingName: 'hasScheduledPostReminders',
    icon: Send,
    title: 'Scheduled posts',
    subtitle: 'A last chance to change one',
  },
] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { store, services } = useRuntime();
  const tier = useTier();
  const settings = useAppState((state) => state.notificationSettings);
  const { status, requestPermission } = usePermission('notifications');
  const { openSettings } = services.permissions;
  const isBlocked = status === 'denied' || status === 'undetermined';
  const alertStatusText = isBlocked ? 'Off' : 'On';

  return (
    <Screen header={<NavigationBar />}>
      <Title>Notifications</Title>
      {isBlocked && (
        <StatusBanner
          severity="warning"
          icon={BellOff}
          title="Notifications are off"
          message="Reminders only show in the app, on Today and in Calendar."
          action={
            status === 'denied'
              ? { label: 'Settings', onPress: openSettings }
              : { label: 'Turn on', onPress: requestPermission }
          }
        />
      )}
      <GroupedList title="Reminders" footnote={`They arrive ${REMINDER_LEAD_MINUTES} minutes ahead, even offline.`}>
        {REMINDER_ROWS.map(({ settingName, ...rowProps }) => (
          <SwitchRow
            key={settingName}
            {...rowProps}
            isOn={settings[settingName]}
            onChange={(isOn) => store.saveValue('notificationSettings', { ...settings, [settingName]: isOn })}
          />
        ))}
      </GroupedList>
      <GroupedList title="Alerts" footnote="A post that fails always shows on Today too.">
        <ListRow
          icon={CircleAlert}
          title="Post results"
          subtitle="Posted, failed or needs a relink"
          value={alertStatusText}
        />
        {tier === 'studio' && (
          <ListRow
            icon={MessageSquare}
            title="Client reviews"
            subtitle="Comments and approvals"
            value={alertStatusText}
          />
        )}
      </GroupedList>
      {status === 'granted' && (
        <GroupedList>
          <ListRow icon={Settings} title="Sounds and banners" subtitle="In iPhone Settings" onPress={openSettings} />
        </GroupedList>
      )}
    </Screen>
  );
}
