import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

/**
 * Calls an exported function with JSON arguments in a Node process whose time zone is `timeZone`, and
 * returns its result through JSON. A Jest test cannot change the time zone of its own process.
 */
export function callInTimeZone(timeZone, modulePath, functionName, ...args) {
  const script = `
    import { ${functionName} } from ${JSON.stringify(pathToFileURL(modulePath).href)};
    console.log(JSON.stringify(${functionName}(...${JSON.stringify(args)})));`;
  const output = execFileSync(process.execPath, ['--no-warnings', '--input-type=module', '--eval', script], {
    env: { TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
