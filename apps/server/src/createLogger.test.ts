import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from '@jest/globals';

/** More than a pipe holds. */
const LINE_COUNT = 2000;
const LOGGING_SCRIPT = `
  import { createLogger } from '${new URL('createLogger.ts', import.meta.url).href}';
  const logger = createLogger('info');
  for (let index = 0; index < ${LINE_COUNT}; index++) logger.info({ index });
  setTimeout(() => process.exit(), 100);
`;

it('writes every line in order before the process exits, when the reader is slow', async () => {
  const command = '"$0" --input-type=module --eval "$1" | (sleep 2; cat)';
  const { stdout } = await promisify(execFile)('sh', ['-c', command, process.execPath, LOGGING_SCRIPT]);
  const indexes = stdout.match(/(?<="index":)\d+/g)?.map(Number);
  expect(indexes).toEqual(Array.from({ length: LINE_COUNT }, (_, index) => index));
});
