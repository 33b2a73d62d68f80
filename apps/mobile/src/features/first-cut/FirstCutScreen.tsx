import { CommonActions, useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { hasTranscript, type CutReference } from '../../domain/cut.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { clearUndoHistory } from '../../operations/first-cut/editCut.ts';
import type { SeekRequest } from '../../operations/review/seekOpenCut.ts';
import { MissingCaptionsBanner } from './captions/MissingCaptionsBanner.tsx';
import { CutEditorProvider } from './editor/CutEditorProvider.tsx';
import { UndoButton } from './editor/UndoButton.tsx';
import { useCutEditor } from './editor/useCutEditor.ts';
import { ExportActions } from './ExportActions.tsx';
import { CommentsButton } from './preview/CommentsButton.tsx';
import { CutPreview } from './preview/CutPreview.tsx';
import { DurationSummary } from './preview/DurationSummary.tsx';
import { ToolButton } from './preview/ToolButton.tsx';
import { useCutPlayback } from './preview/useCutPlayback.ts';
import { useStageLayout } from './preview/useStageLayout.ts';
import { RangeActions } from './timeline/RangeActions.tsx';
import { RangeEditor } from './timeline/RangeEditor.tsx';
import { findNearestEntryIndex, getPrerollPosition, listRangeEntries } from './timeline/rangeSelection.ts';
import { RemovalChips } from './timeline/RemovalChips.tsx';
import { TimelineTrack } from './timeline/TimelineTrack.tsx';

const TITLE = 'First Cut';

type FirstCutEditorProps = {
  /** Moves the player, and is then cleared. */
  seekRequest?: SeekRequest;
};

function HeaderActions(): ReactNode {
  const navigation = useNavigation();
  const { reference } = useCutEditor();
  return (
    <>
      <UndoButton />
      <IconButton
        icon={Link}
        accessibilityLabel="Review link"
        onPress={() => navigation.navigate('ReviewComments', reference)}
      />
    </>
  );
}

function FirstCutEditor({ seekRequest }: FirstCutEditorProps): ReactNode {
  const navigation = useNavigation();
  const { idea, cut, reference } = useCutEditor();
  const isReadOnly = useIsBrandReadOnly(idea.brandId);
  const playback = useCutPlayback({ shouldAutoplay: useIsFocused() });
  const [isOriginal, setIsOriginal] = useState(false);
  const [entryIndex, setEntryIndex] = useState<number | null>(null);
  const { isScrollable, stageProps, measureTools } = useStageLayout();
  const entries = listRangeEntries(cut.clips);
  const entry = entryIndex === null ? undefined : entries[entryIndex];

  useEffect(() => () => clearUndoHistory(cut.id), [cut.id]);

  useEffect(() => {
    if (!seekRequest) return;
    playback.pause();
    if (seekRequest.shouldPlay) playback.playFrom(seekRequest.position);
    else playback.seekTo(seekRequest.position);
    navigation.dispatch(CommonActions.setParams({ seekRequest: undefined }));
  }, [navigation, playback, seekRequest]);

  function selectEntry(newIndex: number | null): void {
    setEntryIndex(newIndex);
    const newEntry = newIndex === null ? undefined : entries[newIndex];
    if (!newEntry) return;
    setIsOriginal(false);
    playback.pause();
    playback.seekTo(getPrerollPosition(newEntry));
  }

  function toggleRangeEditor(): void {
    selectEntry(entry ? null : findNearestEntryIndex(entries, playback.store.getState().position, Infinity));
  }

  return (
    <Screen
      isScrollable={isScrollable}
      header={<NavigationBar title={TITLE} trailing={<HeaderActions />} />}
      footer={entry ? <RangeActions entry={entry} onDone={() => selectEntry(null)} /> : <ExportActions />}
      contentStyle={styles.content}
    >
      <Row align="flex-end" justify="space-between" gap={0} {...stageProps}>
        <View onLayout={measureTools} style={styles.tools}>
          {entries.length > 0 && (
            <ToolButton label="Trim" icon={Scissors} isSelected={entry !== undefined} onPress={toggleRangeEditor} />
          )}
          <ToolButton label="Original" icon={Eye} isSelected={isOriginal} onPress={() => setIsOriginal(!isOriginal)} />
        </View>
        <CutPreview playback={playback} isOriginal={isOriginal} />
        <View onLayout={measureTools} style={styles.tools}>
          {!entry && <CommentsButton />}
          <ToolButton label="Captions" icon={Captions} onPress={() => navigation.navigate('CutCaptions', reference)} />
          {hasTranscript(cut) && (
            <ToolButton
              label="Words"
              icon={TextCursorInput}
              onPress={() => navigation.navigate('CutWords', reference)}
            />
          )}
        </View>
      </Row>
      {!entry && (isReadOnly ? <ReadOnlyBanner requiredTier="studio" reason="brands" /> : <MissingCaptionsBanner />)}
      <View style={styles.controls}>
        {entry ? (
          <RangeEditor
            playback={playback}
            entry={entry}
            entryIndex={entries.indexOf(entry)}
            entryCount={entries.length}
            onSelectEntry={selectEntry}
          />
        ) : (
          <>
            <DurationSummary playback={playback} isOriginal={isOriginal} />
            <TimelineTrack playback={playback} onSelectEntry={selectEntry} />
            <RemovalChips />
          </>
        )}
      </View>
    </Screen>
  );
}

export function FirstCutScreen({ route }: StaticScreenProps<CutReference & FirstCutEditorProps>): ReactNode {
  return (
    <CutEditorProvider key={route.params.cutId} reference={route.params} title={TITLE}>
      <FirstCutEditor seekRequest={route.params.seekRequest} />
    </CutEditorProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  tools: { minWidth: 58, gap: spacing.lg },
  controls: { gap: spacing.lg },
});
