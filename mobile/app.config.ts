import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Storm Alert',
  slug: 'storm-alert',
  scheme: 'stormalert',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router', '@rnmapbox/maps'],
};

export default config;
