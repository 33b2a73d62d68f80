import { moveRangeEdge, type RangeEdge } from '@creator/video-editing';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { formatSeconds, REMOVAL_STYLES } from '../editor/removalStyles.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { PlayButton } from '../preview/PlayButton.tsx';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import { EdgeStepper } from './EdgeStepper.tsx';
import { getPrerollPosition, type RangeEntry } from './rangeSelection.ts';
import { RangeTrack } from './RangeTrack.tsx';

type RangeEditorProps = {
  playback: CutPlayback;
  entry: RangeEntry;
  entryIndex: number;
  entryCount: number;
  onSelectEntry: (entryIndex: number) => void;
};

export function RangeEditor({ playback, entry, entryIndex, entryCount, onSelectEntry }: RangeEditorProps): ReactNode {
  const { replaceClip } = useCutEditor();
  const { clip, clipIndex, range, rangeIndex } = entry;
  const { label, color } = REMOVAL_STYLES[range.reason];

  function moveEdge(edge: RangeEdge, sourceMs: number): void {
    replaceClip(clipIndex, moveRangeEdge(clip, rangeIndex, edge, sourceMs));
  }

  function moveEdgeAndPlay(edge: RangeEdge, sourceMs: number): void {
    moveEdge(edge, sourceMs);
    playback.playFrom(getPrerollPosition(entry));
  }

  return (
    <>
      <Row>
        <View accessible style={commonStyles.fill}>
          <Text variant="title2" numberOfLines={1} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {label}{' '}
            <Text variant="title2" color={color} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {formatSeconds(range.endMs - range.startMs)}
            </Text>
          </Text>
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {`${entryIndex + 1} of ${entryCount} · ${range.isRestored ? 'Kept in' : 'Cut out'}`}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous cut"
          isDisabled={entryIndex === 0}
          onPress={() => onSelectEntry(entryIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next cut"
          isDisabled={entryIndex === entryCount - 1}
          onPress={() => onSelectEntry(entryIndex + 1)}
        />
        <PlayButton playback={playback} />
      </Row>
      <RangeTrack entry={entry} onMoveEdge={moveEdgeAndPlay} />
      <Row>
        <EdgeStepper label="Start" timeMs={range.startMs} onChange={(timeMs) => moveEdge('startMs', timeMs)} />
        <EdgeStepper label="End" timeMs={range.endMs} onChange={(timeMs) => moveEdge('endMs', timeMs)} />
      </Row>
    </>
  );
}
