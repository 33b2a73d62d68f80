import type { VoiceSummary } from '@creator/contracts/voiceSummary';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { Card } from '../../../design-system/Card.tsx';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useAppState } from '../../../store/useAppState.ts';

/** What a generation request contains, with the voice summary exactly as it is sent. */
export function SentDataCard({ voiceSummary }: { voiceSummary: VoiceSummary }): ReactNode {
  const aiProviderName = useAppState((state) => state.account?.aiProviderName ?? 'the AI provider');
  const [isSummaryVisible, setIsSummaryVisible] = useState(false);
  return (
    <>
      <GroupedList>
        <ListRow
          icon={Send}
          title={`Sent to ${aiProviderName}`}
          subtitle="Only when you ask for writing: the numbers and phrases above, your distilled idea, niche, language, tone, length and platforms, and the hook or script you’re working on. None of it is used for training."
        />
        <ListRow
          icon={Smartphone}
          title="Never sent for writing"
          subtitle="Memos, transcripts, voice samples, video."
        />
      </GroupedList>
      <Button
        label={isSummaryVisible ? 'Hide the exact voice summary' : 'Show the exact voice summary'}
        variant="secondary"
        size="small"
        onPress={() => setIsSummaryVisible(!isSummaryVisible)}
      />
      {isSummaryVisible && (
        <Card>
          <Text selectable variant="footnote" color="textSecondary">
            {JSON.stringify(voiceSummary, null, 4)}
          </Text>
        </Card>
      )}
    </>
  );
}
