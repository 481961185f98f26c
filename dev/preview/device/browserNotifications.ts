import type {
  SystemNotification,
  SystemNotifications,
} from '../../../src/device/systemNotifications';
import { browserMediaPicker } from './browserMediaPicker';
import './browserNotifications.css';
import { getDeviceSetting } from './deviceSettings';

const BANNER_DURATION_MS = 4000;
const CODE_BANNER_DURATION_MS = 15_000;

const pressListeners = new Set<(url: string) => void>();

function dismissBanner(): void {
  document.querySelector('.notification')?.remove();
}

function showBanner({ title, body, channel, url }: SystemNotification): void {
  const banner = Object.assign(document.createElement('button'), {
    className: 'notification',
    ariaLabel: `Notification: ${title}. ${body}`,
  });
  // The stylesheet draws these, which keeps the system's text apart from the app's in tests.
  Object.assign(banner.dataset, { title, body, channel });
  banner.addEventListener('click', () => {
    banner.remove();
    if (url) {
      pressListeners.forEach(listener => listener(url));
    }
  });
  dismissBanner();
  document.body.append(banner);
  setTimeout(
    () => banner.remove(),
    channel === 'codes' ? CODE_BANNER_DURATION_MS : BANNER_DURATION_MS,
  );
}

/** Stands in for the system's notification banner. */
export const browserNotifications: SystemNotifications = {
  requestPermission: async () => {},
  hasPermission: async () => !getDeviceSetting('notificationsDenied'),
  openSettings: browserMediaPicker.openSettings,
  async show(notification) {
    if (!getDeviceSetting('notificationsDenied')) {
      showBanner(notification);
    }
  },
  dismissAll: async () => dismissBanner(),
  pressedLinks: {
    getInitialUrl: async () => undefined,
    subscribe(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  },
};
