import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../../../src/device/device';
import { createLocalBilling } from '../../device/localBilling';
import { createLocalPush } from '../../device/localPush';
import { apiUrl } from '../apiUrl';
import { browserConnectivity } from './airplaneMode';
import { browserDocuments } from './browserDocuments';
import { createBrowserFiles } from './browserFiles';
import { BrowserGradient } from './BrowserGradient';
import { createBrowserIncomingLinks } from './browserIncomingLinks';
import { browserMediaPicker } from './browserMediaPicker';
import { browserNotifications } from './browserNotifications';
import { BrowserPager } from './BrowserPager';
import { browserPlatformAuth } from './browserPlatformAuth';
import { BrowserRemoteImage } from './BrowserRemoteImage';
import { browserSharing } from './browserSharing';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { browserViewCapture } from './browserViewCapture';
import { browserWakeLock } from './browserWakeLock';
import { showSystemDialog } from './systemDialog';

export async function createBrowserDevice(
  launchPath?: string,
): Promise<Device> {
  return {
    billing: createLocalBilling(apiUrl, showSystemDialog),
    connectivity: browserConnectivity,
    documents: browserDocuments,
    files: await createBrowserFiles(),
    haptics: { trigger: effect => console.debug(`Haptic effect: ${effect}`) },
    incomingLinks: createBrowserIncomingLinks(launchPath),
    mediaPicker: browserMediaPicker,
    notifications: browserNotifications,
    platformAuth: browserPlatformAuth,
    push: createLocalPush(apiUrl),
    serverUrl: apiUrl,
    sharing: browserSharing,
    // Browser tests wait for this attribute.
    splash: { hide: async () => document.body.setAttribute('data-ready', '') },
    storage: createAsyncStorage('woolgather'),
    viewCapture: browserViewCapture,
    wakeLock: browserWakeLock,
    Gradient: BrowserGradient,
    Pager: BrowserPager,
    RemoteImage: BrowserRemoteImage,
    VideoPlayer: BrowserVideoPlayer,
  };
}
