import type { WakeLock } from '../../../src/device/wakeLock';

let holderCount = 0;

/** Browser tests read this attribute. A developer's monitor is left to sleep. */
function changeHolderCount(change: number): void {
  holderCount += change;
  document.body.toggleAttribute('data-awake', holderCount > 0);
}

export const browserWakeLock: WakeLock = {
  acquire() {
    changeHolderCount(1);
    return () => changeHolderCount(-1);
  },
};
