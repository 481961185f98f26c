import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { fileSystemModule } from './native-file-system';

export const API_URL = 'https://localhost';

const eventEmitter = { addListener() {}, removeListeners() {} };

/** The native half of each library. The libraries' JavaScript and the app's adapters run unchanged on top. */
export const nativeModules = {
  Compressor: {
    ...eventEmitter,
    cancelUpload: jest.fn(),
    compress: jest.fn(),
    upload: jest.fn(),
  },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  NotifeeApiModule: {
    ...eventEmitter,
    ANDROID_API_LEVEL: 36,
    cancelDisplayedNotifications: jest.fn(async () => {}),
    createChannels: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: async () => ({}),
  },
  ReactNativeBlobUtil: {
    ...eventEmitter,
    ...fileSystemModule,
    cancelRequest: jest.fn(),
    enableProgressReport() {},
    fetchBlob: jest.fn(),
    fetchBlobForm() {},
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
  RNDocumentPicker: {
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNHapticFeedback: { trigger() {} },
  RNPermissions: { request: jest.fn() },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
  RNViewShot: { captureRef: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
