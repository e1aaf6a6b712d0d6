import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// Prebuild writes the native projects from templates, with no SDK. It runs on a copy, as it edits package.json.
const project = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const permissions = (variant) =>
  read(`android/app/src/${variant}/AndroidManifest.xml`).match(/<uses-permission[^>]*>/g);

beforeAll(() => {
  for (const entry of ['app.json', 'app.config.js', 'package.json', 'assets', 'scripts'])
    fs.cpSync(entry, path.join(project, entry), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env,
  });
});
afterAll(() => fs.rmSync(project, { recursive: true }));

test('Android asks for no permission, and removes those that libraries add', () => {
  expect(permissions('main').filter((line) => !line.includes('tools:node="remove"'))).toEqual([]);
  const fromLibraries = fs
    .globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
    .flatMap((file) =>
      [...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)].map(
        ([, name]) => name,
      ),
    );
  expect(fromLibraries).toContain('android.permission.INTERNET');
  expect(fromLibraries.filter((name) => !permissions('main').join().includes(`"${name}"`))).toEqual([]);
});

test('Android has no backup and no updates, and only debug builds reach the network', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('expo.modules.updates.ENABLED" android:value="false"');
  expect(manifest).toContain('android:scheme="pipefitref"');
  for (const variant of ['debug', 'debugOptimized'])
    expect(permissions(variant).join()).toMatch(/INTERNET" tools:node="replace"/);
});

test('iOS has no usage description and no arbitrary loads', () => {
  const plist = read('ios/PipeFittingReference/Info.plist');
  expect(plist).not.toContain('UsageDescription');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(plist).toContain('<string>pipefitref</string>');
});

test('iOS lets each screen set the status bar, as the root asks', () =>
  expect(read('ios/PipeFittingReference/Info.plist')).toMatch(
    /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
  ));

test("the router's drawer brings no animation library, which Skia would load and a build would link", () =>
  expect(fs.globSync('node_modules/react-native-{reanimated,worklets,gesture-handler}')).toEqual([]));

test('the lock file names no registry', () =>
  expect(fs.readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved"'));
