import { useEffect, useState } from 'react';
import {
  getOfflineCopyKey,
  type OfflineCopyOptions,
} from '../store/offlineCopies';
import { readVersioned, writeVersioned } from '../store/storage';
import { useViewer } from './useViewer';

// The server still has the data, so a failure is not worth interrupting the user.
function logFailure(error: unknown): void {
  console.warn('Offline copy failed', error);
}

/**
 * Saves each defined `value` for the viewer, and returns the last one saved, also after a restart. `value` must keep
 * its reference between renders, and stay under Android's row limit of about 2 MB.
 */
export function useOfflineCopy<Value>(
  options: OfflineCopyOptions,
  value: Value | undefined,
): Value | undefined {
  const key = getOfflineCopyKey(useViewer().id, options);
  const { version } = options;
  const [saved, setSaved] = useState<{ key: string; value?: Value }>();

  useEffect(() => {
    if (value !== undefined) {
      setSaved({ key, value });
      writeVersioned(key, version, value).catch(logFailure);
      return;
    }
    let isCurrent = true;
    readVersioned<Value>(key, version).then(storedValue => {
      if (isCurrent) {
        setSaved({ key, value: storedValue });
      }
    }, logFailure);
    return () => {
      isCurrent = false;
    };
  }, [key, version, value]);

  return value ?? (saved?.key === key ? saved.value : undefined);
}
