import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardPrompt } from '../../components/useDiscardPrompt.ts';
import { Button } from '../../design-system/Button.tsx';
import { Chip } from '../../design-system/Chip.tsx';
import { spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import type { Idea } from '../../domain/idea.ts';
import { findIdeaTextProblem } from '../../domain/ideaText.ts';
import { summarizeTranscript } from '../../domain/summary/summarizeTranscript.ts';
import { setIdeaText } from '../../operations/ideas/updateIdea.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

type LabeledFieldProps = ComponentProps<typeof TextField> & { note?: string };

function LabeledField({ note, ...fieldProps }: LabeledFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="calloutStrong" color="textSecondary">
        {fieldProps.accessibilityLabel}
      </Text>
      <TextField isFilled multiline scrollEnabled={false} {...fieldProps} />
      {note !== undefined && !fieldProps.errorMessage && (
        <Text variant="footnote" color="textTertiary">
          {note}
        </Text>
      )}
    </View>
  );
}

function EditIdeaForm({ idea }: { idea: Idea }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const createSummary = (text: string): string => summarizeTranscript(text, idea.locale).summary;
  const [title, setTitle] = useState(idea.title);
  const [summary, setSummary] = useState(idea.summary);
  const [transcript, setTranscript] = useState(idea.transcript);
  // Until the user edits the summary, it follows the transcript, so a sentence deleted there is no longer sent.
  const [isSummaryEdited, setIsSummaryEdited] = useState(() => idea.summary !== createSummary(idea.transcript));

  const hasChanges = title !== idea.title || summary !== idea.summary || transcript !== idea.transcript;
  const allowLeaving = useDiscardPrompt(hasChanges, 'Discard your changes?');
  const problems = {
    title: findIdeaTextProblem('title', title),
    summary: findIdeaTextProblem('summary', summary),
    transcript: findIdeaTextProblem('transcript', transcript),
  };

  function editSummary(text: string): void {
    setSummary(text);
    setIsSummaryEdited(true);
  }

  function editTranscript(text: string): void {
    setTranscript(text);
    if (!isSummaryEdited && findIdeaTextProblem('transcript', text) === null) setSummary(createSummary(text));
  }

  function resetSummary(): void {
    setSummary(createSummary(transcript));
    setIsSummaryEdited(false);
  }

  function saveChanges(): void {
    setIdeaText(runtime, idea.id, { title, summary, transcript });
    allowLeaving();
    navigation.goBack();
  }

  const canSave = hasChanges && Object.values(problems).every((problem) => problem === null);
  return (
    <PageSheet
      title="Edit idea"
      contentStyle={styles.content}
      footer={<Button label="Save" isDisabled={!canSave} onPress={saveChanges} />}
    >
      <LabeledField
        accessibilityLabel="Title"
        variant="title2"
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={title}
        errorMessage={problems.title}
        onChangeText={setTitle}
      />
      <View style={styles.field}>
        <LabeledField
          accessibilityLabel="Distilled idea"
          note="Hooks and scripts are written from this."
          value={summary}
          errorMessage={problems.summary}
          onChangeText={editSummary}
        />
        {isSummaryEdited && problems.transcript === null && (
          <Row>
            <Chip icon={RefreshCw} label="Distill it again" onPress={resetSummary} />
          </Row>
        )}
      </View>
      <LabeledField
        accessibilityLabel={idea.memo ? 'What you said' : 'What you wrote'}
        note="This stays on your phone."
        value={transcript}
        errorMessage={problems.transcript}
        onChangeText={editTranscript}
      />
    </PageSheet>
  );
}

export function EditIdeaScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const idea = useAppState(({ ideas }) => ideas.get(route.params.ideaId));
  return idea ? <EditIdeaForm idea={idea} /> : null;
}

const styles = StyleSheet.create({ content: { gap: spacing.xl }, field: { gap: spacing.sm } });
