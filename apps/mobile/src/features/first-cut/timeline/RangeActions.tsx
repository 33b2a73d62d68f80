import { setRangeRestored } from '@creator/video-editing';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import { formatToggleLabel } from '../editor/removalStyles.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import type { RangeEntry } from './rangeSelection.ts';

export function RangeActions({ entry, onDone }: { entry: RangeEntry; onDone: () => void }): ReactNode {
  const { replaceClip } = useCutEditor();
  const { clip, clipIndex, range, rangeIndex } = entry;
  return (
    <Row>
      <Button
        label={formatToggleLabel(range)}
        icon={range.isRestored ? Scissors : Undo2}
        variant="secondary"
        onPress={() => replaceClip(clipIndex, setRangeRestored(clip, rangeIndex, !range.isRestored))}
      />
      <Button label="Done" onPress={onDone} style={commonStyles.fill} />
    </Row>
  );
}
