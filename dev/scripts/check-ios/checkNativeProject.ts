import assert from 'node:assert/strict';
import { cpSync, globSync, mkdirSync, mkdtempDisposableSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OAUTH_APP_REDIRECT_URL } from '@creator/contracts/linkedAccountsApi';
import { APP_DIRECTORY, runAppCommand } from './runAppCommand.ts';

const PURPOSE_KEYS = ['Camera', 'Microphone', 'SpeechRecognition', 'PhotoLibrary', 'PhotoLibraryAdd'].map(
  (name) => `NS${name}UsageDescription`,
);

function readGeneratedFile(directory: string, fileName: string): string {
  const [filePath] = globSync(path.join(directory, 'ios/*', fileName));
  assert.ok(filePath, `Prebuild generated no ${fileName}`);
  return readFileSync(filePath, 'utf8');
}

export async function checkNativeProject(): Promise<string> {
  // Prebuild replaces `ios/`, so it runs on a copy. The copy is inside the app, where its packages resolve.
  const parentDirectory = path.join(APP_DIRECTORY, '.expo');
  mkdirSync(parentDirectory, { recursive: true });
  using directory = mkdtempDisposableSync(path.join(parentDirectory, 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(directory.path, name), { recursive: true });
  }
  await runAppCommand('expo', ['prebuild', '--no-install', '--platform', 'ios'], directory.path);

  const infoPlist = readGeneratedFile(directory.path, 'Info.plist');
  for (const key of PURPOSE_KEYS) {
    assert.match(
      infoPlist,
      new RegExp(`<key>${key}</key>\\s*<string>(?!Allow )`),
      `${key} is missing or has a plugin's default text`,
    );
  }
  assert.doesNotMatch(
    infoPlist,
    /NSFaceIDUsageDescription|<string>audio<\/string>/,
    'Info.plist asks for Face ID or background audio',
  );
  const urlScheme = new URL(OAUTH_APP_REDIRECT_URL).protocol.slice(0, -1);
  assert.ok(infoPlist.includes(`<string>${urlScheme}</string>`), `Info.plist lacks the URL scheme "${urlScheme}"`);
  // The navigator's `statusBarStyle` option requires it.
  assert.match(infoPlist, /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
  // `npm run dev:phone` serves plain HTTP on the local network.
  assert.match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.match(infoPlist, /NSLocalNetworkUsageDescription/);
  const entitlements = readGeneratedFile(directory.path, '*.entitlements');
  assert.match(entitlements, /com\.apple\.developer\.applesignin/);
  assert.match(entitlements, /aps-environment/);
  assert.match(readGeneratedFile(directory.path, 'project.pbxproj'), /sentry-xcode\.sh/);
  assert.match(readGeneratedFile(directory.path, 'PrivacyInfo.xcprivacy'), /NSPrivacyCollectedDataTypeUserID/);
  return 'The generated Xcode project has its purpose strings, URL scheme, entitlements, privacy manifest and Sentry upload';
}
