import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockedFeature } from '../../components/LockedFeature.tsx';
import { VideoHookTile } from '../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Chip } from '../../design-system/Chip.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { addDays } from '../../domain/localDate.ts';
import { selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { AGENDA_THUMBNAIL_SIZE, AgendaRow } from './AgendaRow.tsx';
import { DayLabel } from './DayLabel.tsx';
import { PlannedGlyph } from './PlannedGlyph.tsx';

const BENEFITS = [
  { icon: CalendarDays, label: 'Filming and posts, by week or month' },
  { icon: Send, label: 'Posts go out even if your phone is off' },
  { icon: CalendarClock, label: 'Move every platform in one go' },
];

export function LockedCalendar({ today }: { today: string }): ReactNode {
  const navigation = useNavigation();
  const weekPlanLink = <Chip label="Your week plan" onPress={() => navigation.navigate('WeekPlan')} />;
  return (
    <LockedFeature
      header={<LargeTitleHeader title="Calendar" trailing={weekPlanLink} />}
      requiredTier="pro"
      reason="calendar"
      illustration={<CalendarIllustration today={today} />}
      title={'Plan it once.\nWe post it on time.'}
      benefits={BENEFITS}
    />
  );
}

function CalendarIllustration({ today }: { today: string }): ReactNode {
  const platforms = useAppState((state) => selectProfile(state).platforms);
  const renderDay = (dayOffset: number, row: ReactNode): ReactNode => (
    <Row gap={spacing.md}>
      <DayLabel date={addDays(today, dayOffset)} isToday={dayOffset === 0} />
      <View style={commonStyles.fill}>{row}</View>
    </Row>
  );

  return (
    <View style={styles.illustration}>
      {renderDay(
        0,
        <AgendaRow
          variant="filled"
          fill={VIDEO_HOOK_TYPE_STYLES.contrarian.fill}
          leading={<Icon icon={Video} size={22} color="textOnFill" />}
          title="Your next shoot"
          detail="With its script ready"
        />,
      )}
      {renderDay(
        1,
        <AgendaRow
          variant="card"
          leading={<VideoHookTile type="howTo" {...AGENDA_THUMBNAIL_SIZE} />}
          title="Your finished video"
          detail="Posts itself"
          platforms={platforms}
        />,
      )}
      {renderDay(
        2,
        <AgendaRow
          variant="outline"
          leading={<PlannedGlyph type="story" size={24} />}
          title="What to make next"
          detail="From your plan"
        />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { gap: spacing.sm } });
