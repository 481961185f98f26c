import type { Connectivity } from '../../../src/device/connectivity';
import { getDeviceSetting, subscribeToDeviceSetting } from './deviceSettings';

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine && !getDeviceSetting('airplaneMode'),
  subscribe(listener) {
    const unsubscribe = subscribeToDeviceSetting('airplaneMode', listener);
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      unsubscribe();
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
};

export const BROKEN_SOURCE = 'data:,';

/** Whether `url` needs the network while there is none. */
export function isBlocked(url: string): boolean {
  return (
    url.startsWith('http') &&
    !url.startsWith(location.origin) &&
    !browserConnectivity.isOnline()
  );
}

// Airplane mode fails the page's transports, so the app's own error handling runs as it would on a phone.

const fetchFromNetwork = window.fetch;
window.fetch = (input, options) =>
  isBlocked(String(input))
    ? Promise.reject(new TypeError('Failed to fetch'))
    : fetchFromNetwork(input, options);

window.XMLHttpRequest = class extends XMLHttpRequest {
  send(body?: XMLHttpRequestBodyInit | null): void {
    const failIfOffline = () => {
      if (!browserConnectivity.isOnline()) {
        unsubscribe();
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      }
    };
    const unsubscribe = browserConnectivity.subscribe(failIfOffline);
    this.addEventListener('loadend', unsubscribe);
    if (browserConnectivity.isOnline()) {
      super.send(body);
    }
    failIfOffline();
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const isHotReloadSocket = new URL(url).host === location.host;
    const closeIfOffline = () => {
      if (!isHotReloadSocket && !browserConnectivity.isOnline()) {
        this.close();
      }
    };
    this.addEventListener(
      'close',
      browserConnectivity.subscribe(closeIfOffline),
    );
    closeIfOffline();
  }

  send(data: string): void {
    if (this.readyState === WebSocket.OPEN) {
      super.send(data);
    }
  }
};
