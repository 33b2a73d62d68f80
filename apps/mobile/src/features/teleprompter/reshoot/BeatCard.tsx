import type { BeatCoverage } from '@creator/video-editing';
import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../design-system/Button.tsx';
import { Card } from '../../../design-system/Card.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Separator } from '../../../design-system/Separator.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Idea } from '../../../domain/idea.ts';
import type { Beat } from '../../../domain/script.ts';
import { listBeatReshoots, type Take } from '../../../domain/take.ts';
import { runIdeaEdit } from '../../../operations/brands/runIdeaEdit.ts';
import { findCutOfTake } from '../../../operations/first-cut/findCut.ts';
import { requireFirstCut } from '../../../operations/first-cut/requireFirstCut.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { getBeatStatusStyle, type BeatStatusStyle } from './beatStatusStyles.ts';
import { BeatVersions } from './BeatVersions.tsx';

const RESHOT_STYLE: BeatStatusStyle = { text: 'Reshot', color: 'success' };

type BeatCardProps = { idea: Idea; take: Take; coverage: BeatCoverage; beat: Beat; beatIndex: number };

export function BeatCard({ idea, take, coverage, beat, beatIndex }: BeatCardProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const reshootTarget = { originalTakeId: take.id, beatIndex };
  const reshoots = listBeatReshoots(idea.takes, reshootTarget);
  const selectedReshoot = reshoots.find(({ id }) => findCutOfTake(idea, id));
  const status = selectedReshoot ? RESHOT_STYLE : getBeatStatusStyle(coverage, beatIndex);
  const hasWords = coverage.beatStatuses[beatIndex] !== 'wordless';
  const beatName = `beat ${beatIndex + 1}`;

  /** Any paywall comes before the filming. */
  async function openCamera(): Promise<void> {
    if (!(await requireFirstCut(runtime, findCutOfTake(idea, take.id)))) return;
    navigation.navigate('BeatReshoot', { ideaId: idea.id, ...reshootTarget });
  }

  return (
    <Card>
      <Row gap={spacing.md}>
        <View accessible style={commonStyles.fill}>
          <Text variant="headline">Beat {beatIndex + 1}</Text>
          <Text variant="footnote" color={status.color}>
            {status.text}
          </Text>
        </View>
        {hasWords && (
          <Button
            label="Reshoot"
            accessibilityLabel={`Reshoot ${beatName}`}
            icon={Video}
            size="small"
            variant={status.color === 'warning' ? 'inverse' : 'secondary'}
            onPress={() => runIdeaEdit(runtime, idea.id, openCamera)}
          />
        )}
      </Row>
      {hasWords && <Text color="textSecondary">{beat.spokenText}</Text>}
      {reshoots.length > 0 && (
        <>
          <Separator />
          <BeatVersions
            idea={idea}
            originalTake={take}
            beatName={beatName}
            reshoots={reshoots}
            selectedReshoot={selectedReshoot}
          />
        </>
      )}
    </Card>
  );
}
