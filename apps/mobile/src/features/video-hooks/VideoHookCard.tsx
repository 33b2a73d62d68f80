import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceholderText } from '../../components/PlaceholderText.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { applyOpacity } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import { CardIconButton } from './CardIconButton.tsx';
import { TypeResultsLabel } from './TypeResultsLabel.tsx';

export type CardSize = { width: number; height: number };

const MAX_FONT_SIZE = 42;
const MIN_FONT_SIZE = 15;
const HEADER_HEIGHT = 40;
const LINE_HEIGHT_RATIO = 1.06;
/** The mean width of a character with its share of ragged line ends, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;

/** The largest size at which `text` is expected to fit in the area, with one line to spare for a long word. */
function estimateFontSize(text: string, { width, height }: CardSize): number {
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize -= 1) {
    const lineCount = Math.ceil((text.length * CHARACTER_WIDTH_RATIO * fontSize) / width) + 1;
    if (lineCount * Math.round(fontSize * LINE_HEIGHT_RATIO) <= height) return fontSize;
  }
  return MIN_FONT_SIZE;
}

type VideoHookCardProps = { videoHook: VideoHook; size: CardSize; onEdit: Action };

/** The face of a deck card. Its text is as large as the card allows, whatever the Dynamic Type size. */
export function VideoHookCard({ videoHook, size, onEdit }: VideoHookCardProps): ReactNode {
  const { colors } = useTheme();
  const { label, fill } = VIDEO_HOOK_TYPE_STYLES[videoHook.type];
  const glyphSize = Math.round(size.height * 0.28);
  const textArea = {
    width: size.width - 2 * spacing.xxl,
    height: size.height - 2 * spacing.xxl - HEADER_HEIGHT - glyphSize,
  };
  const fontSize = estimateFontSize(videoHook.text, textArea);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  return (
    <View
      style={[
        styles.card,
        size,
        { backgroundColor: fill, boxShadow: `0 6px 20px ${applyOpacity(colors.textOnFill, 0.12)}` },
      ]}
    >
      <View accessible style={commonStyles.fill}>
        <Row align="flex-start" justify="space-between" style={styles.header}>
          <Text variant="headline" color="textOnFill" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {label}
          </Text>
          {videoHook.typeResults && <TypeResultsLabel {...videoHook.typeResults} />}
        </Row>
        <PlaceholderText
          variant="title1"
          color="textOnFill"
          selectable={false}
          adjustsFontSizeToFit
          allowFontScaling={false}
          numberOfLines={Math.floor(textArea.height / lineHeight)}
          style={{ fontSize, lineHeight, letterSpacing: -fontSize / 44 }}
        >
          {videoHook.text}
        </PlaceholderText>
      </View>
      <Row align="flex-end" justify="space-between">
        <VideoHookGlyph type={videoHook.type} size={glyphSize} />
        <CardIconButton icon={Pencil} accessibilityLabel="Edit hook" onPress={onEdit} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxl, borderRadius: radii.sheet },
  header: { height: HEADER_HEIGHT },
});
