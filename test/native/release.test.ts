/** What can be checked of the iOS and Android builds without their SDKs. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../../desktop/build/paths';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/launcher/expo-command';

function runExpo(cwd: string, ...expoArguments: string[]) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], { cwd, env: EXPO_ENVIRONMENT });
}

function listBundledSources(platform: string): string[] {
  const output = join(CACHE_DIRECTORY, `export-${platform}`);
  runExpo(
    PROJECT_DIRECTORY,
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    output,
  );
  const [mapPath] = readdirSync(output, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('.map'),
  );
  return JSON.parse(readFileSync(join(output, mapPath!), 'utf8')).sources;
}

function resolveNativeModules(platform: string) {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' })).modules;
}

function listPermissions(manifestPath: string, pattern: RegExp) {
  const tags = readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.filter((tag) => pattern.test(tag)).map((tag) => /permission\.(\w+)/.exec(tag)![1]);
}

for (const [platform, linkedPlatform] of [
  ['ios', 'apple'],
  ['android', 'android'],
] as const) {
  describe(platform, () => {
    test('the release bundle has the phone services, and nothing from dev or test', () => {
      const sources = listBundledSources(platform).filter((path) => !path.includes('node_modules'));

      assert.ok(sources.some((path) => path.endsWith('src/device/phone-tracker.ts')));
      assert.deepEqual(
        sources.filter((path) => /^\/?(dev|test)\//.test(path.replace(PROJECT_DIRECTORY, ''))),
        [],
      );
    });

    test('the standalone bundle of the dev entry has the phone services and local access', () => {
      const output = join(CACHE_DIRECTORY, `standalone-${platform}.js`);
      const entry = ['--entry-file', 'dev/index.ts', '--dev', 'false'];
      runExpo(PROJECT_DIRECTORY, 'export:embed', '--platform', platform, ...entry, '--bundle-output', output);

      assert.match(readFileSync(output, 'utf8'), /DollyTracker/);
      assert.match(readFileSync(output, 'utf8'), /The free trial has already been used/);
    });

    test('both local modules are linked', () => {
      const linked = JSON.stringify(resolveNativeModules(linkedPlatform));

      assert.match(linked, /DollyTrackerModule/);
      assert.match(linked, /DollyMonitorModule/);
    });
  });
}

describe('prebuild', () => {
  const directory = mkdtempSync(join(tmpdir(), 'prebuild-'));
  const manifestPath = join(directory, 'android/app/src/main/AndroidManifest.xml');
  const readPlist = () =>
    readFileSync(join(directory, 'ios/Dollyhand/Info.plist'), 'utf8').replace(/>\s+</g, '><');

  before(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'modules']) {
      cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
    }
    symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
    runExpo(directory, 'prebuild', '--no-install');
  });
  after(() => rmSync(directory, { recursive: true }));

  test('iOS asks for the camera, the local network and motion, and nothing else', () => {
    assert.deepEqual(
      readPlist()
        .match(/NS\w+(?=UsageDescription)/g)
        ?.sort(),
      ['NSCamera', 'NSLocalNetwork', 'NSMotion'],
    );
  });

  test('iOS allows local cleartext and opens pairing links', () => {
    assert.match(readPlist(), /<key>NSAllowsLocalNetworking<\/key><true\/>/);
    assert.match(readPlist(), /<key>CFBundleURLSchemes<\/key><array><string>dollyhand</);
  });

  test('Android has no permission beyond the camera, motion, the network and haptics', () => {
    const libraryManifests = resolveNativeModules('android')
      .flatMap((module) => module.projects ?? [])
      .map((project) => join(project.sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const removed = listPermissions(manifestPath, /tools:node="remove"/);

    const declared = new Set(
      [manifestPath, ...libraryManifests].flatMap((path) => listPermissions(path, /./)),
    );

    const expected = ['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS', 'INTERNET', 'VIBRATE'];
    assert.deepEqual([...declared].filter((name) => !removed.includes(name)).sort(), expected);
  });

  test('Android allows cleartext and opens pairing links', () => {
    assert.match(readFileSync(manifestPath, 'utf8'), /android:usesCleartextTraffic="true"/);
    assert.match(readFileSync(manifestPath, 'utf8'), /android:scheme="dollyhand"/);
  });
});
