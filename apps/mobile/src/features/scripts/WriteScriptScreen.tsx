import { countSpokenWords } from '@creator/contracts/scripts';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDiscardPrompt } from '../../components/useDiscardPrompt.ts';
import { usePlaceholderSelection } from '../../components/usePlaceholderSelection.ts';
import { Button } from '../../design-system/Button.tsx';
import { ErrorText } from '../../design-system/ErrorText.tsx';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import { calculateSpokenDurationMs } from '../../domain/calculateSpokenDurationMs.ts';
import { findScriptProblem } from '../../domain/findScriptProblem.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import { splitIntoBeats } from '../../domain/splitIntoBeats.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { saveWrittenScript } from '../../operations/scripts/saveWrittenScript.ts';
import { useSpeakingRate } from '../../operations/takes/useSpeakingRate.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectVideoHook } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';

export function WriteScriptScreen({
  route,
}: StaticScreenProps<{ ideaId: string; videoHookId: string | null }>): ReactNode {
  const { ideaId, videoHookId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const hasIdea = useAppState((state) => state.ideas.has(ideaId));
  const videoHook = useAppState((state) => selectVideoHook(state, route.params));
  const { wordsPerMinute } = useSpeakingRate(ideaId);
  const initialText = videoHook ? `${videoHook.text}\n` : '';
  const [text, setText] = useState(initialText);
  const selectionProps = usePlaceholderSelection(initialText);
  const allowLeaving = useDiscardPrompt(hasIdea && text.trim() !== initialText.trim(), 'Discard this script?');
  const beats = splitIntoBeats(text);
  const problem = findScriptProblem(beats);
  const visibleProblem = beats.length > 0 ? problem : null;
  if (!hasIdea) return null;

  const statistics = [
    formatCount(beats.length, 'beat'),
    formatCount(countSpokenWords(beats), 'word'),
    formatDuration(calculateSpokenDurationMs(beats, wordsPerMinute)),
  ];

  function saveAndOpen(): void {
    if (!navigation.isFocused()) return;
    const scriptId = saveWrittenScript(runtime, { ideaId, videoHookId, beats });
    allowLeaving();
    navigation.dispatch(StackActions.replace('ScriptEditor', { ideaId, scriptId }));
  }

  return (
    <PageSheet
      title="Your own script"
      subtitle="Each line becomes a beat. It’s free."
      footer={
        <>
          {visibleProblem === null ? (
            <Text variant="footnote" color="textTertiary" align="center">
              {statistics.join(' · ')}
            </Text>
          ) : (
            <ErrorText align="center">{visibleProblem}</ErrorText>
          )}
          <Button
            label="Save script"
            isDisabled={problem !== null}
            onPress={() => runIdeaEdit(runtime, ideaId, saveAndOpen)}
          />
        </>
      }
    >
      <TextField
        {...selectionProps}
        accessibilityLabel="Script"
        placeholder="Type or paste what you’ll say"
        isFilled
        autoFocus
        multiline
        scrollEnabled={false}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
    </PageSheet>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 200 } });
