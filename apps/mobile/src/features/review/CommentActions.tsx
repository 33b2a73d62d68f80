import type { ReviewComment } from '@creator/contracts/reviewApi';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { listTakeBeats } from '../../domain/listTakeBeats.ts';
import type { CommentLocation } from '../../domain/mapCommentToCut.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { getOriginalTakeId, type IdeaCut } from '../../operations/first-cut/findCut.ts';
import { seekOpenCut } from '../../operations/review/seekOpenCut.ts';
import { startBeatReshoot } from '../../operations/takes/startBeatReshoot.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { formatCommentTime } from './formatCommentTime.ts';

const MIN_REPORTED_SHIFT_MS = 1000;

export type CommentSelection = { comment: ReviewComment; location: CommentLocation };

type CommentActionsProps = { ideaCut: IdeaCut; selection: CommentSelection; onDone: () => void };

function describeLocation({ comment, location }: CommentSelection): string {
  const currentTime = formatCommentTime(location.outputMs);
  if (location.status === 'removed') return 'You’ve since cut this moment';
  if (location.status === 'replaced') return `Since replaced, now at ${currentTime}`;
  const hasMoved = Math.abs(location.outputMs - comment.outputMs) >= MIN_REPORTED_SHIFT_MS;
  return hasMoved ? `Now at ${currentTime}, after your edits` : `Paused at ${formatCommentTime(comment.outputMs)}`;
}

function describeBeat(ideaCut: IdeaCut, beatIndex: number): string {
  const beat = listTakeBeats(ideaCut.idea, getOriginalTakeId(ideaCut))[beatIndex];
  return beat ? `Beat ${beatIndex + 1} · ${beat.spokenText}` : `Beat ${beatIndex + 1}`;
}

/** Replaces the link's controls while a comment is selected, so the sheet does not grow over the video. */
export function CommentActions({ ideaCut, selection, onDone }: CommentActionsProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { position, beatIndex } = selection.location;

  function playFromComment(): void {
    navigation.goBack();
    seekOpenCut(runtime, { position, shouldPlay: true });
  }

  function reshootBeat(index: number): void {
    navigation.goBack();
    startBeatReshoot(runtime, { ideaId: ideaCut.idea.id, cutId: ideaCut.cut.id, beatIndex: index });
  }

  return (
    <>
      <Row gap={spacing.md}>
        <View accessible style={commonStyles.fill}>
          <Text variant="calloutStrong">{describeLocation(selection)}</Text>
          {beatIndex !== null && (
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {describeBeat(ideaCut, beatIndex)}
            </Text>
          )}
        </View>
        <Button label="Done" size="small" variant="secondary" onPress={onDone} />
      </Row>
      {beatIndex === null ? (
        <Button label="Play from here" icon={Play} onPress={playFromComment} />
      ) : (
        <Row>
          <Button
            label="Play"
            accessibilityLabel="Play from here"
            icon={Play}
            variant="secondary"
            onPress={playFromComment}
          />
          <Button
            label="Reshoot this beat"
            icon={Video}
            onPress={() => runIdeaEdit(runtime, ideaCut.idea.id, () => reshootBeat(beatIndex))}
            style={commonStyles.fill}
          />
        </Row>
      )}
    </>
  );
}
