import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { MenuItem } from '../../device/system/SystemServices.ts';
import { getReshotCoverage, suggestBestTake } from '../../domain/beatCoverage.ts';
import type { Take } from '../../domain/take.ts';
import { requireWritableBrand } from '../../operations/brands/requireWritableBrand.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { findCutOfTake } from '../../operations/first-cut/findCut.ts';
import { openFirstCut } from '../../operations/first-cut/openFirstCut.ts';
import { deleteTake } from '../../operations/takes/deleteTake.ts';
import { isVideoMissing } from '../../operations/takes/isVideoMissing.ts';
import { selectTake } from '../../operations/takes/selectTake.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { CoverageBar } from './reshoot/CoverageBar.tsx';
import { SelectedTake } from './SelectedTake.tsx';
import { TakeList } from './TakeList.tsx';
import { TakeRow } from './TakeRow.tsx';
import { useScriptTakes, type ScriptParams, type ScriptTakes } from './useScriptTakes.ts';
import { useTakeImport } from './useTakeImport.ts';

type MenuAction = MenuItem & { action: Action };

function Takes({ idea, script, takes, subject }: ScriptTakes): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { isImporting, importTake } = useTakeImport(subject);
  const isReadOnly = useIsBrandReadOnly(idea.brandId);
  // Every take of a read-only brand can be played, but the selection is not saved.
  const [viewedTakeId, setViewedTakeId] = useState(script.selectedTakeId);
  const selectedTakeId = isReadOnly ? viewedTakeId : script.selectedTakeId;
  const selectedTake = takes.find(({ id }) => id === selectedTakeId) ?? takes.at(-1);
  const hasCut = (take: Take): boolean => Boolean(findCutOfTake(idea, take.id));
  const hasVideo = (take: Take): boolean => !isVideoMissing(runtime.services.files, take);
  const isOutdated = (take: Take): boolean => take.scriptVersionId !== script.currentVersion.id;
  const bestTake = suggestBestTake(
    idea,
    takes.filter((take) => hasVideo(take) && !isOutdated(take)),
  );
  const openTeleprompter = (): Promise<void> =>
    runIdeaEdit(runtime, idea.id, () => navigation.navigate('Teleprompter', { ideaId: idea.id, scriptId: script.id }));
  const importVideo = (): Promise<void> => runIdeaEdit(runtime, idea.id, importTake);

  async function openCut(take: Take): Promise<void> {
    if (hasCut(take) || (await requireWritableBrand(runtime, idea.brandId)))
      await openFirstCut(runtime, idea.id, take.id);
  }

  async function showMenu(items: MenuAction[]): Promise<void> {
    const item = await runtime.services.dialogs.chooseMenuItem(items);
    await item?.action();
  }

  function createDeleteItem(take: Take): MenuAction {
    return {
      label: `Delete Take ${take.takeNumber}`,
      isDestructive: true,
      action: async () => {
        if ((await deleteTake(runtime, idea, take)) !== 'hasPendingPost') return;
        toast.error('A post still needs this take', { description: 'Cancel that post, or wait until it’s published.' });
      },
    };
  }

  if (!selectedTake) {
    const emptyFooter = (
      <>
        <Button label="Film a take" icon={Video} onPress={openTeleprompter} />
        <Button label="Import from Photos" variant="secondary" isLoading={isImporting} onPress={importVideo} />
      </>
    );
    return (
      <Screen header={<NavigationBar title="Takes" />} footer={emptyFooter}>
        <EmptyState
          icon={Video}
          title="No takes yet"
          message="Stumble all you like. First Cut removes the pauses and retakes."
        />
      </Screen>
    );
  }

  const menuItems = [{ label: 'Import from Photos', action: importVideo }, createDeleteItem(selectedTake)];
  const header = (
    <>
      <NavigationBar
        title="Takes"
        trailing={<IconButton icon={Ellipsis} accessibilityLabel="More" onPress={() => showMenu(menuItems)} />}
      />
      <SelectedTake take={selectedTake} />
      <CoverageBar idea={idea} take={selectedTake} />
    </>
  );
  const canBeCut = selectedTake.hasAudio && hasVideo(selectedTake);
  const footer = canBeCut ? (
    <Row>
      <Button label="New take" variant="secondary" onPress={openTeleprompter} />
      <Button
        label={hasCut(selectedTake) ? 'Open First Cut' : 'Make First Cut'}
        icon={Scissors}
        onPress={() => openCut(selectedTake)}
        style={commonStyles.fill}
      />
    </Row>
  ) : (
    <Button label="New take" icon={Video} onPress={openTeleprompter} />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={commonStyles.screenMargins}>
        <ReadOnlyBrandBanner brandId={idea.brandId} />
        {isImporting && <StatusBanner severity="neutral" icon={ImagePlus} title="Importing your video…" />}
      </View>
      <TakeList
        takes={takes}
        selectedTake={selectedTake}
        renderTake={(take) => (
          <TakeRow
            take={take}
            isSelected={take.id === selectedTake.id}
            hasCut={hasCut(take)}
            hasVideo={hasVideo(take)}
            coverage={getReshotCoverage(idea, take)}
            isBest={take === bestTake}
            isOutdated={isOutdated(take)}
            onSelect={() => (isReadOnly ? setViewedTakeId(take.id) : selectTake(runtime, idea.id, take))}
            onOpenMenu={() => showMenu([createDeleteItem(take)])}
          />
        )}
      />
    </Screen>
  );
}

export function TakesScreen({ route }: StaticScreenProps<ScriptParams>): ReactNode {
  const scriptTakes = useScriptTakes(route.params);
  return scriptTakes ? <Takes {...scriptTakes} /> : <DeletedRecordNotice noun="script" />;
}
