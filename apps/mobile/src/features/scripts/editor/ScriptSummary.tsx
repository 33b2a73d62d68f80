import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VideoHookTile } from '../../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { Chip } from '../../../design-system/Chip.tsx';
import type { ColorName } from '../../../design-system/colors.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { calculateSpokenDurationMs } from '../../../domain/calculateSpokenDurationMs.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { useSpeakingRate } from '../../../operations/takes/useSpeakingRate.ts';
import { selectScript, selectVideoHook } from '../../../store/scriptSelectors.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { TONE_STYLES } from '../toneStyles.ts';
import { DurationMeter } from './DurationMeter.tsx';
import { useActiveBeatIndex, useScriptEditor } from './useScriptEditor.ts';

/** On a narrower screen, the longest tone label needs the space of the video hook's tile. */
const MIN_WIDTH_FOR_TILE = 390;

function describeDeviation(excessSeconds: number): { text: string; color: ColorName } {
  const seconds = Math.abs(excessSeconds);
  const amount = seconds < 60 ? `${seconds}s` : formatDuration(seconds * 1000);
  if (excessSeconds > 0) return { text: `${amount} over`, color: 'warning' };
  if (excessSeconds < 0) return { text: `${amount} under`, color: 'textPrimary' };
  return { text: 'Spot on', color: 'success' };
}

/** The running time against the target, the tone and the video hook type. */
export function ScriptSummary({ onPressTone }: { onPressTone: Action }): ReactNode {
  const { reference } = useScriptEditor();
  const activeIndex = useActiveBeatIndex();
  const script = useAppState((state) => selectScript(state, reference));
  const videoHook = useAppState((state) =>
    selectVideoHook(state, { ideaId: reference.ideaId, videoHookId: script?.videoHookId ?? null }),
  );
  const { wordsPerMinute } = useSpeakingRate(reference.ideaId);
  const { width, fontScale } = useWindowDimensions();
  if (!script) return null;

  const { beats, tone, lengthSeconds } = script.currentVersion;
  const durationMs = calculateSpokenDurationMs(beats, wordsPerMinute);
  const deviation = describeDeviation(Math.round(durationMs / 1000) - lengthSeconds);
  const hasRoomForTile = width / fontScale >= MIN_WIDTH_FOR_TILE;
  const toneLabel = TONE_STYLES[tone].label;

  return (
    <View style={styles.summary}>
      <Row>
        <Row accessible style={styles.duration}>
          <Text variant="display" allowFontScaling={false}>
            {formatDuration(durationMs)}
          </Text>
          <View>
            <Text variant="footnote" color={deviation.color} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {deviation.text}
            </Text>
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              Target {formatDuration(lengthSeconds * 1000)}
            </Text>
          </View>
        </Row>
        <View style={commonStyles.shrink}>
          <Chip label={toneLabel} accessibilityLabel={`Tone: ${toneLabel}`} onPress={onPressTone} />
        </View>
        {videoHook && hasRoomForTile && (
          <View accessible role="img" aria-label={`${VIDEO_HOOK_TYPE_STYLES[videoHook.type].label} hook`}>
            <VideoHookTile type={videoHook.type} width={36} />
          </View>
        )}
      </Row>
      <DurationMeter
        beats={beats}
        wordsPerMinute={wordsPerMinute}
        targetMs={lengthSeconds * 1000}
        activeIndex={activeIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  duration: { flexGrow: 1 },
});
