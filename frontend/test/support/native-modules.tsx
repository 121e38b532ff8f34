jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'mynah', extra: { apiUrl: 'https://mynah.test' } } },
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

jest.mock('expo-audio', () => require('./expo-audio').expoAudio);

jest.mock('@react-native-community/datetimepicker', () =>
  process.env.EXPO_OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});

// React Native's own mock never reports the dismissal that iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: Modal } = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal');
  class DismissedModal extends Modal {
    componentDidUpdate(before) {
      if (process.env.EXPO_OS === 'ios' && before.visible && !this.props.visible) this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: DismissedModal };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The build that Metro chooses.
jest.mock('tus-js-client', () => require('tus-js-client/lib.es5/browser'));

jest.mock('expo-notifications', () => {
  const phone = {};
  return {
    phone,
    AndroidImportance: { DEFAULT: 5 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: async (id) => phone.channels.add(id),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(async () => (phone.permission = phone.choice)),
    getDevicePushTokenAsync: async () => ({ data: phone.token }),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
    addNotificationResponseReceivedListener: (listener) => ((phone.tap = listener), { remove() {} }),
  };
});

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession() {}, openAuthSessionAsync: jest.fn() }));

jest.mock('@/modules/store-billing', () => ({ storeBilling: jest.fn() }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
