import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { commonStyles } from '../design-system/commonStyles.ts';
import { IconButton } from '../design-system/IconButton.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { ScrubArea } from '../design-system/ScrubArea.tsx';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useServices } from '../device/useServices.ts';
import type { FilePath } from '../domain/filePath.ts';
import { formatDuration } from '../domain/formatDuration.ts';
import type { Memo } from '../domain/idea.ts';
import { useMemoPlayback } from './useMemoPlayback.ts';
import { Waveform } from './Waveform.tsx';

const ACCESSIBILITY_STEP_MS = 5000;
const levelsSchema = z.array(z.number());

/** Empty while loading, and when the file is missing. */
function useWaveformLevels(waveformPath: FilePath): number[] {
  const { files, errorReporter } = useServices();
  const [levels, setLevels] = useState<number[]>([]);
  useEffect(() => {
    if (files.getByteCount(waveformPath) === null) return;
    files
      .readText(waveformPath)
      .then((text) => setLevels(levelsSchema.parse(JSON.parse(text))))
      .catch(errorReporter.reportError);
  }, [files, errorReporter, waveformPath]);
  return levels;
}

/** Plays a memo. Tapping or dragging its waveform seeks. */
export function MemoPlayer({ memo }: { memo: Memo }): ReactNode {
  const { colors } = useTheme();
  const { files } = useServices();
  const { isPlaying, positionMs, togglePlayback, seekTo } = useMemoPlayback(memo.audioPath);
  const levels = useWaveformLevels(memo.waveformPath);
  const isAudioMissing = useMemo(() => files.getByteCount(memo.audioPath) === null, [files, memo.audioPath]);
  const hasStarted = isPlaying || positionMs > 0;

  const seekWithinMemo = (targetMs: number): void => seekTo(Math.min(memo.durationMs, Math.max(0, targetMs)));

  if (isAudioMissing)
    return <StatusBanner severity="neutral" icon={VolumeX} title="This memo’s audio is no longer on this phone." />;

  return (
    <Row gap={spacing.md} style={[styles.player, { backgroundColor: colors.surface }]}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        accessibilityLabel={isPlaying ? 'Pause memo' : 'Play memo'}
        variant="inverse"
        size={48}
        isIconFilled
        onPress={togglePlayback}
      />
      <ScrubArea
        accessibilityLabel="Memo position"
        valueText={`${formatDuration(positionMs)} of ${formatDuration(memo.durationMs)}`}
        onScrub={(ratio) => seekTo(ratio * memo.durationMs)}
        onStep={(direction) => seekWithinMemo(positionMs + direction * ACCESSIBILITY_STEP_MS)}
        style={commonStyles.fill}
      >
        <Waveform
          levels={levels}
          height={40}
          progress={hasStarted ? positionMs / memo.durationMs : 1}
          color={hasStarted ? 'textPrimary' : 'textTertiary'}
        />
      </ScrubArea>
      <Text variant="footnote" color="textSecondary" style={styles.time}>
        {formatDuration(hasStarted ? positionMs : memo.durationMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { padding: spacing.md, paddingRight: spacing.xl, borderRadius: radii.full },
  time: { fontVariant: ['tabular-nums'] },
});
