import { toneSchema } from '@creator/contracts/scripts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/Button.tsx';
import { Card } from '../../../design-system/Card.tsx';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { spacing } from '../../../design-system/layout.ts';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { Screen } from '../../../design-system/Screen.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { Title } from '../../../design-system/Title.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { listRecentSignals, summarizeVoice } from '../../../domain/summarizeVoice.ts';
import { clearVoiceSignals } from '../../../operations/generation/voiceSignals.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { selectActiveBrand, selectBrandIdeas } from '../../../store/selectors.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { TONE_STYLES } from '../toneStyles.ts';
import { KeepRateChart } from './KeepRateChart.tsx';
import { SentDataCard } from './SentDataCard.tsx';
import { SpeakingStyleGrid } from './SpeakingStyleGrid.tsx';

export function VoiceScreen(): ReactNode {
  const runtime = useRuntime();
  const brand = useAppState(selectActiveBrand);
  const ideas = useAppState(selectBrandIdeas);
  const voiceSummary = useMemo(() => summarizeVoice(brand, ideas), [brand, ideas]);
  const { keepRates, editCounts, speakingStyle } = voiceSummary;
  const signalCount = listRecentSignals(brand).length;
  const editedTones = toneSchema.options.filter((tone) => editCounts[tone] !== undefined);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await runtime.services.dialogs.confirmAction({
      title: 'Forget your keeps, skips and edits?',
      message: 'Your hooks and scripts stay as they are.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) clearVoiceSignals(runtime, brand.id);
  }

  return (
    <Screen header={<NavigationBar />} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Title>Your voice</Title>
        <Text color="textSecondary">
          {signalCount === 0
            ? 'Every memo, keep, skip and edit teaches the app to write more like you.'
            : `Learned on this phone, from your memos and your last ${formatCount(signalCount, 'choice')}.`}
        </Text>
      </View>
      <VoiceSection title="How you talk" emptyMessage="Capture a memo or two in English and your style shows up here.">
        {speakingStyle && <SpeakingStyleGrid speakingStyle={speakingStyle} />}
      </VoiceSection>
      <VoiceSection title="Hooks you keep" emptyMessage="Swipe through a deck to see which types you go for.">
        {Object.keys(keepRates).length > 0 ? <KeepRateChart keepRates={keepRates} /> : null}
      </VoiceSection>
      <VoiceSection title="Tones you edit" emptyMessage="Edit a script and its tone shows up here.">
        {editedTones.length > 0 ? (
          <GroupedList>
            {editedTones.map((tone) => (
              <ListRow
                key={tone}
                icon={TONE_STYLES[tone].icon}
                title={TONE_STYLES[tone].label}
                value={formatCount(editCounts[tone] ?? 0, 'edit')}
              />
            ))}
          </GroupedList>
        ) : null}
      </VoiceSection>
      <VoiceSection title="What leaves this phone">
        <SentDataCard voiceSummary={voiceSummary} />
      </VoiceSection>
      {signalCount > 0 && (
        <Button label="Forget my choices" variant="destructive" size="small" onPress={confirmReset} />
      )}
    </Screen>
  );
}

/** Shows `emptyMessage` when `children` is null. */
function VoiceSection({
  title,
  emptyMessage,
  children,
}: {
  title: string;
  emptyMessage?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title2">
        {title}
      </Text>
      {children ?? (
        <Card>
          <Text variant="callout" color="textSecondary">
            {emptyMessage}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  introduction: { gap: spacing.sm },
  section: { gap: spacing.md },
});
