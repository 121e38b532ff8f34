const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');
const path = require('node:path');
const locales = require('./locales/permissions.json');
const { version } = require('./package.json');

const ID = process.env.APP_ID || 'app.mynah';
const BUILD = process.env.BUILD_NUMBER || '1';
const SERVER = process.env.EXPO_PUBLIC_API_URL;
const PAGE = { light: '#ffffff', dark: '#081014' };
const MICROPHONE = 'Mynah uses the microphone to record your episodes.';

/** The screens whose links open in the Android app. iOS takes its list from backend/src/routes/app-links.ts. */
const LINKED_PATHS = ['/show/', '/episode/'];

/** Phones hand a server's links to an app only over https. */
const LINKED_HOSTS = SERVER?.startsWith('https://') ? [new URL(SERVER).hostname] : [];

const linksOf = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
});

/** Drafts live in AsyncStorage, which on Android holds 6 MB in all unless the build says otherwise. */
const withRoomForDrafts = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return gradle;
  });

module.exports = ({ projectRoot }) => {
  const image = (name) => path.relative(projectRoot, path.join(__dirname, 'assets/brand', name));
  return {
    name: 'Mynah',
    slug: 'mynah',
    scheme: 'mynah',
    description: 'Record, arrange and merge a podcast episode, host it, and listen to others.',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: image('icon.png'),
    locales,
    ios: {
      bundleIdentifier: ID,
      buildNumber: BUILD,
      associatedDomains: LINKED_HOSTS.map((host) => `applinks:${host}`),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      versionCode: Number(BUILD),
      intentFilters: LINKED_HOSTS.map(linksOf),
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: { foregroundImage: image('adaptive-icon.png'), backgroundColor: '#10b981' },
    },
    web: { output: 'single' },
    extra: { apiUrl: SERVER },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-audio',
        { microphonePermission: MICROPHONE, enableBackgroundPlayback: true, enableBackgroundRecording: true },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Mynah opens your photos so that you can choose a cover for your podcast.',
          cameraPermission: false,
          microphonePermission: MICROPHONE,
        },
      ],
      ['expo-notifications', { icon: image('notification-icon.png'), color: '#10b981' }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: image('splash.png'),
          imageWidth: 128,
          backgroundColor: PAGE.light,
          dark: { backgroundColor: PAGE.dark },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', ...Object.keys(locales)] }],
      withRoomForDrafts,
    ],
  };
};
