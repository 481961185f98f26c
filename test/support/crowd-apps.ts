// The mixed benchmark's thread of apps in one KAL. Each is the app's real store and socket, so it answers events as a phone does.
import type { Query } from '../../src/services/cache/query.ts';
import {
  queryMessages,
  queryUnreadConversations,
} from '../../src/services/chatEndpoints.ts';
import {
  queryKal,
  queryKalMembers,
  queryKals,
} from '../../src/services/kalEndpoints.ts';
import { queryMilestones } from '../../src/services/milestoneEndpoints.ts';
import { queryUnreadNotifications } from '../../src/services/notificationEndpoints.ts';
import { writeStoredSession } from '../../src/store/storage/storedSession.ts';
import { ApiClient, getBody } from './api-client.ts';
import { HeadlessPhone } from './headless-phone.ts';

const phones: HeadlessPhone[] = [];

/** Of ten apps, one is on the KAL's screen and two on My KALs. All show their badges. */
function listQueriesInView(kalId: string, index: number): Query<unknown>[] {
  const badges = [queryUnreadNotifications(), queryUnreadConversations()];
  if (index % 10 === 0) {
    return [
      ...badges,
      queryKal(kalId),
      queryKalMembers(kalId, { limit: 4 }),
      queryMilestones(kalId),
      queryMessages({ kind: 'kal', id: kalId }),
    ];
  }
  return index % 10 <= 2 ? [...badges, queryKals({ scope: 'mine' })] : badges;
}

export async function launchApps({ url, kalId, refreshTokens }): Promise<void> {
  await Promise.all(
    refreshTokens.map(async (refreshToken, index) => {
      const phone = new HeadlessPhone(url);
      phones.push(phone);
      await writeStoredSession(
        phone.device.storage,
        await getBody(
          new ApiClient(url).post('/auth/refresh', { refreshToken }),
        ),
      );
      await phone.launchApp();
      await phone.openQueries(...listQueriesInView(kalId, index));
    }),
  );
}

/** Waits until every app is current. Returns the number of requests that they sent since the last call. */
export async function settleApps(): Promise<number> {
  let requestCount = 0;
  for (const phone of phones) {
    await phone.waitUntilSettled();
    requestCount += phone.requestLog.splice(0).length;
  }
  return requestCount;
}
