import type { ExpoConfig } from 'expo/config';
import palette from './component/common/palette.json';
import { version } from './package.json';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const APP_ID = process.env.APP_ID ?? 'au.fieldnotices.app';

function checkedApiAddress(address: string): string {
  const url = URL.canParse(address) ? new URL(address) : null;
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopback) {
    throw new Error(`API_URL must start with https:// unless it is loopback, but is ${address}`);
  }
  return address.replace(/\/+$/, '');
}

const MICROPHONE = 'Field Notices records audio as evidence for a notice.';

const config: ExpoConfig = {
  name: 'Field Notices',
  slug: 'field-notices',
  scheme: 'fieldnotices',
  version,
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  backgroundColor: palette.page,
  extra: { apiAddress: checkedApiAddress(process.env.API_URL ?? 'http://localhost:8080') },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // Local networking lets a development build reach Metro and the demo.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: palette.plum,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', lang: 'en-AU', favicon: './assets/badge.png' },
  plugins: [
    // Android's debug manifest overrides this, for the same reason.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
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
    [
      'expo-splash-screen',
      { image: './assets/badge.png', imageWidth: 128, backgroundColor: palette.page },
    ],
    'expo-background-task',
    'expo-sqlite',
    'expo-web-browser',
  ],
};

export default config;
