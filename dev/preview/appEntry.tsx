// First, because libraries capture WebSocket when they load.
import './device/airplaneMode';
import './device/largeText';
import './reactNativeWebGaps';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createAxiosApi } from '../../src/services/axiosApi';
import { createSocketRealtime } from '../../src/services/socketRealtime';
import { writeStoredSession } from '../../src/store/storage/storedSession';
import { apiUrl } from './apiUrl';
import { createBrowserFormData } from './device/browserFiles';
import { createBrowserDevice } from './device/createBrowserDevice';
import { parseLaunchUrl } from './launchUrl';

const { session, path } = parseLaunchUrl(location.href);
// A reload is then an ordinary cold start.
history.replaceState(null, '', location.pathname);
const device = await createBrowserDevice(path);
if (session) {
  await writeStoredSession(device.storage, session);
}

// The screen catalog opens routes through this.
Object.assign(window, { navigationRef });

const api = createAxiosApi({
  baseUrl: apiUrl,
  createFormData: createBrowserFormData,
});
const realtime = createSocketRealtime(apiUrl, api);

createRoot(document.getElementById('root')!).render(
  <App api={api} device={device} realtime={realtime} />,
);
