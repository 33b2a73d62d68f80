import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import welcomePortrait from '../../../assets/welcome-portrait.jpg';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Waveform } from '../../components/Waveform.tsx';
import { SCREEN_COLORS } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';

const CANVAS_WIDTH = 376;
const CANVAS_HEIGHT = 368;
const WAVEFORM_LEVELS = [
  0.35, 0.7, 1, 0.9, 0.6, 0.45, 0.5, 0.3, 0.15, 0.2, 0.5, 0.75, 0.9, 0.7, 0.55, 0.65, 0.75, 0.6, 0.35, 0.15, 0.3, 0.45,
];

/** A voice note that becomes video hooks and a captioned video. It scales to the space that the text leaves. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) => {
        setScale(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT));
      }}
      style={[commonStyles.centered, styles.container]}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <TiltedCard type="question" style={styles.leftCard} />
        <TiltedCard type="contrarian" style={styles.rightCard} />
        <View style={[styles.video, { backgroundColor: colors.background }]}>
          <Image source={welcomePortrait} contentFit="cover" style={styles.portrait} />
          <View style={styles.caption}>
            <Row gap={spacing.xs}>
              <CaptionText text="Stop" />
              <View style={[styles.highlight, { backgroundColor: colors.accent }]}>
                <CaptionText text="stretching" color={colors.textOnFill} />
              </View>
            </Row>
            <CaptionText text="before you lift" />
          </View>
        </View>
        <Row gap={spacing.md} style={[styles.memo, { backgroundColor: colors.surfaceRaised }]}>
          <View style={[styles.recordRing, { borderColor: colors.textPrimary }]}>
            <View style={[styles.recordDot, { backgroundColor: colors.accent }]} />
          </View>
          <Waveform levels={WAVEFORM_LEVELS} height={26} style={commonStyles.fill} />
          <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
            0:18
          </Text>
        </Row>
      </View>
    </View>
  );
}

function TiltedCard({ type, style }: { type: VideoHookType; style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.card, { backgroundColor: VIDEO_HOOK_TYPE_STYLES[type].fill }, style]}>
      <VideoHookGlyph type={type} size={50} />
    </View>
  );
}

function CaptionText({ text, color = SCREEN_COLORS.dark.textPrimary }: { text: string; color?: string }): ReactNode {
  return (
    <Text variant="title2" allowFontScaling={false} style={{ color }}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 200, marginHorizontal: -spacing.md },
  canvas: { position: 'absolute', alignItems: 'center', width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
  card: { position: 'absolute', top: 66, width: 130, height: 200, padding: spacing.lg, borderRadius: radii.card },
  leftCard: { left: 14, transform: [{ rotate: '-9deg' }] },
  rightCard: { right: 14, alignItems: 'flex-end', transform: [{ rotate: '9deg' }] },
  video: { width: 196, height: 338, padding: 5, borderRadius: radii.sheet + 5 },
  portrait: { flex: 1, borderRadius: radii.sheet },
  caption: { position: 'absolute', right: 0, bottom: 58, left: 0, alignItems: 'center' },
  highlight: { paddingHorizontal: spacing.xs, borderRadius: 6 },
  memo: {
    position: 'absolute',
    bottom: 0,
    width: 244,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
  },
  recordRing: { padding: 3, borderWidth: 2.5, borderRadius: radii.full },
  recordDot: { width: 34, height: 34, borderRadius: radii.full },
});
