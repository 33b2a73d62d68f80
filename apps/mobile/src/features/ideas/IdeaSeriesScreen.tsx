import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { ScreenList } from '../../design-system/ScreenList.tsx';
import { SelectionMark } from '../../design-system/SelectionMark.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import { Text } from '../../design-system/Text.tsx';
import { formatCount } from '../../domain/formatCount.ts';
import { setIdeaSeries } from '../../operations/ideas/updateIdea.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectActiveBrand, selectBrandIdeas } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { promptForNewSeries, showSeriesMenu } from './seriesDialogs.ts';

type SeriesOptionProps = {
  name: string;
  detail?: string;
  isSelected: boolean;
  onSelect: () => void;
  trailing?: ReactNode;
};

function SeriesOption({ name, detail, isSelected, onSelect, trailing }: SeriesOptionProps): ReactNode {
  return (
    <Row>
      <PressableScale
        role="radio"
        aria-checked={isSelected}
        haptic="selection"
        onPress={onSelect}
        style={styles.option}
      >
        <SelectionMark isSelected={isSelected} />
        <View style={commonStyles.fill}>
          <Text>{name}</Text>
          {detail !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      </PressableScale>
      {trailing}
    </Row>
  );
}

export function IdeaSeriesScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const { ideaId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const ideas = useAppState(selectBrandIdeas);
  const allSeries = useAppState((state) => selectActiveBrand(state).series);
  const idea = ideas.find(({ id }) => id === ideaId);
  if (!idea) return null;

  const hasSeries = allSeries.length > 0;

  function selectSeries(seriesId: string | null): void {
    setIdeaSeries(runtime, ideaId, seriesId);
    navigation.goBack();
  }

  async function createSeries(): Promise<void> {
    const seriesId = await promptForNewSeries(runtime);
    if (seriesId !== null) selectSeries(seriesId);
  }

  return (
    <PageSheet
      title="Series"
      subtitle={idea.title}
      isScrollable={!hasSeries}
      footer={
        <Button label="New series" icon={Plus} variant={hasSeries ? 'secondary' : 'primary'} onPress={createSeries} />
      }
    >
      {hasSeries ? (
        <ScreenList
          data={allSeries}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Separator}
          contentContainerStyle={commonStyles.screenMargins}
          ListHeaderComponent={
            <>
              <SeriesOption name="No series" isSelected={idea.seriesId === null} onSelect={() => selectSeries(null)} />
              <Separator />
            </>
          }
          renderItem={({ item: series }) => (
            <SeriesOption
              name={series.name}
              detail={formatCount(ideas.filter(({ seriesId }) => seriesId === series.id).length, 'idea')}
              isSelected={series.id === idea.seriesId}
              onSelect={() => selectSeries(series.id)}
              trailing={
                <IconButton
                  icon={Ellipsis}
                  accessibilityLabel={`Rename or delete ${series.name}`}
                  onPress={() => showSeriesMenu(runtime, series)}
                />
              }
            />
          )}
        />
      ) : (
        <EmptyState icon={Layers} title="No series yet" message="Keep ideas on one theme together." />
      )}
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
});
