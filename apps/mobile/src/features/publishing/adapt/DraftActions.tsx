import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { GenerationCostNote } from '../../../components/GenerationCostNote.tsx';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import type { Action } from '../../../design-system/useActionRunner.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { hasPostText, type Post } from '../../../domain/post.ts';
import type { RequestStatus } from '../../../operations/request-queue/useRequestStatus.ts';
import { DraftGenerationBanner } from './DraftGenerationBanner.tsx';

type DraftActionsProps = {
  drafts: Post[];
  generationStatus: RequestStatus | null;
  onGenerate: Action;
  onReview: Action;
};

/** Generation is the main action while every draft is empty, and reviewing is after that. */
export function DraftActions({ drafts, generationStatus, onGenerate, onReview }: DraftActionsProps): ReactNode {
  const hasText = drafts.some(hasPostText);
  const countText = formatCount(drafts.length, 'post');

  if (drafts.length > 0 && !hasText && !generationStatus) {
    return (
      <>
        <GenerationCostNote text="Drafting uses 1 generation" />
        <Row>
          <Button label="Review" accessibilityLabel={`Review ${countText}`} variant="secondary" onPress={onReview} />
          <Button label={`Draft ${countText}`} icon={Sparkles} onPress={onGenerate} style={commonStyles.fill} />
        </Row>
      </>
    );
  }

  return (
    <>
      {generationStatus && <DraftGenerationBanner status={generationStatus} onRetry={onGenerate} />}
      <Button
        label={drafts.length === 0 ? 'Pick a platform' : `Review ${countText}`}
        isDisabled={drafts.length === 0 || (generationStatus?.state === 'sending' && !hasText)}
        onPress={onReview}
      />
    </>
  );
}
