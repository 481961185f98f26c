import { v4 as createUuid } from 'uuid';
import { t } from '../../i18n';
import { getEntryQueueId } from '../../services/notebookWrites';
import type { Write } from '../../services/writes';
import type { StoredAccount } from './migrations';

interface Version1Counter {
  name: string;
  count: number;
}

interface Version1Progress {
  counters?: Version1Counter[];
  selectedIndex?: number;
}

interface Version1Pattern {
  projectId: string;
  title: string;
}

/** Version 1 stored a counter named Rows for any pattern with a bookmark. */
function isUntouched({ name, count }: Version1Counter): boolean {
  return name === 'Rows' && count === 0;
}

/** Version 1 kept counters with each saved pattern. They become a notebook entry in the outbox, so they open offline too. */
export function migrateCounters({ slices }: StoredAccount): void {
  const progressByProjectId = (slices.patternReader?.progressByProjectId ??
    {}) as Record<string, Version1Progress>;
  const patterns = (slices.savedPatterns?.patterns ?? []) as Version1Pattern[];
  const writes = (slices.outbox?.writes ?? []) as Write[];
  const selectedIds: Record<string, string> = {};

  for (const [projectId, progress] of Object.entries(progressByProjectId)) {
    const {
      counters: storedCounters = [],
      selectedIndex = 0,
      ...rest
    } = progress;
    progressByProjectId[projectId] = rest;
    if (storedCounters.every(isUntouched)) {
      continue;
    }
    const entryId = createUuid();
    const counters = storedCounters.map(counter => ({
      ...counter,
      id: createUuid(),
    }));
    const pattern = patterns.find(saved => saved.projectId === projectId);
    const write: Write<'entryCreation'> = {
      id: entryId,
      kind: 'entryCreation',
      queueId: getEntryQueueId({ entryId }),
      status: 'sending',
      createdAt: new Date().toISOString(),
      payload: {
        entryId,
        amounts: [],
        fields: {
          title: pattern?.title ?? t('Saved pattern'),
          status: 'active',
          sourceProjectId: projectId,
          startedOn: null,
          yarns: [],
          counters,
        },
      },
    };
    writes.push(write);
    selectedIds[entryId] = counters[selectedIndex].id;
  }
  slices.outbox = { ...slices.outbox, writes };
  slices.counters = { selectedIds };
}
