import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useDevice } from './DeviceContext';

export const PendingLinkContext = createContext<string | null>(null);

const SetPendingLinkContext = createContext<(url: string | null) => void>(
  () => {},
);

/** Holds the last incoming link until the navigator opens it. It is mounted above the store, so it outlives a sign-in. */
export function LinkProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { incomingLinks } = useDevice();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => {
    incomingLinks.getInitialUrl().then(url => url && setPendingUrl(url));
    return incomingLinks.subscribe(setPendingUrl);
  }, [incomingLinks]);

  return (
    <SetPendingLinkContext value={setPendingUrl}>
      <PendingLinkContext value={pendingUrl}>{children}</PendingLinkContext>
    </SetPendingLinkContext>
  );
}

/** Returns a function that opens a `woolgather://` URL once a user is signed in. `null` clears the pending one. */
export function useOpenLink(): (url: string | null) => void {
  return use(SetPendingLinkContext);
}
