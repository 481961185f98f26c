import { useRef, useState, type ReactElement } from 'react';
import iconUrl from '../../../ios/Woolgather/Images.xcassets/AppIcon.appiconset/icon.png';
import { createLaunchUrl, type LaunchOptions } from '../launchUrl';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { StoreSection } from './StoreSection';
import { TestLoginsSection } from './TestLoginsSection';

/** The app runs in a frame so that its window has a phone's dimensions. */
export function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [screenSize, setScreenSize] = useState('phone');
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
      <link rel="icon" href={iconUrl} />
      <iframe
        ref={frameRef}
        title="Woolgather"
        src="/app.html"
        data-size={screenSize}
      />
      <aside data-open={isPanelOpen}>
        <header>
          <img src={iconUrl} alt="" />
          <div>
            <h1>Woolgather preview</h1>
            <p>
              Pick a test login to look around. These tools are not part of the
              app.
            </p>
          </div>
        </header>
        <TestLoginsSection onSignIn={session => launchApp({ session })} />
        <InboxSection />
        <DeviceSection
          onRestart={() => launchApp({})}
          onOpenLink={openLink}
          onScreenSizeChange={setScreenSize}
        />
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
