import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { dependencies, version } from './package.json';

const BACKGROUND_COLOR = '#07090F';
const APPLICATION_ID = 'app.poshdeck';

// Expo's global declarations type each variable as `any`.
const environment: Record<string, string | undefined> = process.env;

/** Lists the shipped libraries for the About screen. */
function listLibraries(): { name: string; license: string }[] {
  return Object.keys(dependencies).map((name) => {
    const manifestText = readFileSync(path.join(__dirname, 'node_modules', name, 'package.json'), 'utf8');
    return { name, license: (JSON.parse(manifestText) as { license: string }).license };
  });
}

const config: ExpoConfig = {
  name: 'Poshdeck',
  slug: 'poshdeck',
  scheme: 'poshdeck',
  version,
  icon: './assets/icon.png',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Poshdeck connects to your servers on the local network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // History and scripts describe production systems, so they stay out of Google's backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BACKGROUND_COLOR }],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-local-authentication', { faceIDPermission: 'Poshdeck uses Face ID to unlock the app.' }],
    ['expo-secure-store', { faceIDPermission: 'Poshdeck uses Face ID to unlock the app.' }],
    './plugins/withAsyncStorageSize',
    './plugins/withHiddenRecentsPreview',
    './plugins/withUserCertificateAuthorities',
  ],
  extra: {
    appVersion: version,
    libraries: listLibraries(),
    referenceBundleUrl: environment.POSHDECK_REFERENCE_BUNDLE_URL,
    blogFeedUrl: 'https://devblogs.microsoft.com/powershell/feed/',
    socialFeedUrl: 'https://bsky.app/profile/powershell.org/rss',
    oneDriveClientId: environment.POSHDECK_ONEDRIVE_CLIENT_ID,
    dropboxClientId: environment.POSHDECK_DROPBOX_CLIENT_ID,
  },
};

export default config;
