import type { LevelWithSilent } from 'pino';

export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  /** Signs access and refresh tokens and keys the hashes of verification codes. */
  abstract readonly signingSecret: string;
  /** The origin that phones reach this server at, without a trailing slash. */
  abstract readonly publicUrl: string;
  /** Published in the app and on the legal pages. */
  abstract readonly contactEmail: string;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  abstract readonly trustedProxies: string[];
  /** Browser origins allowed by CORS. Phones need none. */
  abstract readonly allowedOrigins: (string | RegExp)[];
  /** The cap per client address on sign-in routes. Null lifts it. */
  abstract readonly guestRequestsPerMinute: number | null;
  /** Apps that send a lower version are told to update. */
  abstract readonly minAppVersion?: string;
  /** With these, each system opens shared links in the app instead of the browser. */
  abstract readonly iosTeamId?: string;
  abstract readonly androidCertificateFingerprints?: string[];
  abstract readonly appStoreUrl?: string;
  abstract readonly logLevel: LevelWithSilent;
}
