import assert from 'node:assert/strict';
import { globSync, mkdtempDisposableSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { runAppCommand } from './runAppCommand.ts';

const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|test)\/|\.test\./;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export async function checkBundle(): Promise<string> {
  using outputDirectory = mkdtempDisposableSync(path.join(tmpdir(), 'ios-bundle-'));
  await runAppCommand('expo', ['export', '--platform', 'ios', '--source-maps', '--output-dir', outputDirectory.path]);
  const [bundlePath] = globSync(path.join(outputDirectory.path, '**/*.hbc'));
  assert.ok(bundlePath, 'The export contains no Hermes bundle');

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  assert.ok(
    ownSources.some((source) => source.endsWith('/createDeviceServices.ts')),
    'The bundle lacks the production adapters',
  );
  assert.deepEqual(
    ownSources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
    [],
  );
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  return `The Hermes bundle (${megabytes} MB) has ${ownSources.length} of our modules, and none from dev/ or test/`;
}
