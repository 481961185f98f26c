import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { Documents } from './documents';
import type { FileStore } from './files';
import type { GradientProps } from './gradient';
import type { Haptics } from './haptics';
import type { IncomingLinks } from './incomingLinks';
import type { MediaPicker } from './mediaPicker';
import type { PagerProps } from './pager';
import type { PlatformAuth } from './platformAuth';
import type { Push } from './push';
import type { RemoteImageProps } from './remoteImage';
import type { Sharing } from './sharing';
import type { Splash } from './splash';
import type { KeyValueStorage } from './storage';
import type { SystemNotifications } from './systemNotifications';
import type { VideoPlayerProps } from './videoPlayer';
import type { ViewCapture } from './viewCapture';
import type { WakeLock } from './wakeLock';

/** The platform capabilities that an entry point passes to `App`. */
export interface Device {
  /** Null in a build that has no store. */
  billing: Billing | null;
  connectivity: Connectivity;
  documents: Documents;
  files: FileStore;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  mediaPicker: MediaPicker;
  notifications: SystemNotifications;
  platformAuth: PlatformAuth;
  /** Null in a build that has no push service. */
  push: Push | null;
  /** The address of the server that this build talks to, without a trailing slash. */
  serverUrl: string;
  sharing: Sharing;
  splash: Splash;
  storage: KeyValueStorage;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
  Gradient: ComponentType<GradientProps>;
  Pager: ComponentType<PagerProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
