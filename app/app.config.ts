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

function buildNumber() {
  const text = setting('BUILD_NUMBER') ?? '1';
  // Google Play takes nothing higher.
  if (/^[1-9]\d*$/.test(text) && Number(text) <= 2_100_000_000) return text;
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 2100000000.');
}

/** The host whose links open the app. Phones verify it over HTTPS, on the standard port only. */
function linkHostOf(origin: string) {
  const { protocol, port, hostname } = new URL(origin);
  return protocol === 'https:' && port === '' ? hostname : undefined;
}

const serverUrl = serverOrigin();
const linkHost = serverUrl && linkHostOf(serverUrl);
const appleTeamId = setting('APPLE_TEAM_ID');
const appId = setting('APP_ID') ?? 'org.example.releve';
const mapKeys = { ios: setting('GOOGLE_MAPS_IOS_KEY'), android: setting('GOOGLE_MAPS_ANDROID_KEY') };

const VIOLET = '#4A22BF';

// The app never opens the camera, but the image picker's code can, and Apple refuses such code without a reason.
const IOS_REASONS = {
  en: {
    NSPhotoLibraryUsageDescription:
      'Relève uses the picture you choose as your profile photo or as proof of a certification.',
    NSCameraUsageDescription:
      'Relève uses the picture you take as your profile photo or as proof of a certification.',
  },
  fr: {
    NSPhotoLibraryUsageDescription:
      'Relève utilise l’image choisie comme photo de profil ou comme justificatif de certification.',
    NSCameraUsageDescription:
      'Relève utilise la photo prise comme photo de profil ou comme justificatif de certification.',
  },
};

const config: ExpoConfig = {
  name: 'Relève',
  slug: 'releve',
  version,
  scheme: 'releve',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: IOS_REASONS.en }, fr: { ios: IOS_REASONS.fr } },
  ios: {
    bundleIdentifier: appId,
    buildNumber: buildNumber(),
    appleTeamId,
    // Only a paid team can sign an app that claims a domain.
    associatedDomains: linkHost && appleTeamId ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber()),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [
              { scheme: 'https', host: linkHost, path: '/app' },
              { scheme: 'https', host: linkHost, pathPrefix: '/app/' },
            ],
          },
        ]
      : undefined,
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
      'android.permission.CAMERA',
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
    // An app built with the iOS 27 SDK does not start without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: VIOLET }],
    ['expo-localization', { supportedLocales: Object.keys(IOS_REASONS) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: IOS_REASONS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: IOS_REASONS.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: VIOLET }],
    ['react-native-maps', { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android }],
  ],
  extra: {
    serverUrl,
    platformsWithMap: (['ios', 'android'] as const).filter((platform) => mapKeys[platform]),
  },
};

// Banners are local. expo-notifications would still claim Apple's push service, which needs a paid account.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
