import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { CutReference } from '../../domain/cut.ts';
import { CaptionStylePicker } from './captions/CaptionStylePicker.tsx';
import { BottomPanel } from './editor/BottomPanel.tsx';
import { CutEditorProvider } from './editor/CutEditorProvider.tsx';
import { UndoButton } from './editor/UndoButton.tsx';
import { useCutPlayback } from './preview/useCutPlayback.ts';
import { ActionPopover } from './words/ActionPopover.tsx';
import { AudioBar } from './words/AudioBar.tsx';
import type { TranscriptToken } from './words/buildTranscriptParagraphs.ts';
import { RemovalLegend } from './words/RemovalLegend.tsx';
import type { ViewHandle } from './words/TokenView.tsx';
import { Transcript } from './words/Transcript.tsx';
import { useTokenActions } from './words/useTokenActions.ts';

const TITLE = 'Words and captions';
/** On a shorter screen the words need all the space. The captions screen has the same picker. */
const MIN_HEIGHT_FOR_STYLE_PICKER = 780;

function WordsEditor(): ReactNode {
  const navigation = useNavigation();
  const playback = useCutPlayback({ shouldAutoplay: false });
  const listTokenActions = useTokenActions();
  const [selection, setSelection] = useState<{ token: TranscriptToken; anchor: ViewHandle | null } | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const hasStylePicker = height / fontScale >= MIN_HEIGHT_FOR_STYLE_PICKER;

  function selectToken(token: TranscriptToken, anchor: ViewHandle | null): void {
    playback.pause();
    playback.seekTo({ clipIndex: token.clipIndex, sourceMs: token.startMs });
    setSelection({ token, anchor });
  }

  return (
    <View style={commonStyles.fill}>
      <Screen
        isScrollable={false}
        header={<NavigationBar title={TITLE} trailing={<UndoButton />} />}
        footer={!hasStylePicker && <Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <AudioBar playback={playback} />
        <Transcript playback={playback} selectedKey={selection?.token.key} onSelect={selectToken} />
        <RemovalLegend />
        {hasStylePicker && (
          <BottomPanel>
            <Text role="heading" variant="headline">
              Caption style
            </Text>
            <CaptionStylePicker />
          </BottomPanel>
        )}
      </Screen>
      {selection && (
        <ActionPopover
          anchor={selection.anchor}
          actions={listTokenActions(selection.token)}
          onDismiss={() => setSelection(null)}
        />
      )}
    </View>
  );
}

export function CutWordsScreen({ route }: StaticScreenProps<CutReference>): ReactNode {
  return (
    <CutEditorProvider reference={route.params} title={TITLE}>
      <WordsEditor />
    </CutEditorProvider>
  );
}
