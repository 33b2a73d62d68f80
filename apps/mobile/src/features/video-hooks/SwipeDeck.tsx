import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadOnlyBrandBanner } from '../../components/ReadOnlyBrandBanner.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { Action } from '../../design-system/useActionRunner.ts';
import { useAnnouncement } from '../../design-system/useAnnouncement.ts';
import type { Idea } from '../../domain/idea.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { CardArea } from './CardArea.tsx';
import { DeckControls } from './DeckControls.tsx';
import { DeckProgress } from './DeckProgress.tsx';
import { ScriptShortcut } from './ScriptShortcut.tsx';
import { SwipeCard } from './SwipeCard.tsx';
import { useVideoHookEdits } from './useVideoHookEdits.ts';
import type { CardSize } from './VideoHookCard.tsx';

/** Cards further than this from the front card, in either direction, are not rendered. */
const MAX_RENDERED_DEPTH = 2;

type SwipeDeckProps = { idea: Idea; deck: VideoHook[]; frontVideoHook: VideoHook; canUndo: boolean; onUndo: Action };

export function SwipeDeck({ idea, deck, frontVideoHook, canUndo, onUndo }: SwipeDeckProps): ReactNode {
  const ideaId = idea.id;
  const { saveState, openEditor } = useVideoHookEdits(ideaId);
  const isReadOnly = useIsBrandReadOnly(idea.brandId);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const frontIndex = deck.indexOf(frontVideoHook);
  const keptVideoHooks = idea.videoHooks.filter(({ state }) => state === 'kept');
  const lastKeptVideoHook = keptVideoHooks.at(-1);

  // VoiceOver's focus stays on the Keep or Skip button while the front card changes.
  useAnnouncement(frontVideoHook.text);

  function getSegmentColor({ type, state }: VideoHook, index: number): string | null {
    if (state === 'skipped') return colors.textTertiary;
    return index <= frontIndex ? VIDEO_HOOK_TYPE_STYLES[type].fill : null;
  }

  const renderCards = (size: CardSize): ReactNode =>
    deck
      .map((videoHook, index) => ({ videoHook, depth: index - frontIndex }))
      .filter(({ depth }) => Math.abs(depth) <= MAX_RENDERED_DEPTH)
      .reverse()
      .map(({ videoHook, depth }) => (
        <SwipeCard
          key={videoHook.id}
          videoHook={videoHook}
          depth={depth}
          size={size}
          isReadOnly={isReadOnly}
          onDecide={(decision) => saveState(videoHook.id, decision)}
          onEdit={() => openEditor(videoHook.id)}
        />
      ));

  function renderShortcutArea(): ReactNode {
    if (isReadOnly) return <ReadOnlyBrandBanner brandId={idea.brandId} />;
    if (lastKeptVideoHook) return <ScriptShortcut ideaId={ideaId} videoHook={lastKeptVideoHook} />;
    return (
      <Text variant="footnote" color="textTertiary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        Swipe right to keep, left to skip
      </Text>
    );
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <NavigationBar
          title={`${frontIndex + 1} of ${deck.length}`}
          subtitle={frontVideoHook.typeResults && 'Sorted by your results'}
          trailing={
            <PressableScale
              onPress={() => navigation.navigate('KeptVideoHooks', { ideaId })}
              style={[styles.keptButton, { backgroundColor: colors.surface }]}
            >
              <Icon icon={Heart} size={15} isFilled={keptVideoHooks.length > 0} />
              <Text variant="callout" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
                {keptVideoHooks.length} kept
              </Text>
            </PressableScale>
          }
        />
      }
    >
      <DeckProgress segmentColors={deck.map(getSegmentColor)} currentIndex={frontIndex} />
      <CardArea renderCards={renderCards} />
      <View style={[styles.shortcutArea, isReadOnly && styles.bannerArea]}>{renderShortcutArea()}</View>
      <DeckControls canUndo={canUndo} onDecide={(decision) => saveState(frontVideoHook.id, decision)} onUndo={onUndo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A card that has left the screen must not cover a neighbouring screen during a transition.
  content: { overflow: 'hidden' },
  keptButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  shortcutArea: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.xxxl,
    marginVertical: spacing.xs,
  },
  bannerArea: { marginHorizontal: SCREEN_MARGIN },
});
