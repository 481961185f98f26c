import { getBody, type TestUser } from './api-client.ts';
import type { TestServer } from './test-server.ts';

/** Each reader first runs the queued jobs. */
export function createNotificationFixtures(server: TestServer) {
  return {
    /** The user's id serves as their device's push token. */
    async createRecipient(options?: Parameters<TestServer['createUser']>[0]) {
      const user = await server.createUser(options);
      await getBody(user.put('/me/push-token', { token: user.id }));
      return user;
    },
    async listActivity(user: TestUser) {
      await server.runJobs();
      return (await getBody(user.get('/notifications'))).items;
    },
    async listPushes(user: TestUser) {
      await server.runJobs();
      return server.outbox.listItems(user.id);
    },
  };
}
