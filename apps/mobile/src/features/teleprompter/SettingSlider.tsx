import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Slider } from '../../design-system/Slider.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { FONT_SIZE_RANGE, WORDS_PER_MINUTE_RANGE } from '../../domain/teleprompterSettings.ts';
import type { Prompter } from './usePrompter.ts';

const SLIDERS = {
  wordsPerMinute: { label: 'Speed', unit: 'wpm', spokenUnit: 'words a minute', range: WORDS_PER_MINUTE_RANGE },
  fontSize: { label: 'Text size', unit: 'pt text', spokenUnit: 'points', range: FONT_SIZE_RANGE },
};

/** VoiceOver reads the slider's own value instead of these labels. */
const LABEL_PROPS = { 'aria-hidden': true, maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };

type SettingSliderProps = { prompter: Prompter; settingName: keyof typeof SLIDERS };

export function SettingSlider({ prompter, settingName }: SettingSliderProps): ReactNode {
  const { settings, speakingRate, updateSettings } = prompter;
  const { label, unit, spokenUnit, range } = SLIDERS[settingName];
  const value = settings[settingName];
  const isSpeakingRate = (candidate: number): boolean =>
    settingName === 'wordsPerMinute' && candidate === speakingRate.wordsPerMinute;
  const isMeasuredRate = speakingRate.isMeasured && isSpeakingRate(value);

  /** Back at the speaking rate, the speed follows that rate again as it changes. */
  function saveValue(newValue: number): void {
    updateSettings({ [settingName]: isSpeakingRate(newValue) ? null : newValue });
  }

  return (
    <Row style={styles.row}>
      <View style={styles.value}>
        <Row gap={spacing.xs} align="baseline">
          <Text variant="title2" {...LABEL_PROPS}>
            {value}
          </Text>
          <Text variant="footnote" color="textSecondary" {...LABEL_PROPS}>
            {unit}
          </Text>
        </Row>
        {isMeasuredRate && (
          <Text variant="caption" color="success" {...LABEL_PROPS} style={styles.note}>
            Your pace
          </Text>
        )}
      </View>
      <Slider
        {...range}
        accessibilityLabel={label}
        valueText={`${value} ${spokenUnit}${isMeasuredRate ? ', your pace' : ''}`}
        value={value}
        onValueChange={(newValue) => saveValue(Math.round(newValue))}
        style={commonStyles.fill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingHorizontal: spacing.sm },
  value: { minWidth: 72 },
  note: { marginTop: -3 },
});
