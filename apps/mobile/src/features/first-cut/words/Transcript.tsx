import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { applyCaptionEdits } from '../../../domain/buildCutTimeline.ts';
import { isRightToLeftText } from '../../../domain/isRightToLeftText.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import { buildTranscriptParagraphs, findParagraphIndex, type TranscriptToken } from './buildTranscriptParagraphs.ts';
import { TokenView, type ViewHandle } from './TokenView.tsx';

type TranscriptProps = {
  playback: CutPlayback;
  selectedKey: string | undefined;
  onSelect: (token: TranscriptToken, anchor: ViewHandle | null) => void;
};

export function Transcript({ playback, selectedKey, onSelect }: TranscriptProps): ReactNode {
  const { cut, wordsByTakeId } = useCutEditor();
  const paragraphs = useMemo(
    () => buildTranscriptParagraphs(cut.clips, applyCaptionEdits(wordsByTakeId, cut.captionEdits)),
    [cut.clips, cut.captionEdits, wordsByTakeId],
  );

  const listRef = useRef<FlatList<TranscriptToken[]>>(null);
  const isMotionReduced = useReducedMotion();
  const playingIndex = useStore(playback.store, ({ isPlaying, position }) =>
    isPlaying ? findParagraphIndex(paragraphs, position) : -1,
  );
  useEffect(() => {
    if (playingIndex >= 0)
      listRef.current?.scrollToIndex({ index: playingIndex, viewPosition: 0.5, animated: !isMotionReduced });
  }, [playingIndex, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      data={paragraphs}
      extraData={selectedKey}
      initialNumToRender={6}
      windowSize={5}
      style={commonStyles.fill}
      contentContainerStyle={styles.content}
      renderItem={({ item: tokens }) => (
        <View
          style={[
            styles.paragraph,
            isRightToLeftText(tokens.map(({ word }) => word?.text).join('')) && styles.rightToLeft,
          ]}
        >
          {tokens.map((token, index) => (
            <TokenView
              key={token.key}
              token={token}
              playback={playback}
              isJoinedToPrevious={tokens[index - 1]?.entry === token.entry}
              isJoinedToNext={tokens[index + 1]?.entry === token.entry}
              isSelected={token.key === selectedKey}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - 2.5, paddingTop: spacing.lg },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: spacing.lg },
  rightToLeft: { flexDirection: 'row-reverse' },
});
