/** Simulated system settings. They are kept in localStorage, which the panel and the app's frame share. */
export type DeviceSetting =
  | 'airplaneMode'
  | 'cameraDenied'
  | 'largeText'
  | 'libraryDenied'
  | 'notificationsDenied'
  | 'storageFull';

export function getDeviceSetting(name: DeviceSetting): boolean {
  return localStorage.getItem(name) === 'true';
}

export function setDeviceSetting({
  name,
  isEnabled,
}: {
  name: DeviceSetting;
  isEnabled: boolean;
}): void {
  localStorage.setItem(name, String(isEnabled));
  // The browser notifies only the other windows.
  window.dispatchEvent(new StorageEvent('storage', { key: name }));
}

export function subscribeToDeviceSetting(
  name: DeviceSetting,
  listener: () => void,
): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === name) {
      listener();
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
