import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Device } from '../../src/device/device';
import { getApiUrl } from '../../src/device/native/apiUrl';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';
import { uploadNativeClip } from '../../src/device/native/nativeClipUpload';
import { createAxiosApi } from '../../src/services/axiosApi';
import { createSocketRealtime } from '../../src/services/socketRealtime';
import { createLocalBilling } from '../device/localBilling';
import { createLocalPush } from '../device/localPush';
import { showStoreSheet } from './storeSheet';

const apiUrl = getApiUrl();
const api = createAxiosApi({ baseUrl: apiUrl, uploadClip: uploadNativeClip });
const realtime = createSocketRealtime(apiUrl, api);
const device: Device = {
  ...createNativeDevice(apiUrl),
  billing: createLocalBilling(apiUrl, showStoreSheet),
  push: createLocalPush(apiUrl),
};

function Root() {
  return <App api={api} device={device} realtime={realtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
