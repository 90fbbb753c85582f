// Reads the files that `expo prebuild` generates. It runs on a copy, so a developer's own native projects stay as they are.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PROJECT_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/icons'];

const projectDirectory = mkdtempSync(join(tmpdir(), 'fretwren-prebuild-'));
const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readManifest = (sourceSet) => readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

function listPermissions(sourceSet, { isRemoved }) {
  return [...readManifest(sourceSet).matchAll(/<uses-permission [^>]*android\.permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();
}

beforeAll(() => {
  for (const path of PROJECT_INPUTS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: 'true', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('requests only microphone, audio and vibration permissions in a release', () => {
    expect(listPermissions('main', { isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('removes the network, storage and overlay permissions that libraries declare', () => {
    expect(listPermissions('main', { isRemoved: true })).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps INTERNET in a debug build', () => {
    expect(listPermissions('debug', { isRemoved: false })).toContain('INTERNET');
  });

  test('disables cloud backup', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test('declares the background playback service', () => {
    expect(readManifest('main')).toMatch(/AudioControlsService[^>]*foregroundServiceType="mediaPlayback"/);
  });

  test('raises the size limit of the AsyncStorage database', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });
});

describe('iOS', () => {
  test('states the purpose of the microphone', () => {
    expect(readProjectFile('ios/Fretwren/Info.plist')).toMatch(
      /NSMicrophoneUsageDescription<\/key>\s*<string>Fretwren listens/,
    );
  });

  test('declares background audio', () => {
    expect(readProjectFile('ios/Fretwren/Info.plist')).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
    );
  });

  test('has the splash image', () => {
    expect(existsSync(join(projectDirectory, 'ios/Fretwren/Images.xcassets/SplashScreenLogo.imageset'))).toBe(
      true,
    );
  });
});
