import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../device';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeDocuments } from './nativeDocuments';
import { nativeFiles } from './nativeFiles';
import { NativeGradient } from './NativeGradient';
import { nativeHaptics } from './nativeHaptics';
import { nativeIncomingLinks } from './nativeIncomingLinks';
import { nativeMediaPicker } from './nativeMediaPicker';
import { createNativeNotifications } from './nativeNotifications';
import { NativePager } from './NativePager';
import { createNativePlatformAuth } from './nativePlatformAuth';
import { NativeRemoteImage } from './NativeRemoteImage';
import { nativeSharing } from './nativeSharing';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { nativeViewCapture } from './nativeViewCapture';
import { nativeWakeLock } from './nativeWakeLock';

export function createNativeDevice(apiUrl: string): Device {
  return {
    billing: null,
    connectivity: createNativeConnectivity(apiUrl),
    documents: nativeDocuments,
    files: nativeFiles,
    haptics: nativeHaptics,
    incomingLinks: nativeIncomingLinks,
    mediaPicker: nativeMediaPicker,
    notifications: createNativeNotifications(),
    platformAuth: createNativePlatformAuth(apiUrl),
    push: null,
    serverUrl: apiUrl,
    sharing: nativeSharing,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    storage: createAsyncStorage('woolgather'),
    viewCapture: nativeViewCapture,
    wakeLock: nativeWakeLock,
    Gradient: NativeGradient,
    Pager: NativePager,
    RemoteImage: NativeRemoteImage,
    VideoPlayer: NativeVideoPlayer,
  };
}
