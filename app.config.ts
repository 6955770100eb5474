import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.clearmere';

// Only a debug build, which loads its bundle from Metro, keeps the INTERNET permission.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Clearmere',
  slug: 'clearmere',
  scheme: 'clearmere',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Clearmere' }, android: { app_name: 'Clearmere' } },
    'zh-Hans': { ios: { CFBundleDisplayName: '澄心' }, android: { app_name: '澄心' } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
    ],
  },
  plugins: [
    // Entitlement mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withStorageSize',
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#4F5BB8' }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 240,
        backgroundColor: '#F6F5F1',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#12152A' },
      },
    ],
  ],
};

export default config;
