import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** Increment for every upload to either store. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#09090b';

const CAMERA_PERMISSION_TEXT =
  'Footing uses the camera to photograph the workface, so you can check that the equipment fits.';
const PICK_PHOTO_PERMISSION_TEXT =
  'Footing uses the workface photo you choose, so you can check that the equipment fits.';
const SAVE_PHOTO_PERMISSION_TEXT = 'Footing saves the access tags you export to your photos.';

/** Declared by the native template or by a library, and unused in every variant. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
];
/** Needed only to reach Metro and to draw React Native's debug overlays. */
const DEVELOPMENT_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const isDevelopment = process.env.APP_VARIANT === 'development';
// A separate id lets a development build be installed without replacing the store app's records.
const applicationId = isDevelopment ? 'uk.footing.app.dev' : 'uk.footing.app';

const config: ExpoConfig = {
  name: isDevelopment ? 'Footing Dev' : 'Footing',
  slug: 'footing',
  scheme: isDevelopment ? 'footing-dev' : 'footing',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  // Prebuild warns that Android needs expo-system-ui for this, but its default theme is automatic.
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'en-GB' },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    // Auto Backup would upload client records, stop at 25 MB of photos and restore stale data.
    allowBackup: false,
    blockedPermissions: isDevelopment
      ? UNUSED_ANDROID_PERMISSIONS
      : [...UNUSED_ANDROID_PERMISSIONS, ...DEVELOPMENT_ANDROID_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        // `false` would remove the camera permission from the whole app.
        cameraPermission: CAMERA_PERMISSION_TEXT,
        // Never prompted for, but the App Store requires the text of a binary that links PhotoKit.
        photosPermission: PICK_PHOTO_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PICK_PHOTO_PERMISSION_TEXT,
        savePhotosPermission: SAVE_PHOTO_PERMISSION_TEXT,
        granularPermissions: [],
      },
    ],
  ],
};

export default config;
