const path = require('node:path');
const { version } = require('./package.json');

const ID = 'app.mynah';
const PAGE = { light: '#ffffff', dark: '#081014' };
const MICROPHONE = 'Mynah uses the microphone to record your episodes.';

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
    ios: { bundleIdentifier: ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: ID,
      adaptiveIcon: { foregroundImage: image('adaptive-icon.png'), backgroundColor: '#10b981' },
    },
    web: { output: 'single' },
    extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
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
      'expo-localization',
    ],
  };
};
