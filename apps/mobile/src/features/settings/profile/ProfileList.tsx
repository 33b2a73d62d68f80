import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import type { ProfileQuestion } from '../../../components/profileQuestions.ts';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { NICHE_LIBRARY } from '../../../domain/niches/nicheLibrary.ts';
import type { BlockedStage } from '../../../domain/profile.ts';
import { parseTopics } from '../../../domain/topics.ts';
import { requireWritableBrand } from '../../../operations/brands/requireWritableBrand.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { selectActiveBrand, selectProfile } from '../../../store/selectors.ts';
import { useAppState } from '../../../store/useAppState.ts';

const STAGE_NAMES: Record<BlockedStage, string> = {
  scripting: 'Scripting',
  filming: 'Filming',
  editing: 'Editing',
  posting: 'Posting',
};

export function ProfileList(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const brand = useAppState(selectActiveBrand);
  const { postsPerWeek, blockedStage } = useAppState(selectProfile);
  const openQuestion = (question: ProfileQuestion): void => navigation.navigate('ProfileAnswer', { question });

  async function openBrandQuestion(question: ProfileQuestion): Promise<void> {
    if (await requireWritableBrand(runtime, brand.id)) openQuestion(question);
  }

  return (
    <GroupedList title="Your content">
      <ListRow
        icon={Compass}
        title="Niche"
        value={NICHE_LIBRARY[brand.niche].label}
        onPress={() => openBrandQuestion('niche')}
      />
      <ListRow
        icon={MessageCircle}
        title="Topics"
        value={formatCount(parseTopics(brand.topics).length, 'topic')}
        onPress={() => openBrandQuestion('topics')}
      />
      <ListRow
        icon={CalendarDays}
        title="Pace and platforms"
        value={`${postsPerWeek} a week`}
        onPress={() => openQuestion('frequency')}
      />
      <ListRow
        icon={Hourglass}
        title="Where you get stuck"
        value={STAGE_NAMES[blockedStage]}
        onPress={() => openQuestion('blockedStage')}
      />
      <ListRow icon={AudioLines} title="Your voice" onPress={() => navigation.navigate('Voice')} />
    </GroupedList>
  );
}
