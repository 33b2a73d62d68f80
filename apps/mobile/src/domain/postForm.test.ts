import { validatePostForm } from './postForm.ts';
import { createOptionChoices } from './postOptionChoices.ts';

const CREATOR_INFO = {
  status: 'allowed',
  nickname: 'Maya',
  privacyLevelOptions: ['PUBLIC_TO_EVERYONE', 'SELF_ONLY'],
  isCommentDisabled: false,
  isDuetDisabled: true,
  isStitchDisabled: false,
  maxDurationMs: 60_000,
};

function validateTikTokForm({
  choices,
  caption = 'Three sets.',
  durationMs = 31_000,
  creatorInfo = CREATOR_INFO,
  mode = 'now',
}) {
  const form = {
    text: { title: null, caption, hashtags: [] },
    scheduledAt: '2027-01-20T10:00:00.000Z',
    optionChoices: { ...createOptionChoices(null), privacyLevel: 'PUBLIC_TO_EVERYONE', ...choices },
  };
  const cutExport = { durationMs, byteCount: 1000 };
  return validatePostForm('tiktok', form, { mode, now: new Date('2027-01-21T10:00Z'), cutExport, creatorInfo });
}

it("starts TikTok's controls off and its privacy unanswered", () => {
  expect(createOptionChoices(null)).toMatchObject({
    privacyLevel: null,
    allowsComments: false,
    allowsDuet: false,
    allowsStitch: false,
    isCommercialContent: false,
  });
});

it.each([
  ['no privacy level', { choices: { privacyLevel: null } }, /Choose who can view/],
  [
    'a privacy level that the account lacks',
    { choices: { privacyLevel: 'FOLLOWER_OF_CREATOR' } },
    /Choose who can view/,
  ],
  ['an empty commercial disclosure', { choices: { isCommercialContent: true } }, /yourself, a third party, or both/],
  [
    'private branded content',
    { choices: { isCommercialContent: true, isBrandedContent: true, privacyLevel: 'SELF_ONLY' } },
    /cannot be set to private/,
  ],
  ['missing creator info', { creatorInfo: null }, /haven’t loaded/],
  ['a capped creator', { creatorInfo: { status: 'blocked', platformMessage: 'Cap' } }, /isn’t taking posts/],
  ["a video over the creator's limit", { durationMs: 61_000 }, /up to 60 seconds/],
  ['an unfilled placeholder', { caption: 'I added [your number] pounds.' }, /\[your number\]/],
  ['a lone surrogate', { caption: 'Strong \uD83D' }, /can’t be posted/],
  ['scheduling a past time', { mode: 'schedule' }, /has passed/],
])('refuses %s', (_description, input, expectedMessage) => {
  expect(validateTikTokForm(input).message).toMatch(expectedMessage);
});

it('turns off an interaction that the account forbids', () => {
  const { options } = validateTikTokForm({ choices: { allowsComments: true, allowsDuet: true } });
  expect(options).toMatchObject({ allowsComments: true, allowsDuet: false });
});

it('drops the brand choices when the disclosure is turned off', () => {
  const { options } = validateTikTokForm({ choices: { promotesOwnBrand: true, isBrandedContent: true } });
  expect(options).toMatchObject({ promotesOwnBrand: false, isBrandedContent: false });
});
