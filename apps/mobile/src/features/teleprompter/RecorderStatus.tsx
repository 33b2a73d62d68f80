import { MAX_TAKE_DURATION_MS } from '@creator/contracts/limits';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EarOff from 'lucide-react-native/icons/ear-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useAnnouncement } from '../../design-system/useAnnouncement.ts';
import { VideoOverlaySurface } from '../../design-system/VideoOverlaySurface.tsx';
import { useServices } from '../../device/useServices.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import { StallHint } from './StallHint.tsx';
import { TAKE_FAILURE_TEXTS, type TakeFailure } from './takeFailures.ts';
import { TRACKING_FAILURE_MESSAGES } from './trackingFailures.ts';
import type { Prompter } from './usePrompter.ts';
import type { RecorderState } from './useTakeRecorder.ts';

type BannerProps = ComponentProps<typeof StatusBanner>;

function getRecorderBanner(limitMs: number, failure: TakeFailure | null): BannerProps | null {
  if (failure) return { severity: 'danger', icon: CircleAlert, ...TAKE_FAILURE_TEXTS[failure] };
  if (limitMs >= MAX_TAKE_DURATION_MS) return null;
  if (limitMs === 0) {
    const message = 'Free some up in Settings › General › iPhone Storage, then come back.';
    return { severity: 'danger', icon: HardDrive, title: 'No space for a take', message };
  }
  const message = `There’s room for a take of up to ${formatDuration(limitMs)}.`;
  return { severity: 'warning', icon: HardDrive, title: 'Storage is running low', message };
}

function getTrackingBanner(
  { trackingFailure, settings }: Prompter,
  settingsAction: BannerProps['action'],
): BannerProps | null {
  if (!trackingFailure) return null;
  const title = settings.mode === 'script' ? 'Switched to set speed' : 'Tap for the next cue';
  const action = trackingFailure === 'permissionDenied' ? settingsAction : undefined;
  return { severity: 'warning', icon: EarOff, title, message: TRACKING_FAILURE_MESSAGES[trackingFailure], action };
}

function Countdown({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  useAnnouncement(String(remainingSeconds));
  return (
    <VideoOverlaySurface style={[commonStyles.centered, styles.countdown]}>
      <Text
        aria-label={`Recording in ${remainingSeconds}`}
        variant="numeral"
        allowFontScaling={false}
        style={styles.numeral}
      >
        {remainingSeconds}
      </Text>
    </VideoOverlaySurface>
  );
}

/** Fills the space between the script and the controls with the countdown, the saving state or a problem. */
export function RecorderStatus({ state, prompter }: { state: RecorderState; prompter: Prompter }): ReactNode {
  const { colors } = useTheme();
  const { permissions } = useServices();
  const recorderBanner = state.status === 'idle' ? getRecorderBanner(state.limitMs, state.failure) : null;
  // Opening Settings would end a recording.
  const settingsAction = state.status === 'idle' ? { label: 'Settings', onPress: permissions.openSettings } : undefined;
  const bannerProps = recorderBanner ?? getTrackingBanner(prompter, settingsAction);
  useAnnouncement(state.status === 'saving' ? 'Saving your take' : null);
  return (
    <View style={[commonStyles.fill, commonStyles.centered]}>
      {state.status === 'countingDown' && <Countdown remainingSeconds={state.remainingSeconds} />}
      {state.status === 'saving' && (
        <VideoOverlaySurface accessible role="alert" style={styles.saving}>
          <ActivityIndicator color={colors.textPrimary} />
          <Text variant="headline">Saving your take…</Text>
        </VideoOverlaySurface>
      )}
      {prompter.isTrackingSpeech && prompter.isScrolling && <StallHint key={prompter.wordIndex} />}
      {bannerProps && (
        <View style={[styles.banner, { backgroundColor: colors.background }]}>
          <StatusBanner {...bannerProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: 132, height: 132 },
  numeral: { fontSize: 88, lineHeight: 100 },
  saving: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  banner: { position: 'absolute', left: 0, right: 0, bottom: -spacing.sm, borderRadius: radii.card },
});
