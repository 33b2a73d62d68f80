import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { CAPTION_STYLE_NAMES } from '../../components/captionStyleNames.ts';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { SCREEN_COLORS } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { OptionCard } from '../../design-system/OptionCard.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE, typography } from '../../design-system/typography.ts';
import { captionSettingsSchema, type CaptionStyle } from '../../domain/captionSettings.ts';

const { dark, light } = SCREEN_COLORS;

/** Approximates how each style draws the spoken word. */
const SAMPLE_STYLES: Record<CaptionStyle, TextStyle> = {
  highlight: { color: dark.textOnFill, backgroundColor: dark.accent },
  singleWord: {
    color: VIDEO_HOOK_TYPE_STYLES.contrarian.fill,
    textTransform: 'uppercase',
    transform: [{ rotate: '-4deg' }],
  },
  underline: { color: light.surface, fontFamily: typography.headline.fontFamily, textDecorationLine: 'underline' },
  boxed: { color: light.accentText, backgroundColor: light.surface },
};

type CaptionStyleOptionsProps = { selectedStyle: CaptionStyle; onSelect: (style: CaptionStyle) => void };

export function CaptionStyleOptions({ selectedStyle, onSelect }: CaptionStyleOptionsProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Caption style">
      {captionSettingsSchema.shape.style.options.map((style) => (
        <OptionCard
          key={style}
          role="radio"
          aria-label={CAPTION_STYLE_NAMES[style]}
          isSelected={style === selectedStyle}
          onPress={() => onSelect(style)}
          style={styles.option}
        >
          <View style={[commonStyles.centered, styles.frame]}>
            <Text variant="title2" allowFontScaling={false} style={[styles.sample, SAMPLE_STYLES[style]]}>
              Hey
            </Text>
          </View>
          <Text variant="footnoteStrong" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {CAPTION_STYLE_NAMES[style]}
          </Text>
        </OptionCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: 6, padding: spacing.xs, paddingBottom: spacing.sm },
  frame: { height: 68, borderRadius: 14, backgroundColor: dark.surfaceRaised },
  sample: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.tag, overflow: 'hidden' },
});
