export const APP_VERSION_HEADER = 'x-app-version';
export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;
export const UPDATE_REQUIRED_CODE = 'update_required';

/** False for a missing or malformed `version`: release 1.0.0 and other clients send none. */
export function isOlderVersion(version: unknown, minVersion: string): boolean {
  return (
    typeof version === 'string' &&
    APP_VERSION_PATTERN.test(version) &&
    version.localeCompare(minVersion, 'en', { numeric: true }) < 0
  );
}
