import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { ScrollFade } from '../../../design-system/ScrollFade.tsx';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { useServices } from '../../../device/useServices.ts';
import { useSpeakingRate } from '../../../operations/takes/useSpeakingRate.ts';
import { BeatRow } from './BeatRow.tsx';
import { useBeats, useScriptEditor } from './useScriptEditor.ts';

/** The beat toolbar, plus room for the on-screen text below the caret. */
const CARET_CLEARANCE = 120;
/** Longer than the sortable grid's layout animation. */
const LAYOUT_SETTLING_MS = 350;

type BeatListProps = { header: ReactNode; footer: ReactNode; isReadOnly: boolean };

export function BeatList({ header, footer, isReadOnly }: BeatListProps): ReactNode {
  const editor = useScriptEditor();
  const { playHaptic } = useServices();
  const runAction = useActionRunner();
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const beatIds = useBeats((beats) => beats.map(({ id }) => id));
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { wordsPerMinute } = useSpeakingRate(editor.reference.ideaId);
  const renderBeat = useCallback<SortableGridRenderItem<string>>(
    ({ item, index }) => (
      <BeatRow beatId={item} index={index} wordsPerMinute={wordsPerMinute} isReadOnly={isReadOnly} />
    ),
    [wordsPerMinute, isReadOnly],
  );

  // The grid positions an added or moved beat after its field is focused, which can leave it behind the keyboard.
  useEffect(() => {
    if (!isKeyboardVisible) return;
    const timer = setTimeout(() => scrollViewRef.current?.assureFocusedInputVisible(), LAYOUT_SETTLING_MS);
    return () => clearTimeout(timer);
  }, [beatIds, isKeyboardVisible, scrollViewRef]);

  return (
    <ScrollFade>
      {(scrollHandlers) => (
        <KeyboardAwareScrollView
          {...scrollHandlers}
          ref={scrollViewRef}
          bottomOffset={CARET_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          style={commonStyles.fill}
          contentContainerStyle={styles.content}
        >
          <View style={commonStyles.screenMargins}>{header}</View>
          <View style={styles.beats}>
            <Sortable.Grid
              data={beatIds}
              renderItem={renderBeat}
              customHandle
              scrollableRef={scrollViewRef}
              overDrag="vertical"

              activeItemScale={1.02}
              dragActivationDelay={80}
              enableActiveItemSnap={false}
              itemEntering={null}
              itemExiting={null}
              itemsLayoutTransitionMode="reorder"
              onDragStart={() => playHaptic('selection')}
              onOrderChange={() => playHaptic('selection')}
              onDragEnd={({ fromIndex, toIndex }) => runAction(() => editor.moveBeat(fromIndex, toIndex))}
            />
          </View>
          <View style={commonStyles.screenMargins}>{footer}</View>
        </KeyboardAwareScrollView>
      )}
    </ScrollFade>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  beats: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
