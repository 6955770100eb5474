import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Clearmere',
  slug: 'clearmere',
  scheme: 'clearmere',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  plugins: [
    'expo-router',
    './plugins/withStorageSize',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#F6F5F1',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#12152A' },
      },
    ],
  ],
};

export default config;
