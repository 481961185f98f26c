import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { WakeLock } from '../wakeLock';

// The library sets one flag, and a screen gains focus before the one under it loses it.
let holderCount = 0;

export const nativeWakeLock: WakeLock = {
  acquire() {
    holderCount++;
    activateKeepAwake();
    return () => {
      if (--holderCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
