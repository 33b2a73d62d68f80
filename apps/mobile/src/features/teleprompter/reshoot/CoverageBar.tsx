import type { BeatCoverage } from '@creator/video-editing';
import { useNavigation } from '@react-navigation/native';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../design-system/Chip.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { followsScript, getReshotCoverage } from '../../../domain/beatCoverage.ts';
import type { Idea } from '../../../domain/idea.ts';
import type { Take } from '../../../domain/take.ts';
import { isVideoMissing } from '../../../operations/takes/isVideoMissing.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { getBeatStatusStyle } from './beatStatusStyles.ts';
import { TranscriptionStatus } from './TranscriptionStatus.tsx';

type CoverageBarProps = { idea: Idea; take: Take };

/** The take's row says the same in words. */
function BeatSegments({ coverage }: { coverage: BeatCoverage }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={3} style={commonStyles.fill}>
      {coverage.beatStatuses.map((status, index) => {
        const color = status === 'missing' ? 'separator' : getBeatStatusStyle(coverage, index).color;
        return <View key={index} style={[styles.segment, { backgroundColor: colors[color] }]} />;
      })}
    </Row>
  );
}

/** The beats of the selected take, and the way to reshoot one. Its height is the same for every take. */
export function CoverageBar({ idea, take }: CoverageBarProps): ReactNode {
  const { files } = useRuntime().services;
  const navigation = useNavigation();
  const coverage = getReshotCoverage(idea, take);
  if (!take.hasAudio || isVideoMissing(files, take)) return <View style={styles.bar} />;

  return (
    <Row gap={spacing.lg} style={styles.bar}>
      {coverage && followsScript(coverage) ? (
        <>
          <BeatSegments coverage={coverage} />
          <Chip
            label="Reshoot a beat"
            icon={RefreshCcw}
            onPress={() => navigation.navigate('TakeBeats', { ideaId: idea.id, originalTakeId: take.id })}
          />
        </>
      ) : (
        <TranscriptionStatus key={take.id} idea={idea} take={take} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.full },
});
