import { findPlaceholder } from '@creator/contracts/placeholders';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import TypeIcon from 'lucide-react-native/icons/type';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { calculateSpokenDurationMs } from '../../../domain/calculateSpokenDurationMs.ts';
import { BeatField } from './BeatField.tsx';
import { BeatHandle } from './BeatHandle.tsx';
import { SpokenTextField } from './SpokenTextField.tsx';
import { useBeats, useEditorState, useScriptEditor } from './useScriptEditor.ts';

/** These fields wrap, but Return closes the keyboard. */
const SHORT_FIELD_PROPS = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' } as const;

type BeatRowProps = { beatId: string; index: number; wordsPerMinute: number; isReadOnly: boolean };

export const BeatRow = memo(function BeatRow({ beatId, index, wordsPerMinute, isReadOnly }: BeatRowProps): ReactNode {
  const editor = useScriptEditor();
  const { colors } = useTheme();
  const beat = useBeats((beats) => beats.find(({ id }) => id === beatId));
  const isActive = useEditorState((state) => state.activeBeatId === beatId) && !isReadOnly;
  const { activationAnimationProgress: dragProgress } = useItemContext();
  const highlightStyle = useAnimatedStyle(() => ({ opacity: isActive ? 1 : dragProgress.get() }));
  if (!beat) return null;

  const beatName = `Beat ${index + 1}`;
  const hasOverlayField = isActive || beat.overlayText !== '';
  const fieldProps = { editable: !isReadOnly, onFocus: () => editor.startEditSession(beatId) };

  return (
    <Row gap={0} style={!hasOverlayField && styles.shortRow}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.highlight, { backgroundColor: colors.surface }, highlightStyle]}
      />
      <View accessible style={styles.timing}>
        <Text
          variant="title2"
          color={isActive ? 'accentText' : 'textPrimary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {index + 1}
        </Text>
        <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {Math.round(calculateSpokenDurationMs([beat], wordsPerMinute) / 1000)}s
        </Text>
      </View>
      <View style={styles.fields}>
        <BeatField
          {...fieldProps}
          {...SHORT_FIELD_PROPS}
          accessibilityLabel={`${beatName} cue`}
          placeholder={isReadOnly ? 'No cue' : 'Add a cue'}
          variant="footnote"
          color="textSecondary"
          value={beat.cueText}
          onChangeText={(cueText) => editor.editBeat(beatId, { cueText })}
          icon={Clapperboard}
          touchAreaStyle={styles.cueArea}
        />
        <SpokenTextField
          {...fieldProps}
          accessibilityLabel={`${beatName} text`}
          placeholder="What do you say?"
          variant={index === 0 ? 'headline' : 'body'}
          autoFocus={isActive && beat.spokenText === ''}
          value={beat.spokenText}
          onChangeText={(spokenText) => editor.editBeat(beatId, { spokenText })}
        />
        {hasOverlayField && (
          <BeatField
            {...fieldProps}
            {...SHORT_FIELD_PROPS}
            accessibilityLabel={`${beatName} on-screen text`}
            placeholder="On-screen text"
            variant="footnoteStrong"
            color={findPlaceholder(beat.overlayText) === null ? 'textPrimary' : 'warning'}
            value={beat.overlayText}
            onChangeText={(overlayText) => editor.editBeat(beatId, { overlayText })}
            icon={TypeIcon}
            touchAreaStyle={styles.overlayArea}
            rowStyle={[styles.overlayTag, { backgroundColor: colors.surfaceRaised }]}
          />
        )}
      </View>
      {isReadOnly ? <View style={styles.handleSpacer} /> : <BeatHandle beatId={beatId} index={index} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  shortRow: { paddingBottom: spacing.xs },
  // The space between two beats is the top of the cue's touch area, so the highlight is shifted down to centre its text.
  highlight: { top: 10, bottom: -spacing.xs, borderRadius: radii.card },
  timing: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.xs,
    width: MIN_TOUCH_SIZE,
    marginTop: spacing.xl,
  },
  // The text may run under the empty part of the handle's touch area.
  fields: { flex: 1, marginRight: -spacing.md },
  handleSpacer: { width: MIN_TOUCH_SIZE },
  cueArea: { justifyContent: 'flex-end', paddingTop: spacing.xl, paddingBottom: 3 },
  overlayArea: { paddingTop: 6, paddingBottom: spacing.md },
  overlayTag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
});
