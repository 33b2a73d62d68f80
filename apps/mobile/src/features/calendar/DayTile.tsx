import { LinearGradient } from 'expo-linear-gradient';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PostVideoThumbnail } from '../../components/PostVideoThumbnail.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { applyOpacity, type ColorName, type Colors } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { radii } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { ThemeProvider, useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { PlannedGlyph } from './PlannedGlyph.tsx';
import type { DaySummary } from './summarizeDay.ts';

const MARK_SIZE = 17;
const NUMBER_HEIGHT = 20;

/** The fill of a scheduled video that has no video hook type, and of the legend. */
export const DEFAULT_SCHEDULED_FILL = VIDEO_HOOK_TYPE_STYLES.howTo.fill;

type TileAppearance = { style: ViewStyle; color: ColorName };

function getAppearance(summary: DaySummary, isToday: boolean, colors: Colors): TileAppearance {
  if (isToday) return { style: { backgroundColor: colors.accent }, color: 'textOnFill' };
  switch (summary.kind) {
    case 'failed':
      return { style: { backgroundColor: applyOpacity(colors.danger, 0.14) }, color: 'danger' };
    case 'scheduled': {
      const fill = summary.videoHookType ? VIDEO_HOOK_TYPE_STYLES[summary.videoHookType].fill : DEFAULT_SCHEDULED_FILL;
      return { style: { backgroundColor: fill }, color: 'textOnFill' };
    }
    case 'filming':
    case 'planned':
      return {
        style: { borderStyle: 'dashed', borderColor: applyOpacity(colors.textTertiary, 0.6) },
        color: 'textPrimary',
      };
    default:
      return { style: { backgroundColor: colors.surface }, color: 'textTertiary' };
  }
}

function DayMark({ summary, color }: { summary: DaySummary; color: ColorName }): ReactNode {
  switch (summary.kind) {
    case 'failed':
      return <Icon icon={CircleAlert} size={MARK_SIZE} color={color} />;
    case 'filming':
      return <Icon icon={Video} size={MARK_SIZE} color={color} />;
    case 'scheduled':
    case 'planned': {
      if (!summary.videoHookType) return <Icon icon={Send} size={MARK_SIZE} color={color} />;
      const Glyph = color === 'textOnFill' ? VideoHookGlyph : PlannedGlyph;
      return <Glyph type={summary.videoHookType} size={MARK_SIZE} />;
    }
    case 'missed':
      return (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1}>
          Missed
        </Text>
      );
    default:
      return null;
  }
}

type DayTileProps = { dayNumber: number; summary: DaySummary; isToday: boolean; width: number; height: number };

/** A published day shows its video, a scheduled one is filled, and a planned one is outlined. */
export function DayTile({ dayNumber, summary, isToday, width, height }: DayTileProps): ReactNode {
  const { colors } = useTheme();
  const { style, color } = getAppearance(summary, isToday, colors);
  const renderNumber = (numberColor: ColorName): ReactNode => (
    <Text
      variant={numberColor === 'textTertiary' ? 'callout' : 'calloutStrong'}
      color={numberColor}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
    >
      {dayNumber}
    </Text>
  );

  if (summary.kind === 'published') {
    return (
      <ThemeProvider colorScheme="dark">
        <PostVideoThumbnail post={summary.post} width={width} height={height} labelHeight={NUMBER_HEIGHT} />
        <LinearGradient
          colors={[applyOpacity(colors.textOnFill, 0), applyOpacity(colors.textOnFill, 0.85)]}
          locations={[0.35, 1]}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <View style={[StyleSheet.absoluteFill, styles.tile]}>
          {renderNumber(isToday ? 'accentText' : 'textPrimary')}
        </View>
      </ThemeProvider>
    );
  }
  return (
    <View style={[styles.tile, style, { width, height }]}>
      <View style={[commonStyles.fill, commonStyles.centered]}>
        <DayMark summary={summary} color={color} />
      </View>
      {renderNumber(color)}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.thumbnail,
  },
  scrim: { borderRadius: radii.thumbnail },
});
