import type { ReactNode } from 'react';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import { findIdeaTextProblem } from '../../domain/ideaText.ts';

type SaveIdeaFooterProps = { text: string; note?: string; secondaryButton?: ReactNode; onSave: Action };

/** A length error shows here, because the end of a long text is far off the screen. */
export function SaveIdeaFooter({ text, note, secondaryButton, onSave }: SaveIdeaFooterProps): ReactNode {
  const problem = findIdeaTextProblem('transcript', text);
  const errorMessage = text.trim() === '' ? null : problem;
  return (
    <>
      {errorMessage !== null && (
        <Text role="alert" variant="footnote" color="danger" align="center">
          {errorMessage}
        </Text>
      )}
      {errorMessage === null && note !== undefined && (
        <Text variant="footnote" color="textTertiary" align="center">
          {note}
        </Text>
      )}
      <Row>
        {secondaryButton}
        <Button label="Save idea" isDisabled={problem !== null} onPress={onSave} style={commonStyles.fill} />
      </Row>
    </>
  );
}
