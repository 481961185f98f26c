import { randomUUID } from 'node:crypto';
import { createBar } from '@woolgather/domain/readings/row-bar';
import { eq } from 'drizzle-orm';
import { Database } from '../../../server/src/core/database/database.ts';
import { EntriesService } from '../../../server/src/notebook/entries.service.ts';
import { notebookEntries } from '../../../server/src/notebook/notebook.table.ts';
import { PatternContentService } from '../../../server/src/pattern-files/pattern-content.service.ts';
import { ReadingsService } from '../../../server/src/readings/readings.service.ts';
import type { SeedContext } from '../seed-context.ts';
import { TEST_USERNAMES } from '../test-logins.ts';
import { HARBOR_LIGHTS } from './harbor-lights.ts';
import { seedPatternFile } from './seed-pattern-file.ts';

const CHART_PAGE = 2;

/** Gives the member's sweater its pattern, open at the chart, with the bar linked and her size highlighted. */
export async function seedPatterns(context: SeedContext): Promise<void> {
  const { app } = context;
  const viewer = await context.getViewer(TEST_USERNAMES.member);
  const fileId = await context.runDaysAgo(13, () =>
    seedPatternFile(context, TEST_USERNAMES.member, HARBOR_LIGHTS),
  );
  const [{ id: entryId }] = await app
    .get(Database)
    .select({ id: notebookEntries.id })
    .from(notebookEntries)
    .where(eq(notebookEntries.title, 'Green harbor yoke'));
  const { counters } = await app
    .get(EntriesService)
    .updateEntry(viewer.id, entryId, { patternFileId: fileId });
  const { charts } = await app
    .get(PatternContentService)
    .getPageContent(viewer, { fileId, pageNumber: CHART_PAGE });
  const bar = {
    ...createBar({ id: randomUUID(), page: CHART_PAGE }, 0, charts),
    counterId: counters.find(counter => counter.repeatLength)?.id ?? null,
    rowOffset: -1,
  };
  await app.get(ReadingsService).changeReading(
    viewer.id,
    { documentId: fileId, entryId },
    {
      position: {
        page: CHART_PAGE,
        zoom: 1,
        x: 0.5,
        y: 0,
        savedAt: context.server.clock.now().toISOString(),
      },
      sizeChoice: { index: 2, count: 4 },
      savedBars: [bar],
    },
  );
}
