import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { buildGenerationContext } from './buildGenerationContext.ts';

function buildContextOf(ideaOverrides) {
  const idea = buildIdea(ideaOverrides);
  const { runtime } = createTestRuntime({ seed: { ideas: [idea, buildIdea()] } });
  return buildGenerationContext(runtime, idea, crypto.randomUUID());
}

it('contains no transcript sentence outside the distilled idea', () => {
  expect(JSON.stringify(buildContextOf())).not.toContain('Everyone at my gym');
});

it('measures the speaking style from the transcripts', () => {
  expect(buildContextOf().voiceSummary.speakingStyle).toMatchObject({ wordsPerSentence: 12, firstPersonRatio: 1 });
});

it('omits the English speaking style for an idea in another language', () => {
  expect(buildContextOf({ locale: 'de-DE' }).voiceSummary.speakingStyle).toBeNull();
});

it.each([
  ['en-US-u-ca-gregory', 'en-US'],
  ['zh_Hans_CN', 'zh-Hans-CN'],
])('sends the locale %s as the language %s', (locale, expectedLanguage) => {
  expect(buildContextOf({ locale }).language).toBe(expectedLanguage);
});
