import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.lorepike.app';
const BRAND_BACKGROUND_COLOR = '#1C1C2E';

const isReleaseBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Release builds of both platforms refuse plain HTTP.
if (isReleaseBuild && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received "${apiUrl}"`);
}

const config: ExpoConfig = {
  name: 'Lorepike',
  slug: 'lorepike',
  scheme: 'lorepike',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    // Expo's template requests it. The storage permissions stay: the camera needs them on Android 9.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-font',
    'expo-image',
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lorepike uses your location to show strange places near you and to check that you are there when you mark one Found.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and App Store Connect rejects the build without this.
        motionUsagePermission: 'Lorepike does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lorepike adds the photos you choose to a case that you submit.',
        cameraPermission: 'Lorepike uses the camera to take photos for a case that you submit.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
