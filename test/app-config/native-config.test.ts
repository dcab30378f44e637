import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { PALETTES } from '@/theme/tokens';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface NativeConfig {
  expoConfig: ExpoConfig;
  manifest: AndroidManifest['manifest'];
  infoPlist: InfoPlist;
}

/** Runs every config plugin as prebuild does, without writing a native project. */
function introspectConfig(appVariant: 'development' | undefined): NativeConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        APP_VARIANT: appVariant,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const expoConfig: ExpoConfig = JSON.parse(output);
  const modResults = expoConfig._internal?.modResults;
  return {
    expoConfig,
    manifest: modResults.android.manifest.manifest,
    infoPlist: modResults.ios.infoPlist,
  };
}

/** Gradle's manifest merger also drops a removed permission from every library's manifest. */
function groupPermissions({ manifest }: NativeConfig): { requested: string[]; removed: string[] } {
  const requested: string[] = [];
  const removed: string[] = [];
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    const group = attributes['tools:node'] === 'remove' ? removed : requested;
    group.push(attributes['android:name'].replace('android.permission.', ''));
  }
  return { requested: requested.sort(), removed: removed.sort() };
}

describe('release variant', () => {
  let release: NativeConfig;

  beforeAll(() => {
    release = introspectConfig(undefined);
  });

  it('acceptance check 12 (offline): the Android manifest has no INTERNET permission', () => {
    const { requested, removed } = groupPermissions(release);

    expect(requested).not.toContain('INTERNET');
    expect(removed).toContain('INTERNET');
  });

  it('requests only the Android permissions in use', () => {
    expect(groupPermissions(release).requested).toEqual([
      'CAMERA',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ])('removes %s from the merged Android manifest', (permission) => {
    expect(groupPermissions(release).removed).toContain(permission);
  });

  it('disables Android Auto Backup', () => {
    expect(release.manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('has its own iOS usage description for each permission in use', () => {
    const usageDescriptions = Object.fromEntries(
      Object.entries(release.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    );

    expect(usageDescriptions).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Footing /),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Footing /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Footing /),
      // expo-dev-client's build phase strips this key from a Release build only if it has this text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('registers no development URL scheme', () => {
    const schemes = release.infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(['footing', 'uk.footing.app']);
  });

  it('follows the system appearance on iOS', () => {
    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('uses the dark page token as the adaptive icon background', () => {
    expect(release.expoConfig.android?.adaptiveIcon?.backgroundColor).toBe(PALETTES.dark.page);
  });

  it('references only images that exist', () => {
    const imagePaths = JSON.stringify(release.expoConfig).match(/\.\/assets\/[\w-]+\.png/g);

    expect(
      imagePaths?.filter((imagePath) => !existsSync(path.join(PROJECT_ROOT, imagePath))),
    ).toEqual([]);
  });
});

describe('development variant', () => {
  let development: NativeConfig;

  beforeAll(() => {
    development = introspectConfig('development');
  });

  it('requests INTERNET, which Metro needs', () => {
    expect(groupPermissions(development).requested).toContain('INTERNET');
  });

  it('has its own application id on both platforms', () => {
    expect(development.expoConfig).toMatchObject({
      android: { package: 'uk.footing.app.dev' },
      ios: { bundleIdentifier: 'uk.footing.app.dev' },
    });
  });
});
