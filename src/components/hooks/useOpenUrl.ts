import { useCallback } from 'react';
import { Linking } from 'react-native';
import { useOpenLink } from '../../contexts/LinkContext';
import { parseLinkPath } from '../../navigation/links';
import { showErrorToast } from '../ui';

/** Returns a function that opens a `woolgather://` link in the app, and any other URL through the system. */
export function useOpenUrl(): (url: string) => void {
  const openLink = useOpenLink();
  return useCallback(
    url =>
      parseLinkPath(url) === undefined
        ? Linking.openURL(url).catch(showErrorToast)
        : openLink(url),
    [openLink],
  );
}
