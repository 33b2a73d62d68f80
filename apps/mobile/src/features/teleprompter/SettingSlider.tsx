import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  const { label, unit, spokenUnit, range } = SLIDERS[settingName];
  const value = prompter.settings[settingName];
  return (
    <Row style={styles.row}>
      <Row gap={spacing.xs} align="baseline" style={styles.value}>
        <Text variant="title2" {...LABEL_PROPS}>
          {value}
        </Text>
        <Text variant="footnote" color="textSecondary" {...LABEL_PROPS}>
          {unit}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary" {...LABEL_PROPS}>
        {range.minimumValue}
      </Text>
      <Slider
        {...range}
        accessibilityLabel={label}
        valueText={`${value} ${spokenUnit}`}
        value={value}
        onValueChange={(newValue) => prompter.updateSettings({ [settingName]: Math.round(newValue) })}
        style={commonStyles.fill}
      />
      <Text variant="caption" color="textSecondary" {...LABEL_PROPS}>
        {range.maximumValue}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md }, value: { minWidth: 80 } });
