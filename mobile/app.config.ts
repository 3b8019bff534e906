import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const APP_ID = process.env.APP_ID ?? 'au.fieldnotices.app';

const api = new URL(process.env.API_URL ?? 'http://localhost:8080');
const isLocalDemo = api.protocol === 'http:' && LOOPBACK_HOSTS.includes(api.hostname);
if (api.protocol !== 'https:' && !isLocalDemo) {
  throw new Error(`API_URL must start with https:// unless it is loopback, but is ${api.href}`);
}

const MICROPHONE = 'Field Notices records audio as evidence for a notice.';

const config: ExpoConfig = {
  name: 'Field Notices',
  slug: 'field-notices',
  scheme: 'fieldnotices',
  version,
  userInterfaceStyle: 'light',
  backgroundColor: '#FFFFFF',
  extra: { apiAddress: api.href.replace(/\/$/, '') },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isLocalDemo,
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', lang: 'en-AU' },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: isLocalDemo } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Field Notices takes photos as evidence for a notice.',
        microphonePermission: MICROPHONE,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Field Notices records where an offence took place.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-sqlite',
    'expo-web-browser',
  ],
};

export default config;
