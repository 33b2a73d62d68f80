import * as Sentry from '@sentry/react-native';
import { z } from 'zod';
import { createErrorReporter } from './createErrorReporter.ts';

const SECRET = 'Dana315';
const mockEnvelopes = [];

// The real SDK builds the events. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => {
      mockEnvelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  return { ...sentry, init: (options) => sentry.init({ ...options, enableNative: false, transport }) };
});

let errorReporter;

beforeAll(() => {
  // In a development build, the SDK asks the bundler to symbolicate each stack trace.
  globalThis.__DEV__ = false;
  errorReporter = createErrorReporter('https://key@sentry.test/1');
});

afterAll(() => Sentry.close());

async function reportError(error) {
  errorReporter.reportError(error);
  await Sentry.flush();
  const [[, [[, event]]]] = mockEnvelopes.splice(0);
  return event;
}

function catchError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

it.each([
  ['a JSON syntax error', catchError(() => JSON.parse(SECRET))],
  ['a zod error', catchError(() => z.strictObject({}).parse({ [SECRET]: true }))],
  ['a signed URL in a native error', new Error(`Upload failed: https://api.test/uploads?signature=${SECRET}`)],
  ['a cause', new Error('Sending failed', { cause: new Error(`Bearer ${SECRET}`) })],
  [
    'a message whose lines resemble stack frames',
    new Error(`Bad script:\n  at the gym with ${SECRET}\nmaya@example.com/${SECRET}`),
  ],
  ['a thrown string', SECRET],
  ['a thrown object', { transcript: SECRET }],
])('sends no user data for %s', async (_description, error) => {
  expect(JSON.stringify(await reportError(error))).not.toContain(SECRET);
});

it('sends no breadcrumbs', async () => {
  Sentry.addBreadcrumb({ message: SECRET });
  expect(JSON.stringify(await reportError(new Error('Saving failed')))).not.toContain(SECRET);
});

it('sends the type and stack trace', async () => {
  const { exception } = await reportError(new RangeError(SECRET));
  expect(exception.values).toMatchObject([
    {
      type: 'RangeError',
      stacktrace: { frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]) },
    },
  ]);
});

it('sends the error code of a native module instead of its message', async () => {
  const { exception } = await reportError(Object.assign(new Error(SECRET), { code: 'ERR_FILE_NOT_FOUND' }));
  expect(exception.values[0].value).toBe('ERR_FILE_NOT_FOUND');
});
