import { buildPublishedText } from '@creator/contracts/platformRules';
import { PLATFORM_FEED_NAMES, PLATFORM_NAMES } from '@creator/contracts/platforms';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { useAccountLinking } from '../../../components/useAccountLinking.ts';
import { Button } from '../../../design-system/Button.tsx';
import { Chip } from '../../../design-system/Chip.tsx';
import { calculateHitSlop, radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { SelectionMark } from '../../../design-system/SelectionMark.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { useServices } from '../../../device/useServices.ts';
import type { CutExport } from '../../../domain/cut.ts';
import { formatPostTime } from '../../../domain/postTime.ts';
import type { PostFormEntry } from './usePostForms.ts';

const TIME_BUTTON_HEIGHT = 36;
const CHECKBOX_SIZE = 26;

type DestinationControlsProps = {
  entry: PostFormEntry;
  cutExport: CutExport;
  isPickerOpen: boolean;
  onTogglePicker: () => void;
  /** Without it, there is no checkbox. */
  onToggleSelection?: () => void;
};

/** The time and checkbox of a linked platform, else the way to link it or to post there by hand. */
export function DestinationControls({
  entry: { post, form, linkStatus, isSelected },
  cutExport,
  isPickerOpen,
  onTogglePicker,
  onToggleSelection,
}: DestinationControlsProps): ReactNode {
  const { clipboard, files, shareSheet } = useServices();
  const { colors } = useTheme();
  const now = useCurrentTime();
  const { isLinking, startLinking } = useAccountLinking(post);
  const feedName = PLATFORM_FEED_NAMES[post.platform];
  const timeText = formatPostTime(form.scheduledAt, now);

  async function shareVideo(): Promise<void> {
    await clipboard.copyText(buildPublishedText(post.platform, form.text).caption);
    toast.success('Caption copied');
    await shareSheet.shareFile(files.getUri(cutExport.videoPath));
  }

  if (linkStatus === 'unavailable')
    return (
      <Chip label="Share" icon={Share} accessibilityLabel={`Share to ${feedName} yourself`} onPress={shareVideo} />
    );
  if (linkStatus !== 'active') {
    const label = `${linkStatus === 'expired' ? 'Relink' : 'Link'} ${PLATFORM_NAMES[post.platform]}`;
    return <Button label={label} size="small" variant="inverse" isLoading={isLinking} onPress={startLinking} />;
  }
  return (
    <>
      {isSelected && (
        <PressableScale
          aria-label={`Change the ${feedName} time, ${timeText}`}
          aria-expanded={isPickerOpen}
          hitSlop={calculateHitSlop(TIME_BUTTON_HEIGHT)}
          onPress={onTogglePicker}
          style={[styles.timeButton, { backgroundColor: colors.surfaceRaised }]}
        >
          <Text
            variant="callout"
            color={isPickerOpen ? 'accentText' : 'textPrimary'}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {timeText}
          </Text>
        </PressableScale>
      )}
      {onToggleSelection && (
        <PressableScale
          role="checkbox"
          aria-label={`Include ${feedName}`}
          aria-checked={isSelected}
          haptic="selection"
          hitSlop={calculateHitSlop(CHECKBOX_SIZE)}
          onPress={onToggleSelection}
        >
          <SelectionMark isSelected={isSelected} size={CHECKBOX_SIZE} />
        </PressableScale>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeButton: {
    justifyContent: 'center',
    minHeight: TIME_BUTTON_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
  },
});
