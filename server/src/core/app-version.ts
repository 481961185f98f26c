import {
  isOlderVersion,
  UPDATE_REQUIRED_CODE,
} from '@woolgather/domain/app-version';
import { ApiError } from './errors.ts';
import type { Settings } from './settings.ts';

/** Refuses with 426, since a 401 or 403 would sign the member out. */
export function assertSupportedVersion(
  { minAppVersion }: Settings,
  version: unknown,
): void {
  if (minAppVersion && isOlderVersion(version, minAppVersion)) {
    throw new ApiError(
      426,
      UPDATE_REQUIRED_CODE,
      'Update Woolgather to keep going',
    );
  }
}
