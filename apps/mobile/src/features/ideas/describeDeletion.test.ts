import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { describeDeletion } from './describeDeletion.ts';

const DELETION = { idea: buildIdea(), posts: [], activeReviewLinkCount: 0, canReachServer: true };
const SCHEDULED_POSTS = [{ state: 'scheduled' }];

it.each([
  ['1 scheduled post will be cancelled.', { posts: SCHEDULED_POSTS }],
  [
    '1 scheduled post will still go out unless you’re back online and signed in first.',
    { posts: SCHEDULED_POSTS, canReachServer: false },
  ],
  ['2 review links will be turned off.', { activeReviewLinkCount: 2 }],
  [
    '1 review link will be turned off once you’re back online and signed in.',
    { activeReviewLinkCount: 1, canReachServer: false },
  ],
])('says: %s', (expectedSentence, overrides) => {
  expect(describeDeletion({ ...DELETION, ...overrides })).toBe(
    `Its text will be gone for good.\n\n${expectedSentence}`,
  );
});
