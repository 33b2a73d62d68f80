import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureLauncher } from '../../components/CaptureLauncher.tsx';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { Icon } from '../../design-system/Icon.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { useAppState } from '../../store/useAppState.ts';
import { DraftBanner } from './DraftBanner.tsx';

const CARD_ASPECT_RATIO = 0.73;
const SIDE_CARDS: { type: VideoHookType; direction: -1 | 1 }[] = [
  { type: 'question', direction: -1 },
  { type: 'mistake', direction: 1 },
];

/** An empty card between two video hook cards. */
function CardFan({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={commonStyles.centered}>
      {SIDE_CARDS.map(({ type, direction }) => (
        <View
          key={type}
          style={[
            styles.card,
            styles.sideCard,
            {
              height: height * 0.86,
              alignItems: direction < 0 ? 'flex-start' : 'flex-end',
              backgroundColor: VIDEO_HOOK_TYPE_STYLES[type].fill,
              transform: [
                { translateX: direction * height * 0.45 },
                { translateY: 5 },
                { rotate: `${direction * 12}deg` },
              ],
            },
          ]}
        >
          <VideoHookGlyph type={type} size={height * 0.22} />
        </View>
      ))}
      <View style={[styles.cardOutline, { backgroundColor: colors.background }]}>
        <View
          style={[
            commonStyles.centered,
            styles.card,
            styles.emptyCard,
            { height, backgroundColor: colors.surface, borderColor: colors.textTertiary },
          ]}
        >
          <Icon icon={AudioLines} size={height * 0.28} />
        </View>
      </View>
    </View>
  );
}

export function EmptyLibrary({ brandId }: { brandId: string }): ReactNode {
  const isCompact = useIsCompactHeight();
  const hadIdeas = useAppState(({ lifetimeCounts }) => lifetimeCounts.ideaCount > 0);
  return (
    <Screen header={<LargeTitleHeader title="Ideas" />} contentStyle={styles.content}>
      <View style={styles.banners}>
        <ReadOnlyBrandBanner brandId={brandId} />
        <DraftBanner />
      </View>
      <EmptyState
        illustration={<CardFan height={isCompact ? 128 : 176} />}
        title={`Your ${hadIdeas ? 'next' : 'first'} idea\ngoes here`}
        message="What did someone ask you this week?"
      />
      <CaptureLauncher caption="Tap or hold to talk" size={isCompact ? 72 : 104} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  banners: { gap: spacing.md },
  card: { aspectRatio: CARD_ASPECT_RATIO, borderRadius: radii.card },
  sideCard: { position: 'absolute', padding: spacing.md },
  cardOutline: { padding: 5, borderRadius: radii.card + 5 },
  emptyCard: { borderWidth: 1, borderStyle: 'dashed' },
});
