import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.paylater.debttracker';

const config: ExpoConfig = {
  name: 'Pay Later Debt Tracker',
  slug: 'pay-later-debt-tracker',
  version: '1.0.0',
  scheme: 'paylaterdebttracker',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#C2E7FF' },
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#E8F9FF',
        dark: { backgroundColor: '#070F2B' },
      },
    ],
  ],
};

export default config;
