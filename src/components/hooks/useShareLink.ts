import { useDevice } from '../../contexts/DeviceContext';
import { createSharedLink } from '../../navigation/links';
import { showErrorToast } from '../ui';

/** Returns a function that opens the system's share sheet with the link to `path`, such as `projects/1`. */
export function useShareLink(): (title: string, path: string) => void {
  const { serverUrl, sharing } = useDevice();
  return (title, path) =>
    sharing
      .shareLink({ title, url: createSharedLink(serverUrl, path) })
      .catch(showErrorToast);
}
