import type { Device } from '../device/device';
import type { Api } from './api';
import type { Realtime } from './realtime';

/** What an entry point passes to `App`. Thunks receive it as their extra argument. */
export interface AppDependencies {
  api: Api;
  device: Device;
  realtime: Realtime;
}
