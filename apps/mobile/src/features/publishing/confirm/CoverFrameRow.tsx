import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Slider } from '../../../design-system/Slider.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { PlayerHandle } from '../../../device/PlayerProps.ts';
import { useServices } from '../../../device/useServices.ts';
import type { CutExport } from '../../../domain/cut.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';
import type { OptionControlsProps } from './OptionControlsProps.ts';

const STEP_MS = 100;

type CoverFrameProps = OptionControlsProps & { cutExport: CutExport };

const ignorePlayerEvent = (): void => undefined;

function CoverFramePicker({ cutExport, choices: { coverTimeMs }, onChange }: CoverFrameProps): ReactNode {
  const { VideoPlayer, files } = useServices();
  const playerRef = useRef<PlayerHandle>(null);
  useEffect(() => {
    playerRef.current?.seekTo(coverTimeMs);
  }, [coverTimeMs]);

  return (
    <Row gap={spacing.lg} style={styles.picker}>
      <VideoPlayer
        ref={playerRef}
        videoUri={files.getUri(cutExport.videoPath)}
        isPlaying={false}
        onTimeUpdate={ignorePlayerEvent}
        onPlaybackEnd={ignorePlayerEvent}
        style={styles.frame}
      />
      <View style={commonStyles.fill}>
        <Text variant="footnote" color="textSecondary">
          Drag to the frame that people see on your profile.
        </Text>
        <Slider
          accessibilityLabel="Cover frame time"
          valueText={formatDuration(coverTimeMs)}
          value={coverTimeMs}
          minimumValue={0}
          maximumValue={Math.max(STEP_MS, cutExport.durationMs - STEP_MS)}
          step={STEP_MS}
          onValueChange={(timeMs) => onChange({ coverTimeMs: Math.round(timeMs) })}
        />
      </View>
    </Row>
  );
}

export function CoverFrameRow(props: CoverFrameProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Cover frame"
        value={formatDuration(props.choices.coverTimeMs)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <CoverFramePicker {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  frame: { width: 90, height: 160, borderRadius: radii.thumbnail, overflow: 'hidden' },
});
