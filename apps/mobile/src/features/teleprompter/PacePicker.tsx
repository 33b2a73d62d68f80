import AudioLines from 'lucide-react-native/icons/audio-lines';
import Gauge from 'lucide-react-native/icons/gauge';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../design-system/colors.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useServices } from '../../device/useServices.ts';
import type { Prompter } from './usePrompter.ts';

const TRACK_PADDING = 3;
const VOICE_OPTION = { isSpeechTracking: true, label: 'Follow voice', icon: AudioLines };
const MANUAL_OPTIONS = {
  script: { isSpeechTracking: false, label: 'Set speed', icon: Gauge },
  cueNotes: { isSpeechTracking: false, label: 'By tap', icon: Pointer },
};

/** Chooses what moves the text. It shares its row with two buttons, so its labels keep their size. */
export function PacePicker({ prompter }: { prompter: Prompter }): ReactNode {
  const { colors } = useTheme();
  const { permissions } = useServices();

  async function selectPace(isSpeechTrackingEnabled: boolean): Promise<void> {
    // The prompt must not interrupt a countdown. The recognizer reports a refusal.
    if (isSpeechTrackingEnabled) await permissions.requestPermission('speechRecognition');
    prompter.setTrackingFailure(null);
    prompter.updateSettings({ isSpeechTrackingEnabled });
  }

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: applyOpacity(colors.textPrimary, 0.12) }]}>
      {[VOICE_OPTION, MANUAL_OPTIONS[prompter.settings.mode]].map(({ isSpeechTracking, label, icon }) => {
        const isSelected = isSpeechTracking === prompter.isTrackingSpeech;
        const color = isSelected ? 'textInverse' : 'textSecondary';
        return (
          <PressableScale
            key={label}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => selectPace(isSpeechTracking)}
            style={[styles.option, isSelected && { backgroundColor: colors.textPrimary }]}
          >
            <Icon icon={icon} size={14} color={color} />
            <Text variant="footnoteStrong" color={color} allowFontScaling={false} numberOfLines={1}>
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', height: MIN_TOUCH_SIZE, padding: TRACK_PADDING, borderRadius: radii.full },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.full,
  },
});
