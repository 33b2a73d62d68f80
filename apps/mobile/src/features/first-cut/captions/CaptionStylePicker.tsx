import { OUTPUT_WIDTH } from '@creator/video-editing';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPTION_STYLE_NAMES } from '../../../components/captionStyleNames.ts';
import { Thumbnail } from '../../../components/Thumbnail.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { captionSettingsSchema, DEFAULT_CAPTION_SETTINGS, type CaptionStyle } from '../../../domain/captionSettings.ts';
import { listCutTakes } from '../../../operations/first-cut/findCut.ts';
import { SAFE_ZONE_WIDTH, type Overlay } from '../../../operations/first-cut/overlays/Overlay.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { OverlayCanvas } from '../preview/OverlayCanvas.tsx';

/** A tile is 3:4 and shows only the safe zone, with the default caption position near its bottom. */
const TILE_VIEWPORT = { left: (OUTPUT_WIDTH - SAFE_ZONE_WIDTH) / 2, top: 480, width: SAFE_ZONE_WIDTH };
const RING_INSET = 4;
/** A shorter word, such as "I", shows too little of a style. */
const MIN_SAMPLE_WORD_LENGTH = 4;

type StyleSampleProps = { style: CaptionStyle; firstWord: string; secondWord: string | undefined };

function StyleSample({ style, firstWord, secondWord }: StyleSampleProps): ReactNode {
  const overlays = useMemo((): Overlay[] => {
    const trailingText = style === 'singleWord' || secondWord === undefined ? '' : `\n${secondWord}`;
    const text = { leadingText: '', spokenText: firstWord, trailingText };
    return [{ kind: 'caption', text, settings: { ...DEFAULT_CAPTION_SETTINGS, style } }];
  }, [style, firstWord, secondWord]);
  return <OverlayCanvas overlays={overlays} viewport={TILE_VIEWPORT} />;
}

/** Shows each style on the creator's own picture and opening words. */
export function CaptionStylePicker(): ReactNode {
  const { colors } = useTheme();
  const editor = useCutEditor();
  const { cut, timeline, applyEdit } = editor;
  const [tileSize, setTileSize] = useState({ width: 0, height: 0 });
  const sampleIndex = Math.max(
    0,
    timeline.captionCues.findIndex(({ spokenText }) => spokenText.length >= MIN_SAMPLE_WORD_LENGTH),
  );
  const [firstCue, secondCue] = timeline.captionCues.slice(sampleIndex, sampleIndex + 2);
  const thumbnailPath = listCutTakes(editor)[0]?.thumbnailPath ?? null;

  return (
    <Row role="radiogroup" aria-label="Caption style" gap={spacing.md}>
      {captionSettingsSchema.shape.style.options.map((style) => {
        const label = CAPTION_STYLE_NAMES[style];
        const isSelected = style === cut.captionSettings.style;
        return (
          <PressableScale
            key={style}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => applyEdit({ captionSettings: { ...cut.captionSettings, style } })}
            style={styles.option}
          >
            <View onLayout={(event) => setTileSize(event.nativeEvent.layout)} style={styles.tile}>
              <View style={StyleSheet.absoluteFill}>
                <Thumbnail path={thumbnailPath} width={tileSize.width} height={tileSize.height} />
              </View>
              <StyleSample style={style} firstWord={firstCue?.spokenText ?? label} secondWord={secondCue?.spokenText} />
              {isSelected && <View style={[styles.ring, { borderColor: colors.textPrimary }]} />}
            </View>
            <Text
              variant={isSelected ? 'footnoteStrong' : 'footnote'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.sm },
  tile: { aspectRatio: 3 / 4 },
  ring: { position: 'absolute', inset: -RING_INSET, borderWidth: 2, borderRadius: radii.thumbnail + RING_INSET },
});
