import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { UNUSED_ANDROID_PERMISSIONS } from './plugins/unusedAndroidPermissions';
import { withAccentColor } from './plugins/withAccentColor';
import { withLargerStorage } from './plugins/withLargerStorage';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { version } from './package.json';
import { PALETTES } from './src/shared/theme/tokens';

// Expo runs this file as CommonJS; the app itself has no Node types.
declare const __dirname: string;

const APP_ID = 'app.dayfarer';
const { light, dark } = PALETTES;

// Absolute, because the development app shares this file from another folder.
const asset = (name: string): string => `${__dirname}/assets/${name}`;

const config: ExpoConfig = {
  name: 'Dayfarer',
  slug: 'dayfarer',
  description: 'Your days and your trips, in one plan.',
  version,
  scheme: 'dayfarer',
  platforms: ['ios', 'android', 'web'],
  // In landscape, a phone's keyboard leaves no room for a sheet's fields. iPads still rotate.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: light.brand,
  icon: asset('icon.png'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: light.brand,
    },
    // Reminders ring on the minute only with these: the first on Android 12, the second from 13.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: asset('favicon.png') },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: asset('notification-icon.png'), color: light.brand }],
    [
      'expo-splash-screen',
      {
        image: asset('splash.png'),
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dayfarer uses the camera to add a photo to a day of your trip.',
        photosPermission: 'Dayfarer adds the photos that you pick to a day of your trip.',
        microphonePermission: false,
      },
    ],
  ],
};

export default withoutPushEntitlement(withAccentColor(withLargerStorage(config)));
