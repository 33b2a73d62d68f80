import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { ScrollFade } from '../../../design-system/ScrollFade.tsx';
import { isRightToLeftText } from '../../../domain/isRightToLeftText.ts';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import { findParagraphIndex, type TranscriptToken } from './buildTranscriptParagraphs.ts';
import { TokenView } from './TokenView.tsx';
import { useScrollIntoView } from './useScrollIntoView.ts';

type TranscriptProps = {
  paragraphs: TranscriptToken[][];
  playback: CutPlayback;
  selectedKey: string | null;
  onSelect: (token: TranscriptToken) => void;
  onDeselect: () => void;
};

/** Keeps the selected token in view, or without one the paragraph at the position of `playback`. */
export function Transcript({ paragraphs, playback, selectedKey, onSelect, onDeselect }: TranscriptProps): ReactNode {
  const listRef = useRef<FlashListRef<TranscriptToken[]>>(null);
  const { viewportRef, saveScrollOffset, scrollIntoView } = useScrollIntoView(listRef);
  const isMotionReduced = useReducedMotion();
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const paragraphIndex = useStore(playback.store, ({ position }) => findParagraphIndex(paragraphs, position));

  const scrollToParagraph = useEffectEvent((index: number, isAnimated: boolean) => {
    if (index >= 0 && selectedKey === null)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated && !isMotionReduced });
  });
  useEffect(() => scrollToParagraph(paragraphIndex, isPlaying), [paragraphIndex, isPlaying]);

  function renderParagraph({ item: tokens }: { item: TranscriptToken[] }): ReactElement {
    const isRightToLeft = isRightToLeftText(tokens.map(({ word }) => word?.text).join(''));
    return (
      <View style={[styles.paragraph, isRightToLeft && styles.rightToLeft]}>
        {tokens.map((token, index) => {
          const isSelected = token.key === selectedKey;
          return (
            <TokenView
              key={token.key}
              ref={isSelected ? scrollIntoView : undefined}
              token={token}
              playback={playback}
              isJoinedToPrevious={tokens[index - 1]?.entry === token.entry}
              isJoinedToNext={tokens[index + 1]?.entry === token.entry}
              isSelected={isSelected}
              onPress={isSelected ? onDeselect : () => onSelect(token)}
            />
          );
        })}
      </View>
    );
  }

  return (
    <View ref={viewportRef} style={commonStyles.fill}>
      <ScrollFade>
        {({ onScroll, onContentSizeChange }) => (
          <FlashList
            ref={listRef}
            data={paragraphs}
            renderItem={renderParagraph}
            indicatorStyle="white"
            onContentSizeChange={onContentSizeChange}
            onScroll={(event) => {
              saveScrollOffset(event);
              onScroll(event);
            }}
            onScrollBeginDrag={onDeselect}
            contentContainerStyle={styles.content}
          />
        )}
      </ScrollFade>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - 2.5, paddingTop: spacing.sm },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: spacing.md },
  rightToLeft: { flexDirection: 'row-reverse' },
});
