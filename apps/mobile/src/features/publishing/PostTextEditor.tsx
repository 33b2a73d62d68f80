import { countPostText, findPostProblems, type PostProblem, type TextCounter } from '@creator/contracts/platformRules';
import { PLATFORM_FEED_NAMES, type Platform } from '@creator/contracts/platforms';
import type { PostText } from '@creator/contracts/postsApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateHitSlop, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import { Text } from '../../design-system/Text.tsx';
import { TextField } from '../../design-system/TextField.tsx';
import { typography } from '../../design-system/typography.ts';
import { hasPostText } from '../../domain/post.ts';
import { CharacterCounter } from './CharacterCounter.tsx';
import { HashtagEditor } from './HashtagEditor.tsx';
import { ProblemMessage } from './ProblemMessage.tsx';

/** Extends a field of one line to the minimum touch size. */
const FIELD_PADDING = calculateHitSlop(typography.body.lineHeight);

type PostTextEditorProps = {
  platform: Platform;
  text: PostText;
  /** Replaces the label of the first field, beside that field's counter. */
  heading?: ReactNode;
  onChange: (changes: Partial<PostText>) => void;
};

function FieldHeader({
  label,
  heading,
  counter,
}: {
  label: string;
  heading?: ReactNode;
  counter: TextCounter;
}): ReactNode {
  return (
    <Row justify="space-between">
      {heading ?? (
        <Text variant="footnote" color="textTertiary">
          {label}
        </Text>
      )}
      <CharacterCounter {...counter} />
    </Row>
  );
}

/** A post's title, caption and hashtags, each with the platform's counter and its problems. */
export function PostTextEditor({ platform, text, heading, onChange }: PostTextEditorProps): ReactNode {
  const feedName = PLATFORM_FEED_NAMES[platform];
  const counters = countPostText(platform, text);
  const problems = hasPostText(text) ? findPostProblems(platform, text) : [];
  const renderProblems = (field: PostProblem['field']): ReactNode =>
    problems
      .filter((problem) => problem.field === field)
      .map(({ message }) => <ProblemMessage key={message} message={message} />);

  return (
    <View style={styles.editor}>
      {counters.title && (
        <>
          <FieldHeader label="Title" heading={heading} counter={counters.title} />
          <TextField
            accessibilityLabel={`${feedName} title`}
            placeholder="Write a title"
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            value={text.title ?? ''}
            onChangeText={(title) => onChange({ title })}
            style={styles.field}
          />
          {renderProblems('title')}
          <Separator />
        </>
      )}
      <FieldHeader label="Caption" heading={counters.title ? undefined : heading} counter={counters.caption} />
      <TextField
        accessibilityLabel={`${feedName} caption`}
        placeholder="Write a caption"
        multiline
        scrollEnabled={false}
        value={text.caption}
        onChangeText={(caption) => onChange({ caption })}
        style={styles.field}
      />
      {renderProblems('caption')}
      <HashtagEditor hashtags={text.hashtags} onChange={(hashtags) => onChange({ hashtags })} />
      {renderProblems('hashtags')}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  field: { marginVertical: -FIELD_PADDING, paddingTop: FIELD_PADDING, paddingBottom: FIELD_PADDING },
});
