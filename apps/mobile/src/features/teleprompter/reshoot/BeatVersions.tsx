import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/Thumbnail.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { SelectionMark } from '../../../design-system/SelectionMark.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';
import type { Idea } from '../../../domain/idea.ts';
import type { Reshoot, Take } from '../../../domain/take.ts';
import { requireWritableBrand } from '../../../operations/brands/requireWritableBrand.ts';
import { restoreOriginalBeat } from '../../../operations/first-cut/beatReshoots.ts';
import { findCutOfTake } from '../../../operations/first-cut/findCut.ts';
import { requireFirstCut } from '../../../operations/first-cut/requireFirstCut.ts';
import { deleteReshoot } from '../../../operations/takes/deleteTake.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';

type VersionOptionProps = { take: Take; beatName: string; isSelected: boolean; onSelect: Action };

function VersionOption({ take, beatName, isSelected, onSelect }: VersionOptionProps): ReactNode {
  const label = take.reshootTarget ? `Reshoot ${take.takeNumber}` : 'Original';
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label} of ${beatName}`}
      haptic="selection"
      onPress={onSelect}
      style={styles.option}
    >
      <SelectionMark isSelected={isSelected} size={22} />
      <Thumbnail path={take.thumbnailPath} width={30} height={38} borderRadius={radii.tag} />
      <Text variant={isSelected ? 'calloutStrong' : 'callout'} style={commonStyles.shrink}>
        {label}
      </Text>
      {take.reshootTarget && (
        <Text variant="footnote" color="textSecondary">
          {formatDuration(take.durationMs)}
        </Text>
      )}
    </PressableScale>
  );
}

type BeatVersionsProps = {
  idea: Idea;
  originalTake: Take;
  beatName: string;
  reshoots: Reshoot[];
  /** The one that the cut uses. */
  selectedReshoot: Reshoot | undefined;
};

/** Chooses the recording of a beat that the cut uses. */
export function BeatVersions({
  idea,
  originalTake,
  beatName,
  reshoots,
  selectedReshoot,
}: BeatVersionsProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const cut = findCutOfTake(idea, originalTake.id);

  async function selectOriginal(): Promise<void> {
    if (!cut || !selectedReshoot || !(await requireWritableBrand(runtime, idea.brandId))) return;
    await restoreOriginalBeat(runtime, { ideaId: idea.id, cutId: cut.id }, selectedReshoot.reshootTarget);
  }

  async function selectReshoot(reshoot: Reshoot): Promise<void> {
    if (reshoot === selectedReshoot || !(await requireWritableBrand(runtime, idea.brandId))) return;
    if (!(await requireFirstCut(runtime, cut))) return;
    navigation.navigate('FirstCutProcessing', { ideaId: idea.id, takeId: reshoot.id });
  }

  return (
    <View role="radiogroup" style={styles.list}>
      <VersionOption take={originalTake} beatName={beatName} isSelected={!selectedReshoot} onSelect={selectOriginal} />
      {reshoots.map((reshoot) => (
        <Row key={reshoot.id}>
          <View style={commonStyles.fill}>
            <VersionOption
              take={reshoot}
              beatName={beatName}
              isSelected={reshoot === selectedReshoot}
              onSelect={() => selectReshoot(reshoot)}
            />
          </View>
          <IconButton
            icon={Trash}
            accessibilityLabel={`Delete Reshoot ${reshoot.takeNumber} of ${beatName}`}
            onPress={() => deleteReshoot(runtime, idea, reshoot)}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.xs },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48 },
});
