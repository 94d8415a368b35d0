import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** Equals `colors.background`. Expo evaluates this file without a resolver for other TypeScript modules. */
const BACKGROUND_COLOR = '#07080b';
const APPLICATION_ID = 'app.polarglow.mobile';

const MICROPHONE_TEXT = 'Polarglow listens to how loud the room is, so the aurora can move with it. No sound is kept.';
const PICK_PHOTO_TEXT = 'Polarglow takes five colours from the photo you choose. The photo is not kept.';
const SAVE_PHOTO_TEXT = 'Polarglow adds the wallpapers and captures you choose to your photos.';

const config: ExpoConfig = {
  name: 'Polarglow',
  slug: 'polarglow',
  version,
  // `web` exists for the browser preview in dev/.
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_TEXT, enableBackgroundPlayback: false }],
    // `microphonePermission: false` here would block the microphone for the whole app.
    [
      'expo-image-picker',
      { photosPermission: PICK_PHOTO_TEXT, cameraPermission: false, microphonePermission: MICROPHONE_TEXT },
    ],
    [
      'expo-media-library',
      { photosPermission: PICK_PHOTO_TEXT, savePhotosPermission: SAVE_PHOTO_TEXT, granularPermissions: [] },
    ],
    ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 288, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-offline-release',
  ],
};

export default config;
