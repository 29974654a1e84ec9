import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

/** A setting from the environment; a blank one counts as missing. */
function setting(name: string): string | undefined {
  const value = process.env[name]?.trim();
  return value === '' ? undefined : value;
}

function serverOrigin() {
  const address = setting('SERVER_URL')?.replace(/\/+$/, '');
  if (address === undefined || /^https?:\/\/[^\s/?#@]+$/i.test(address)) return address;
  throw new Error('SERVER_URL must be an address with no path, such as https://releve.example.org.');
}

const appId = setting('APP_ID') ?? 'org.example.releve';
const mapKeys = { ios: setting('GOOGLE_MAPS_IOS_KEY'), android: setting('GOOGLE_MAPS_ANDROID_KEY') };

const VIOLET = '#4A22BF';

const PHOTOS_REASON = {
  en: 'Relève uses the picture you choose as your profile photo or as proof of a certification.',
  fr: 'Relève utilise l’image choisie comme photo de profil ou comme justificatif de certification.',
};

const config: ExpoConfig = {
  name: 'Relève',
  slug: 'releve',
  version,
  scheme: 'releve',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_REASON.en } },
    fr: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_REASON.fr } },
  },
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    // A backup would carry one account's cached classes to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: VIOLET,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // Asked for by Expo's template or a library, for things that the app does not do.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: VIOLET },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: VIOLET }],
    ['expo-localization', { supportedLocales: Object.keys(PHOTOS_REASON) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_REASON.en, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: VIOLET }],
    ['react-native-maps', { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android }],
  ],
  extra: {
    serverUrl: serverOrigin(),
    platformsWithMap: (['ios', 'android'] as const).filter((platform) => mapKeys[platform]),
  },
};

// Banners are local. expo-notifications would still claim Apple's push service, which needs a paid account.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
