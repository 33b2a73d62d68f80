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
import { usePendingAction } from '../../design-system/usePendingAction.ts';
import type { Idea } from '../../domain/idea.ts';
import { findIdeaTextProblem } from '../../domain/ideaText.ts';
import { setIdeaText } from '../../operations/ideas/updateIdea.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useAutomaticSummary } from './useAutomaticSummary.ts';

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
  const [editedTitle, setEditedTitle] = useState<string | null>(null);
  const title = editedTitle ?? idea.title;
  const [transcript, setTranscript] = useState(idea.transcript);
  // Until the user edits the summary, it follows the transcript, so a sentence deleted there is no longer sent.
  const [editedSummary, setEditedSummary] = useState(idea.isSummaryEdited ? idea.summary : null);
  const isSummaryEdited = editedSummary !== null;
  const transcriptProblem = findIdeaTextProblem('transcript', transcript);
  const automaticSummary = useAutomaticSummary(idea, transcript, !isSummaryEdited && transcriptProblem === null);
  const summary = editedSummary ?? automaticSummary.latestSummary;

  const hasChanges = title !== idea.title || summary !== idea.summary || transcript !== idea.transcript;
  const allowLeaving = useDiscardPrompt(hasChanges, 'Discard your changes?');
  const problems = {
    title: findIdeaTextProblem('title', title),
    summary: findIdeaTextProblem('summary', summary),
    transcript: transcriptProblem,
  };

  const { isPending: isSaving, startAction: saveChanges } = usePendingAction(async () => {
    const currentSummary = editedSummary ?? (await automaticSummary.getCurrentSummary());
    // The user can discard the changes while the summary is calculated.
    if (!navigation.isFocused()) return;
    setIdeaText(runtime, idea.id, { title: editedTitle, summary: currentSummary, isSummaryEdited, transcript });
    allowLeaving();
    navigation.goBack();
  });

  const canSave = hasChanges && Object.values(problems).every((problem) => problem === null);
  return (
    <PageSheet
      title="Edit idea"
      contentStyle={styles.content}
      footer={<Button label="Save" isDisabled={!canSave} isLoading={isSaving} onPress={saveChanges} />}
    >
      <LabeledField
        accessibilityLabel="Title"
        variant="title2"
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        value={title}
        errorMessage={problems.title}
        readOnly={isSaving}
        onChangeText={setEditedTitle}
      />
      <View style={styles.field}>
        <LabeledField
          accessibilityLabel="Distilled idea"
          note="Hooks and scripts are written from this."
          value={summary}
          errorMessage={problems.summary}
          readOnly={isSaving}
          onChangeText={setEditedSummary}
        />
        {isSummaryEdited && problems.transcript === null && (
          <Row>
            <Chip icon={RefreshCw} label="Distill it again" onPress={() => setEditedSummary(null)} />
          </Row>
        )}
      </View>
      <LabeledField
        accessibilityLabel={idea.memo ? 'What you said' : 'What you wrote'}
        note="This stays on your phone."
        value={transcript}
        errorMessage={problems.transcript}
        readOnly={isSaving}
        onChangeText={setTranscript}
      />
    </PageSheet>
  );
}

export function EditIdeaScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const idea = useAppState(({ ideas }) => ideas.get(route.params.ideaId));
  return idea ? <EditIdeaForm idea={idea} /> : null;
}

const styles = StyleSheet.create({ content: { gap: spacing.xl }, field: { gap: spacing.sm } });
