import { jest } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Image, View } from 'react-native';
import { createConnectivity, createEmitter } from '../../support/memory-device';

function RemoteImage({ uri, ...props }) {
  return <Image source={{ uri }} {...props} />;
}

export const PICKED_PHOTO = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};

/** A `Device` whose functions are mocks that succeed. */
export function createTestDevice() {
  return {
    billing: null,
    connectivity: createConnectivity(),
    files: {
      getUri: path => `file:///documents/${path}`,
      copy: jest.fn(async () => {}),
      download: jest.fn(async () => 1024),
      remove: jest.fn(async () => {}),
    },
    haptics: { trigger: jest.fn() },
    incomingLinks: {
      ...createEmitter(),
      getInitialUrl: jest.fn(async () => null),
    },
    mediaPicker: {
      pickPhotos: jest.fn(async () => ({
        status: 'picked',
        files: [PICKED_PHOTO],
      })),
      pickClip: jest.fn(async () => ({ status: 'cancelled' })),
      openSettings: jest.fn(async () => {}),
    },
    notifications: {
      requestPermission: async () => {},
      hasPermission: async () => true,
      dismissAll: jest.fn(async () => {}),
      pressedLinks: {
        ...createEmitter(),
        getInitialUrl: jest.fn(async () => null),
      },
    },
    push: null,
    serverUrl: 'https://wool.example',
    sharing: { shareLink: jest.fn(async () => {}), copyText: jest.fn() },
    viewCapture: { captureImage: jest.fn(async () => 'data:image/jpeg') },
    splash: { hide: jest.fn(async () => {}) },
    storage: createAsyncStorage('woolgather'),
    wakeLock: { acquire: () => () => {} },
    Gradient: View,
    Pager: View,
    RemoteImage,
    VideoPlayer: View,
  };
}
