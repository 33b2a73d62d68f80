import { findPlaceholder } from '@creator/contracts/placeholders';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardPrompt } from '../../components/useDiscardPrompt.ts';
import { usePlaceholderSelection } from '../../components/usePlaceholderSelection.ts';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Button } from '../../design-system/Button.tsx';
import { ErrorText } from '../../design-system/ErrorText.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useActionRunner } from '../../design-system/useActionRunner.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { VideoHookReference } from '../../domain/videoHook.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { editVideoHook, findVideoHookProblem } from '../../operations/video-hooks/updateVideoHook.ts';
import { selectVideoHook } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';

/** Longer text is set smaller, so that it fits above the keyboard. */
const MAX_LARGE_TEXT_LENGTH = 100;

export function EditVideoHookScreen({ route }: StaticScreenProps<VideoHookReference>): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const { colors } = useTheme();
  const videoHook = useAppState((state) => selectVideoHook(state, route.params));
  const [text, setText] = useState(videoHook?.text ?? '');
  const selectionProps = usePlaceholderSelection(text);
  const allowLeaving = useDiscardPrompt(
    videoHook !== undefined && sanitizeText(text) !== videoHook.text,
    'Discard your edit?',
  );
  if (!videoHook) return null;

  const problem = findVideoHookProblem(text);
  const { label, fill } = VIDEO_HOOK_TYPE_STYLES[videoHook.type];
  const placeholder = findPlaceholder(text);
  const hint =
    placeholder === null ? 'Edits are free, and teach the app your voice.' : `Swap ${placeholder} for the real thing.`;

  async function saveAndClose(): Promise<void> {
    if (problem !== null || !navigation.isFocused()) return;
    await runIdeaEdit(runtime, route.params.ideaId, () => {
      editVideoHook(runtime, route.params, text);
      allowLeaving();
      navigation.goBack();
    });
  }

  return (
    <PageSheet
      title="Say it your way"
      footer={
        <>
          {problem !== null && <ErrorText align="center">{problem}</ErrorText>}
          <Button label="Save hook" isDisabled={problem !== null} onPress={saveAndClose} />
        </>
      }
    >
      <View style={[styles.card, { backgroundColor: fill }]}>
        <Row justify="space-between">
          <Text variant="headline" color="textOnFill">
            {label}
          </Text>
          <VideoHookGlyph type={videoHook.type} size={28} />
        </Row>
        <TextField
          {...selectionProps}
          accessibilityLabel="Hook"
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'title2' : 'title1'}
          color="textOnFill"
          selectionColor={colors.textOnFill}
          autoFocus
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => runAction(saveAndClose)}
          style={styles.field}
        />
      </View>
      <Text variant="callout" color="textSecondary">
        {hint}
      </Text>
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xxl, borderRadius: radii.sheet },
  field: { minHeight: 96 },
});
