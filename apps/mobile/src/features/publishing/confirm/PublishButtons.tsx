import type { ReactNode } from 'react';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Row } from '../../../design-system/Row.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import type { PublishMode } from '../../../domain/postForm.ts';
import { findDisclosureProblem } from '../../../domain/postOptionChoices.ts';
import { ProblemMessage } from '../ProblemMessage.tsx';
import { TikTokNotice } from './PublishNotices.tsx';
import type { PostFormEntry } from './usePostForms.ts';

type PublishButtonsProps = { selectedEntries: PostFormEntry[]; onSubmit: (mode: PublishMode) => void };

export function PublishButtons({ selectedEntries, onSubmit }: PublishButtonsProps): ReactNode {
  const postCount = selectedEntries.length;
  const tikTokChoices = selectedEntries.find(({ post }) => post.platform === 'tiktok')?.form.optionChoices;
  const disclosureProblem = tikTokChoices ? findDisclosureProblem(tikTokChoices) : null;
  const isDisabled = postCount === 0 || disclosureProblem !== null;
  return (
    <>
      {disclosureProblem !== null && <ProblemMessage color="warning" message={disclosureProblem} />}
      {tikTokChoices && !isDisabled && <TikTokNotice choices={tikTokChoices} />}
      <Row>
        <Button label="Publish now" variant="secondary" isDisabled={isDisabled} onPress={() => onSubmit('now')} />
        <Button
          label={postCount === 0 ? 'Schedule' : `Schedule ${formatCount(postCount, 'post')}`}
          isDisabled={isDisabled}
          onPress={() => onSubmit('schedule')}
          style={commonStyles.fill}
        />
      </Row>
    </>
  );
}
