import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

function runCommand(directory: string, command: string, args: string[]): string {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.cuebird.example' };
  return execFileSync(command, args, {
    cwd: directory,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundles(): void {
  runCommand(APP_DIRECTORY, 'npx', [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
  ]);
  for (const platform of ['ios', 'android']) {
    const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
    const sourceMapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
    assert(sourceMapName, `The ${platform} export has no source map`);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(path.join(directory, sourceMapName), 'utf8'),
    );
    assert(
      sources.includes('/app/index.ts'),
      `The ${platform} bundle does not start at app/index.ts`,
    );
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
      `The ${platform} bundle holds files of dev/`,
    );
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
  }
}

function checkNativeConfiguration(): void {
  const config = JSON.parse(
    runCommand(APP_DIRECTORY, 'npx', ['expo', 'config', '--type', 'introspect', '--json']),
  );
  const { ios, android } = config._internal.modResults;
  const permissionElements: { $: Record<string, string> }[] =
    android.manifest.manifest['uses-permission'];
  const permissions = permissionElements
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
  assert.equal(ios.entitlements['aps-environment'], undefined);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.deepEqual(permissions.sort(), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  console.log(
    'The native configuration keeps the microphone and background audio, and adds no other permission.',
  );
}

function checkMigrations(): void {
  const output = runCommand(ROOT_DIRECTORY, 'npm', ['run', 'migration:generate']);
  assert.match(
    output,
    /No schema changes/,
    'A table changed without a migration; commit the one that was just generated',
  );
  console.log('The migrations match the tables.');
}

checkMigrations();
checkNativeConfiguration();
checkBundles();
