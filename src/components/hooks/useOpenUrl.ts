import { useCallback } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useOpenLink } from '../../contexts/LinkContext';
import { parseLinkPath } from '../../navigation/links';
import { showErrorToast } from '../ui';

/** Returns a function that opens an app link or a shared link in the app, and any other URL through the system. */
export function useOpenUrl(): (url: string) => void {
  const { serverUrl } = useDevice();
  const openLink = useOpenLink();
  return useCallback(
    url =>
      parseLinkPath(url, serverUrl) === undefined
        ? Linking.openURL(url).catch(showErrorToast)
        : openLink(url),
    [openLink, serverUrl],
  );
}
