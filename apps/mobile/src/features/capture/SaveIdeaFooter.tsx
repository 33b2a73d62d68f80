import type { ReactNode } from 'react';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { ErrorText } from '../../design-system/ErrorText.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { usePendingAction } from '../../design-system/usePendingAction.ts';
import { findIdeaTextProblem } from '../../domain/ideaText.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useTargetBrand } from './useTargetBrand.ts';

type SaveIdeaFooterProps = {
  text: string;
  note?: string;
  isDisabled?: boolean;
  secondaryButton?: ReactNode;
  onSave: () => Promise<void>;
};

/** A length error shows here, because the end of a long text is far off the screen. */
export function SaveIdeaFooter({
  text,
  note,
  isDisabled = false,
  secondaryButton,
  onSave,
}: SaveIdeaFooterProps): ReactNode {
  const { isPending: isSaving, startAction: saveIdea } = usePendingAction(onSave);
  const targetBrand = useTargetBrand();
  const hasSeveralBrands = useAppState(({ brands }) => brands.size > 1);
  const visibleNote = hasSeveralBrands ? `Saves to ${targetBrand.name}, on this phone` : note;
  const problem = findIdeaTextProblem('transcript', text);
  const errorMessage = text.trim() === '' ? null : problem;

  return (
    <>
      {errorMessage !== null && <ErrorText align="center">{errorMessage}</ErrorText>}
      {errorMessage === null && visibleNote !== undefined && (
        <Text variant="footnote" color="textTertiary" align="center">
          {visibleNote}
        </Text>
      )}
      <Row>
        {secondaryButton}
        <Button
          label="Save idea"
          isDisabled={isDisabled || problem !== null}
          isLoading={isSaving}
          onPress={saveIdea}
          style={commonStyles.fill}
        />
      </Row>
    </>
  );
}
