import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getApiUrl } from './src/device/native/apiUrl';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { uploadNativeClip } from './src/device/native/nativeClipUpload';
import { reportUncaughtErrors } from './src/navigation/errorReports';
import { createAxiosApi } from './src/services/axiosApi';
import { createSocketRealtime } from './src/services/socketRealtime';

const apiUrl = getApiUrl();
const api = createAxiosApi({ baseUrl: apiUrl, uploadClip: uploadNativeClip });
const realtime = createSocketRealtime(apiUrl, api);
const device = createNativeDevice(apiUrl);
reportUncaughtErrors(api, device);

function Root() {
  return <App api={api} device={device} realtime={realtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
