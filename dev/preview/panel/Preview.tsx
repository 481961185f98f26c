import { useRef, useState, type ReactElement } from 'react';
import { createLaunchUrl, type LaunchOptions } from '../launchUrl';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { StoreSection } from './StoreSection';
import { TestLoginsSection } from './TestLoginsSection';

/** The app runs in a frame so that its window has a phone's dimensions. */
export function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function launchApp(options: LaunchOptions): void {
    frameRef.current!.contentWindow!.location.replace(createLaunchUrl(options));
    setIsPanelOpen(false);
  }

  function openLink(link: string): void {
    frameRef.current!.contentWindow!.postMessage({ link });
    setIsPanelOpen(false);
  }

  return (
    <main>
      <iframe ref={frameRef} title="Woolgather" src="/app.html" />
      <aside data-open={isPanelOpen}>
        <header>
          <h1>Woolgather preview</h1>
          <p>These tools are not part of the app.</p>
        </header>
        <TestLoginsSection onSignIn={session => launchApp({ session })} />
        <InboxSection />
        <DeviceSection onRestart={() => launchApp({})} onOpenLink={openLink} />
        <StoreSection />
      </aside>
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        {isPanelOpen ? 'App' : 'Tools'}
      </button>
    </main>
  );
}
