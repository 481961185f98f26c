import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

export const API_URL = 'https://localhost';

const eventEmitter = { addListener() {}, removeListeners() {} };

/** The native half of each library. The libraries' JavaScript and the app's adapters run unchanged on top. */
export const nativeModules = {
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  NotifeeApiModule: {
    ...eventEmitter,
    cancelDisplayedNotifications: async () => {},
    getInitialNotification: async () => null,
  },
  ReactNativeBlobUtil: {
    ...eventEmitter,
    getConstants: () => ({ DocumentDir: '/documents', CacheDir: '/cache' }),
    cp: jest.fn((_source, _destination, callback) => callback(null)),
    cancelRequest: jest.fn(),
    enableProgressReport() {},
    exists: (_path, callback) => callback(false),
    fetchBlob() {},
    fetchBlobForm() {},
    mkdir: async () => {},
  },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNAppAuth: { authorize: jest.fn() },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCClipboard: { ...eventEmitter, setString: jest.fn() },
  RNCConfigModule: {
    getConfig: () => ({ config: { API_URL: `${API_URL}/` } }),
  },
  RNCNetInfo: {
    ...eventEmitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNDocumentPicker: {},
  RNHapticFeedback: { trigger() {} },
  RNPermissions: { request: jest.fn() },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
  RNViewShot: {},
};

Object.assign(NativeModules, nativeModules);
