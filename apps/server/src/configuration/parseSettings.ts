import type { z } from 'zod';

export type SettingsResult<Settings> = { status: 'valid'; settings: Settings } | { status: 'invalid'; message: string };

/** The message names every missing or invalid setting, and never includes a value. A blank setting counts as missing. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): SettingsResult<Settings> {
  const values = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value = '']) => [name, value.trim()] as const)
      .filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(values);
  if (result.success) return { status: 'valid', settings: result.data };
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `  ${name} is invalid: ${issue.message}` : `  ${name} is missing`;
  });
  return {
    status: 'invalid',
    message: ['The server cannot start. See docs/deployment.md for these settings:', ...lines].join('\n'),
  };
}

/** For entry points: reads the process environment, or prints what is wrong and exits. */
export function readSettingsOrExit<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = parseSettings(schema, process.env);
  if (result.status === 'valid') return result.settings;
  console.error(result.message);
  return process.exit(1);
}
