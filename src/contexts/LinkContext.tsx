import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { IncomingLinks } from '../device/incomingLinks';
import { useDevice } from './DeviceContext';

export const PendingLinkContext = createContext<string | null>(null);

const SetPendingLinkContext = createContext<(url: string | null) => void>(
  () => {},
);

function useLinkSource(
  source: IncomingLinks,
  onUrl: (url: string) => void,
): void {
  useEffect(() => {
    source.getInitialUrl().then(url => url && onUrl(url));
    return source.subscribe(onUrl);
  }, [source, onUrl]);
}

/** Holds the last incoming link until the navigator opens it. It is mounted above the store, so it outlives a sign-in. */
export function LinkProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { incomingLinks, notifications } = useDevice();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useLinkSource(incomingLinks, setPendingUrl);
  useLinkSource(notifications.pressedLinks, setPendingUrl);

  return (
    <SetPendingLinkContext value={setPendingUrl}>
      <PendingLinkContext value={pendingUrl}>{children}</PendingLinkContext>
    </SetPendingLinkContext>
  );
}

/** Returns a function that opens an app link or a shared link once a user is signed in. `null` clears the pending one. */
export function useOpenLink(): (url: string | null) => void {
  return use(SetPendingLinkContext);
}
