import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../design-system/Chip.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { formatClockTime } from '../../../domain/clockTime.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { listScriptTakes } from '../../../domain/take.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useScriptEditor } from './useScriptEditor.ts';

/** Links to the script's takes and to the idea's upcoming film slot, where they exist. */
export function FilmingLinks(): ReactNode {
  const navigation = useNavigation();
  const { ideaId, scriptId } = useScriptEditor().reference;
  const takeCount = useAppState((state) => listScriptTakes(state.ideas.get(ideaId)?.takes ?? [], scriptId).length);
  const filmSlot = useAppState((state) => state.ideas.get(ideaId)?.filmSlots.find((slot) => !slot.isCompleted));
  if (takeCount === 0 && !filmSlot) return null;
  return (
    <Row style={styles.links}>
      {takeCount > 0 && (
        <Chip
          icon={Film}
          label={formatCount(takeCount, 'take')}
          onPress={() => navigation.navigate('Takes', { ideaId, scriptId })}
        />
      )}
      {filmSlot && (
        <Chip
          icon={CalendarClock}
          label={`Film ${dayjs(filmSlot.scheduledAt).format('MMM D')}, ${formatClockTime(filmSlot.scheduledAt)}`}
          onPress={() => navigation.navigate('ScheduleFilming', { ideaId, filmSlotId: filmSlot.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { flexWrap: 'wrap', paddingVertical: spacing.xs } });
