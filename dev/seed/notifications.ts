import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { Database } from '../../server/src/core/database/database.ts';
import { JobWorker } from '../../server/src/core/jobs/job-worker.ts';
import { notifications } from '../../server/src/notifications/notifications.table.ts';
import type { SeedContext } from './seed-context.ts';

const UNREAD_DAYS = 2;

/** Runs last. The earlier steps caused the notifications; this leaves only the recent ones unread, and none to push. */
export async function seedNotifications({
  app,
  server,
}: SeedContext): Promise<void> {
  await app.get(JobWorker).runQueuedJobs();
  const readThrough = subDays(server.clock.now(), UNREAD_DAYS);
  await app
    .get(Database)
    .update(notifications)
    .set({
      read: lt(notifications.createdAt, readThrough),
      readThrough,
      pushDueAt: null,
    });
}
