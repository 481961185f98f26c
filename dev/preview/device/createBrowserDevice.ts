import type { Device } from '../../../src/device/device';
import { browserConnectivity } from './airplaneMode';
import { createBrowserFiles } from './browserFiles';
import { BrowserGradient } from './BrowserGradient';
import { createBrowserIncomingLinks } from './browserIncomingLinks';
import { browserMediaPicker } from './browserMediaPicker';
import { BrowserPager } from './BrowserPager';
import { BrowserRemoteImage } from './BrowserRemoteImage';
import { browserSharing } from './browserSharing';

export async function createBrowserDevice(
  launchPath?: string,
): Promise<Device> {
  return {
    connectivity: browserConnectivity,
    files: await createBrowserFiles(),
    haptics: { trigger: effect => console.debug(`Haptic effect: ${effect}`) },
    incomingLinks: createBrowserIncomingLinks(launchPath),
    mediaPicker: browserMediaPicker,
    sharing: browserSharing,
    // Browser tests wait for this attribute.
    splash: { hide: async () => document.body.setAttribute('data-ready', '') },
    Gradient: BrowserGradient,
    Pager: BrowserPager,
    RemoteImage: BrowserRemoteImage,
  };
}
