import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.awning.app';
const ICON_BACKGROUND = '#FFF5E1';

const config: ExpoConfig = {
  name: 'Awning',
  slug: 'awning',
  scheme: 'awning',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'Awning uses the camera only to read clock-in codes and barcodes.',
    },
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Awning usa la cámara solo para leer códigos QR y códigos de barras.',
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 120,
        backgroundColor: ICON_BACKGROUND,
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-localization', { supportedLocales: { ios: ['en', 'es'] } }],
    './plugins/withoutMlKitTelemetry.js',
  ],
};

export default config;
