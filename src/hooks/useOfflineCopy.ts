import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import {
  getOfflineCopyKey,
  type OfflineCopyOptions,
} from '../store/offlineCopies';
import { readVersioned, writeVersioned } from '../store/storage';
import { useViewer } from './useViewer';

// Several screens can show one value, and serializing a large one again would delay each of them.
const writtenValues = new WeakSet<object>();

// The server still has the data, so a failure is not worth interrupting the user.
function logFailure(error: unknown): void {
  console.warn('Offline copy failed', error);
}

/**
 * Saves each defined `value` for the viewer, and returns the last one saved, also after a restart. `value` must keep
 * its reference between renders.
 */
export function useOfflineCopy<Value extends object>(
  options: OfflineCopyOptions,
  value: Value | undefined,
): Value | undefined {
  const key = getOfflineCopyKey(useViewer().id, options);
  const { version } = options;
  const blockCount = useAppSelector(state => state.session.blockCount);
  const hasValue = value !== undefined;
  const [saved, setSaved] = useState<{ key: string; value?: Value }>();

  useEffect(() => {
    if (value !== undefined) {
      setSaved({ key, value });
      if (!writtenValues.has(value)) {
        writtenValues.add(value);
        writeVersioned(key, version, value).catch(logFailure);
      }
    }
  }, [key, version, value]);

  useEffect(() => {
    if (hasValue) {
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
  }, [key, version, hasValue, blockCount]);

  return value ?? (saved?.key === key ? saved.value : undefined);
}
