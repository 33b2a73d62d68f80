import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { APP_DIRECTORY, runAppCommand } from './runAppCommand.ts';

const resolutionSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const verificationSchema = z.object({ duplicates: z.array(z.unknown()) });

async function runAutolinking(subcommand: string): Promise<unknown> {
  return JSON.parse(await runAppCommand('expo-modules-autolinking', [subcommand, '--platform', 'apple', '--json']));
}

export async function checkAutolinking(): Promise<string> {
  const localModuleNames = readdirSync(path.join(APP_DIRECTORY, 'modules'));
  const linkedNames = resolutionSchema
    .parse(await runAutolinking('resolve'))
    .modules.map(({ packageName }) => packageName);
  for (const name of localModuleNames)
    assert.ok(linkedNames.includes(name), `The local module "${name}" is not linked`);
  // `verify` exits with status 0 even when it finds duplicates.
  assert.deepEqual(verificationSchema.parse(await runAutolinking('verify')).duplicates, []);
  return `${linkedNames.length} native modules are linked once each, including ${localModuleNames.join(' and ')}`;
}
