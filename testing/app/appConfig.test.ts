import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const mobile = fileURLToPath(new URL('../../mobile/', import.meta.url));
const expo = createRequire(mobile).resolve('expo/bin/cli');

async function configFor(apiUrl, type = 'public') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [expo, 'config', '--type', type, '--json'],
    {
      cwd: mobile,
      env: { ...process.env, API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(stdout);
}

describe('the native projects that the app config generates', () => {
  let config, plist, manifest;
  beforeAll(async () => {
    config = await configFor('https://notices.example.org/', 'introspect');
    plist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('iOS asks only for the camera, microphone and location in use, and says why', () => {
    // Expo strips its development launcher's local network text from release builds.
    const { NSLocalNetworkUsageDescription, ...release } = plist;
    const reasons = Object.entries(release).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: 'Field Notices takes photos as evidence for a notice.',
      NSMicrophoneUsageDescription: 'Field Notices records audio as evidence for a notice.',
      NSLocationWhenInUseUsageDescription: 'Field Notices records where an offence took place.',
    });
    expect(plist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  test('Android gets no storage, overlay or background location permission', () => {
    const granted = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(granted.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('both platforms open the sign-in redirect', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('fieldnotices');
    expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('fieldnotices');
  });

  test('Android backup and cleartext traffic are off', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
    expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('the API address reaches the app without a trailing slash', () => {
    expect(config.extra.apiAddress).toBe('https://notices.example.org');
  });
});

test.each(['http://notices.example.org', 'http://localhost.example.org', 'notices.example.org'])(
  'a build for %s is refused',
  async (address) => {
    await expect(configFor(address)).rejects.toThrow('API_URL must start with https://');
  },
);

test('a build may use plain HTTP on loopback', async () => {
  const config = await configFor('http://127.0.0.1:8080');
  expect(config.extra.apiAddress).toBe('http://127.0.0.1:8080');
});
