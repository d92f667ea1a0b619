import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Meguri',
  slug: 'meguri',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
};

export default config;
