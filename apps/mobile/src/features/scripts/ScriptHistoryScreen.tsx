import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { ScreenList } from '../../design-system/ScreenList.tsx';
import type { ScriptReference } from '../../domain/script.ts';
import { listScriptVersions } from '../../domain/scriptVersions.ts';
import { listScriptTakes } from '../../domain/take.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { restoreScriptVersion } from '../../operations/scripts/updateScript.ts';
import { useSpeakingRate } from '../../operations/takes/useSpeakingRate.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectScript } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { VersionCard } from './VersionCard.tsx';

export function ScriptHistoryScreen({ route }: StaticScreenProps<ScriptReference>): ReactNode {
  const { ideaId, scriptId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const script = useAppState((state) => selectScript(state, route.params));
  const takes = useAppState((state) => listScriptTakes(state.ideas.get(ideaId)?.takes ?? [], scriptId));
  const { wordsPerMinute } = useSpeakingRate(ideaId);
  const [chosenVersionId, setChosenVersionId] = useState<string | null>(null);
  if (!script) return null;
  const currentVersionId = script.currentVersion.id;
  const selectedVersionId = chosenVersionId ?? currentVersionId;

  function restoreAndClose(): void {
    restoreScriptVersion(runtime, route.params, selectedVersionId);
    runtime.services.playHaptic('selection');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <PageSheet
      title="Version history"
      subtitle="Restoring is free, and keeps the others."
      isScrollable={false}
      footer={
        <Button
          label="Restore this version"
          isDisabled={selectedVersionId === currentVersionId}
          onPress={() => runIdeaEdit(runtime, ideaId, restoreAndClose)}
        />
      }
    >
      <ScreenList
        data={listScriptVersions(script).reverse()}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item: version }) => (
          <View style={styles.item}>
            <VersionCard
              version={version}
              wordsPerMinute={wordsPerMinute}
              takeCount={takes.filter((take) => take.scriptVersionId === version.id).length}
              isCurrent={version.id === currentVersionId}
              isSelected={version.id === selectedVersionId}
              onSelect={() => setChosenVersionId(version.id)}
            />
          </View>
        )}
      />
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
