import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { MemoPlayer } from '../../components/MemoPlayer.tsx';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { spacing } from '../../design-system/layout.ts';
import { ListRow } from '../../design-system/ListRow.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Title } from '../../design-system/Title.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getIdeaNextStep } from '../../domain/getIdeaNextStep.ts';
import type { Idea } from '../../domain/idea.ts';
import { getIdeaStatus } from '../../domain/ideaStatus.ts';
import { selectIdeaPosts } from '../../operations/ideas/selectIdeaPosts.ts';
import { useAppState } from '../../store/useAppState.ts';
import { formatIdeaTime } from './formatIdeaDate.ts';
import { IdeaBrandRow } from './IdeaBrandRow.tsx';
import { IdeaTextSection } from './IdeaTextSection.tsx';
import { IdeaWorkList } from './IdeaWorkList.tsx';
import { NextStepFooter } from './NextStepFooter.tsx';
import { PipelineProgress } from './PipelineProgress.tsx';
import { useIdeaEdits } from './useIdeaEdits.ts';
import { useIdeaMenu } from './useIdeaMenu.ts';

const MAX_LARGE_TITLE_LENGTH = 52;

function IdeaDetail({ idea }: { idea: Idea }): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const ideaId = idea.id;
  const posts = useAppState((state) => selectIdeaPosts(state, ideaId));
  const series = useAppState(({ brands }) => brands.get(idea.brandId)?.series.find(({ id }) => id === idea.seriesId));
  const hasSeveralBrands = useAppState(({ brands }) => brands.size > 1);
  const { editText, chooseSeries, writeScript } = useIdeaEdits(idea);
  const showMenu = useIdeaMenu(idea, () => navigation.goBack());
  const nextStep = getIdeaNextStep(idea, posts);

  const headerActions = (
    <>
      <IconButton icon={Pencil} accessibilityLabel="Edit" onPress={editText} />
      <IconButton icon={Ellipsis} accessibilityLabel="More actions" onPress={showMenu} />
    </>
  );

  return (
    <Screen
      header={<NavigationBar trailing={headerActions} />}
      footer={nextStep && <NextStepFooter ideaId={ideaId} step={nextStep} />}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <Title variant={idea.title.length > MAX_LARGE_TITLE_LENGTH ? 'title1' : 'largeTitle'}>{idea.title}</Title>
        <PipelineProgress status={getIdeaStatus(idea, posts)} dateText={formatIdeaTime(idea.createdAt, now)} />
      </View>
      <ReadOnlyBrandBanner brandId={idea.brandId} />
      {idea.memo && <MemoPlayer memo={idea.memo} />}
      <IdeaWorkList idea={idea} posts={posts} now={now} />
      <IdeaTextSection idea={idea} />
      <GroupedList>
        <ListRow icon={Layers} title="Series" value={series?.name ?? 'None'} onPress={chooseSeries} />
        {hasSeveralBrands && <IdeaBrandRow idea={idea} />}
        {idea.scripts.length === 0 && <ListRow icon={PenLine} title="Write my own script" onPress={writeScript} />}
      </GroupedList>
    </Screen>
  );
}

export function IdeaDetailScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const idea = useAppState(({ ideas }) => ideas.get(route.params.ideaId));
  return idea ? <IdeaDetail key={idea.id} idea={idea} /> : <DeletedRecordNotice noun="idea" />;
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl }, heading: { gap: spacing.lg } });
