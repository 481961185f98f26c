import type { Session } from '@woolgather/domain/users/records';

export interface LaunchOptions {
  /** Stored before the app starts, so that it opens signed in. */
  session?: Session;
  /** The link path that launches the app, such as `projects/<id>`. */
  path?: string;
}

export function createLaunchUrl(options: LaunchOptions): string {
  return `/app.html?${new URLSearchParams({ launch: JSON.stringify(options) })}`;
}

export function parseLaunchUrl(url: string): LaunchOptions {
  return JSON.parse(new URL(url).searchParams.get('launch') ?? '{}');
}
