import { formatDay } from '@woolgather/domain/kals/calendar';
import {
  applyEntryChange,
  getEntryMove,
} from '@woolgather/domain/notebook/entry-changes';
import type {
  CreateEntryRequest,
  EntryChange,
} from '@woolgather/domain/notebook/requests';
import { proposeCategory } from '@woolgather/domain/projects/category-proposal';
import { v4 as createUuid } from 'uuid';
import { t } from '../../i18n';
import type { AppThunk } from '../createAppStore';
import { queueWrite } from '../outbox/outboxThunks';
import { selectNotebookEntry, selectOpenEntries } from './entrySelectors';
import { NO_YARN, predictAmounts } from './predictAmounts';

function assignIds<Item extends { id?: string }>(
  items: Item[] | undefined,
): Item[] | undefined {
  return items?.map(item => ({ ...item, id: item.id ?? createUuid() }));
}

/** Returns the new entry's id. Without `counters` it gets one, for rows. */
export function createNotebookEntry({
  id: entryId = createUuid(),
  status = 'queued',
  yarns = [],
  counters = [{ name: t('Rows') }],
  ...details
}: CreateEntryRequest): AppThunk<string> {
  return (dispatch, getState) => {
    const lastPosition = selectOpenEntries(getState()).reduce(
      (position, entry) => Math.max(position, entry.queuePosition),
      0,
    );
    const fields = {
      craft: getState().preferences.craft,
      category: proposeCategory(details.title),
      startedOn: status === 'active' ? formatDay(new Date()) : null,
      queuePosition: lastPosition + 1,
      ...details,
      status,
      yarns: assignIds(yarns),
      counters: assignIds(counters),
    };
    const amounts = predictAmounts(getState(), NO_YARN, { status, yarns });
    dispatch(
      queueWrite('entryCreation', { entryId, fields, amounts }, entryId),
    );
    return entryId;
  };
}

/** A change of status brings its dates, by the phone's own day. */
export function changeNotebookEntry(
  entryId: string,
  fields: EntryChange,
): AppThunk {
  return (dispatch, getState) => {
    const entry = selectNotebookEntry(getState(), entryId);
    if (!entry) {
      return;
    }
    const now = new Date();
    const change = {
      ...(fields.status && getEntryMove(entry, fields.status, formatDay(now))),
      ...fields,
      yarns: assignIds(fields.yarns),
      addedYarns: assignIds(fields.addedYarns),
      addedCounters: assignIds(fields.addedCounters),
    };
    const expectedEntry = applyEntryChange(entry, change, {
      now: now.toISOString(),
      createId: createUuid,
    });
    const amounts = predictAmounts(getState(), entry, expectedEntry);
    dispatch(
      queueWrite('entryUpdate', { entryId, change, expectedEntry, amounts }),
    );
  };
}

export function deleteNotebookEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const entry = selectNotebookEntry(getState(), entryId);
    const amounts =
      entry && entry.status !== 'finished'
        ? predictAmounts(getState(), entry, NO_YARN)
        : [];
    dispatch(queueWrite('entryDeletion', { entryId, amounts }));
  };
}
