import { addDaysToDay, formatDay } from '@woolgather/domain/kals/calendar';
import {
  createEntrySchema,
  type CreateEntryRequest,
} from '@woolgather/domain/notebook/requests';
import { getSourceFields } from '@woolgather/domain/notebook/source';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import { and, eq } from 'drizzle-orm';
import Joi from 'joi';
import { Database } from '../../server/src/core/database/database.ts';
import { MediaUrls } from '../../server/src/core/media-urls.ts';
import { kals } from '../../server/src/kals/kals.table.ts';
import { kalMembers } from '../../server/src/kals/members.table.ts';
import { EntriesService } from '../../server/src/notebook/entries.service.ts';
import { NotesService } from '../../server/src/notebook/notes.service.ts';
import {
  listStashRows,
  toStashYarn,
} from '../../server/src/stash/stash.queries.ts';
import {
  SAMPLE_ENTRIES,
  type SampleEntry,
} from './content/notebook-entries.ts';
import type { SeedContext } from './seed-context.ts';
import { TEST_USERNAMES } from './test-logins.ts';

async function buildRequest(
  context: SeedContext,
  ownerId: string,
  sample: SampleEntry,
): Promise<CreateEntryRequest> {
  const database = context.app.get(Database);
  const stash = (await listStashRows(database, ownerId)).map(row =>
    toProjectYarn(toStashYarn(row, context.app.get(MediaUrls))),
  );
  const [membership] = await database
    .select({ kalId: kals.id, progress: kalMembers.progress })
    .from(kalMembers)
    .innerJoin(kals, eq(kals.id, kalMembers.kalId))
    .where(
      and(eq(kalMembers.userId, ownerId), eq(kals.name, sample.kal ?? '')),
    );
  const source = sample.source
    ? getSourceFields(context.getProject(sample.source))
    : undefined;
  const yarns = sample.yarns?.map((yarn, index) => {
    if (!yarn) {
      return source?.yarns?.[index];
    }
    const [colorName, yardsNeeded, weighings] = yarn;
    return {
      ...stash.find(item => item.colorName === colorName),
      yardsNeeded,
      weighings,
    };
  });
  const today = formatDay(context.server.clock.now());
  return Joi.attempt(
    {
      ...source,
      ...membership,
      ...sample.fields,
      yarns: yarns ?? source?.yarns,
      finishBy: sample.finishInDays && addDaysToDay(today, sample.finishInDays),
    },
    createEntrySchema,
  );
}

export async function seedNotebook(context: SeedContext): Promise<void> {
  const username = TEST_USERNAMES.member;
  const { id: ownerId } = await context.getViewer(username);
  for (const sample of SAMPLE_ENTRIES) {
    const request = await buildRequest(context, ownerId, sample);
    const entry = await context.runDaysAgo(sample.daysAgo, () =>
      context.app.get(EntriesService).createEntry(ownerId, request),
    );
    for (const [daysAgo, body, picture] of sample.notes ?? []) {
      const photoUrl =
        picture && (await context.uploadPicture(username, picture));
      await context.runDaysAgo(daysAgo, () =>
        context.app
          .get(NotesService)
          .createNote(ownerId, entry.id, { body, photoUrl }),
      );
    }
  }
}
