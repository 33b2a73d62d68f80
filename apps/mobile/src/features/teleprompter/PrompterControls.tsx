import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SkipBack from 'lucide-react-native/icons/skip-back';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { VideoOverlaySurface } from '../../design-system/VideoOverlaySurface.tsx';
import { OverlayIconButton } from './OverlayIconButton.tsx';
import { PacePicker } from './PacePicker.tsx';
import { SettingSlider } from './SettingSlider.tsx';
import type { Prompter } from './usePrompter.ts';

type PrompterControlsProps = { prompter: Prompter; isRecording: boolean };

function getScrollLabel({ isScrolling, wordIndex, words }: Prompter, isRecording: boolean): string {
  if (isScrolling) return 'Pause';
  if (wordIndex >= words.length) return 'Restart';
  return wordIndex === 0 && !isRecording ? 'Rehearse' : 'Resume';
}

function ScrollControls({ prompter, isRecording }: PrompterControlsProps): ReactNode {
  const label = getScrollLabel(prompter, isRecording);
  const toggleProps = {
    icon: prompter.isScrolling ? Pause : Play,
    accessibilityLabel: `${label} script`,
    onPress: prompter.toggleScrolling,
  };
  return (
    <>
      <OverlayIconButton
        icon={SkipBack}
        accessibilityLabel="Back one beat"
        isDisabled={prompter.wordIndex === 0}
        onPress={prompter.rewindBeat}
      />
      {prompter.isTrackingSpeech ? (
        <Button {...toggleProps} label={label} variant="inverse" size="small" style={commonStyles.fill} />
      ) : (
        <>
          <OverlayIconButton {...toggleProps} />
          <SettingSlider prompter={prompter} settingName="wordsPerMinute" />
        </>
      )}
    </>
  );
}

function CueButtons({ prompter: { beats, beatIndex, showBeat } }: { prompter: Prompter }): ReactNode {
  return (
    <>
      <OverlayIconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous cue"
        isDisabled={beatIndex === 0}
        onPress={() => showBeat(beatIndex - 1)}
      />
      <Button
        label="Next cue"
        trailingIcon={ChevronRight}
        variant="inverse"
        size="small"
        isDisabled={beatIndex >= beats.length - 1}
        onPress={() => showBeat(beatIndex + 1)}
        style={commonStyles.fill}
      />
    </>
  );
}

export function PrompterControls({ prompter, isRecording }: PrompterControlsProps): ReactNode {
  const [isAdjustingSize, setIsAdjustingSize] = useState(false);
  const isScriptMode = prompter.settings.mode === 'script';
  const modeControls = isScriptMode ? (
    <ScrollControls prompter={prompter} isRecording={isRecording} />
  ) : (
    <CueButtons prompter={prompter} />
  );
  return (
    <VideoOverlaySurface style={styles.panel}>
      <Row>
        <PacePicker prompter={prompter} />
        <OverlayIconButton
          icon={ALargeSmall}
          accessibilityLabel="Adjust text size"
          isSelected={isAdjustingSize}
          onPress={() => setIsAdjustingSize(!isAdjustingSize)}
        />
        <OverlayIconButton
          icon={isScriptMode ? StickyNote : ScrollText}
          accessibilityLabel={isScriptMode ? 'Show Cue Notes' : 'Show the full script'}
          onPress={prompter.toggleMode}
        />
      </Row>
      <Row>{isAdjustingSize ? <SettingSlider prompter={prompter} settingName="fontSize" /> : modeControls}</Row>
    </VideoOverlaySurface>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm, padding: spacing.sm, borderRadius: 30 } });
