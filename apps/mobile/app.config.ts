import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rotorbook',
  slug: 'rotorbook',
  scheme: 'rotorbook',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
};

export default config;
