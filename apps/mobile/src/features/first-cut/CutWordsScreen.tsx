import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { applyCaptionEdits } from '../../domain/buildCutTimeline.ts';
import type { CutReference } from '../../domain/cut.ts';
import { CaptionStylePicker } from './captions/CaptionStylePicker.tsx';
import { BottomPanel } from './editor/BottomPanel.tsx';
import { CutEditorProvider } from './editor/CutEditorProvider.tsx';
import { TranscriptSkeleton } from './editor/EditorSkeletons.tsx';
import { UndoButton } from './editor/UndoButton.tsx';
import { useCutEditor } from './editor/useCutEditor.ts';
import { useCutPlayback } from './preview/useCutPlayback.ts';
import { AudioBar } from './words/AudioBar.tsx';
import { buildTranscriptParagraphs } from './words/buildTranscriptParagraphs.ts';
import { RemovalLegend } from './words/RemovalLegend.tsx';
import { TokenToolbar, TOOLBAR_HEIGHT } from './words/TokenToolbar.tsx';
import { Transcript } from './words/Transcript.tsx';
import { useTokenSelection } from './words/useTokenSelection.ts';

const TITLE = 'Words and captions';

function WordsEditor(): ReactNode {
  const navigation = useNavigation();
  const { cut, wordsByTakeId } = useCutEditor();
  const playback = useCutPlayback({ shouldAutoplay: false });
  const { selectedKey, selectToken, clearSelection } = useTokenSelection(playback);
  // On a short screen the words need all the space. The captions screen has the same picker.
  const hasStylePicker = !useIsCompactHeight();
  const paragraphs = useMemo(
    () => buildTranscriptParagraphs(cut.clips, applyCaptionEdits(wordsByTakeId, cut.captionEdits)),
    [cut.clips, cut.captionEdits, wordsByTakeId],
  );
  const tokens = paragraphs.flat();
  const selectedIndex = tokens.findIndex(({ key }) => key === selectedKey);
  const selectedToken = tokens[selectedIndex];

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={TITLE} trailing={<UndoButton />} />}
      footer={!hasStylePicker && <Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <AudioBar playback={playback} />
      <Transcript
        paragraphs={paragraphs}
        playback={playback}
        selectedKey={selectedKey}
        onSelect={selectToken}
        onDeselect={clearSelection}
      />
      <View style={styles.toolbarSlot}>
        {selectedToken ? (
          <TokenToolbar
            token={selectedToken}
            previousToken={tokens[selectedIndex - 1]}
            nextToken={tokens[selectedIndex + 1]}
            onSelect={selectToken}
          />
        ) : (
          <RemovalLegend />
        )}
      </View>
      {hasStylePicker && (
        <BottomPanel>
          <Text role="heading" variant="headline">
            Caption style
          </Text>
          <CaptionStylePicker />
        </BottomPanel>
      )}
    </Screen>
  );
}

export function CutWordsScreen({ route }: StaticScreenProps<CutReference>): ReactNode {
  return (
    <CutEditorProvider reference={route.params} title={TITLE} skeleton={<TranscriptSkeleton />}>
      <WordsEditor />
    </CutEditorProvider>
  );
}

const styles = StyleSheet.create({ toolbarSlot: { justifyContent: 'center', minHeight: TOOLBAR_HEIGHT + spacing.md } });
