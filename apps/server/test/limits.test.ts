// The limits that no feature's tests cover at their boundary. The numbers are written again, so that a wrong constant fails.
import { generateScriptRoute } from '@creator/contracts/generationApi';
import { prepareUploadRoute } from '@creator/contracts/mediaApi';
import { expect, it } from '@jest/globals';
import { buildBeat, buildScriptRequest } from './generationRequests.ts';
import { DAY_MS, setUpPublishingServer } from './setUpPublishingServer.ts';

const generationProvider = {
  generateScript: async () => ({ status: 'succeeded', reply: { beats: [buildBeat('word '.repeat(75))] } }),
};
const { callRoute, createCreator, sendConfirmation, clock } = await setUpPublishingServer({
  overrides: { generationProvider },
});
const user = await createCreator();

function prepareUpload(byteCount) {
  return callRoute(prepareUploadRoute, { user, body: { byteCount, sha256: '0'.repeat(64) } });
}

function reshapeScript(beats) {
  return callRoute(generateScriptRoute, { user, body: buildScriptRequest({ rewrite: { kind: 'reshape', beats } }) });
}

/** The app offers every time of the last day. */
function scheduleLateInDay(dayCount) {
  const scheduledAt = new Date(clock.getCurrentTime().getTime() + (dayCount + 0.9) * DAY_MS).toISOString();
  return sendConfirmation(user, { scheduledAt });
}

it.each([
  [500_000_000, 'bytes in an upload', prepareUpload],
  [30, 'beats in a script', (beatCount) => reshapeScript(Array(beatCount).fill(buildBeat('word')))],
  [1000, 'words in a script', (wordCount) => reshapeScript([buildBeat('word '.repeat(wordCount))])],
  [90, 'days until a post', scheduleLateInDay],
])('accepts %i %s, and refuses one more', async (limit, _description, sendRequest) => {
  const responses = [await sendRequest(limit), await sendRequest(limit + 1)];
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 400]);
});
