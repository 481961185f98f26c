import type { CreateCounterRequest } from './counter-requests.ts';
import { applyCountDeltas, getGoalProgress } from './counters.ts';
import type { Counter, EntryContent, EntryYarn } from './records.ts';
import type {
  CreateEntryRequest,
  EntryChange,
  EntryYarnInput,
} from './requests.ts';
import type { EntryStatus } from './statuses.ts';

// The server stores what these functions return, and the app shows it while a change waits to be sent.

export interface ChangeContext {
  /** An ISO 8601 timestamp. */
  now: string;
  /** Called for a yarn or counter that has no id. */
  createId: () => string;
}

type EntryMove = Pick<EntryContent, 'status' | 'startedOn' | 'finishedOn'>;

const EMPTY_CONTENT: Omit<EntryContent, 'statusChangedAt'> = {
  title: '',
  status: 'queued',
  craft: 'knit',
  category: null,
  audience: null,
  techniques: [],
  difficulty: null,
  needleMm: null,
  otherNeedlesMm: [],
  heldWeight: null,
  patternName: '',
  patternDesigner: '',
  patternUrl: '',
  size: '',
  gauge: '',
  recipient: '',
  startedOn: null,
  finishBy: null,
  finishedOn: null,
  progress: 0,
  queuePosition: 0,
  sourceProjectId: null,
  kalId: null,
  patternFileId: null,
  yarns: [],
  counters: [],
  workedAt: null,
};

/** As a spread, except that an undefined value in `changes` leaves the field as it is. */
function mergeFields<Fields extends object>(
  fields: Fields,
  changes: Partial<NoInfer<Fields>> = {},
): Fields {
  const definedEntries = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return { ...fields, ...Object.fromEntries(definedEntries) };
}

/** Ignores an addition whose id is in the list, and an edit or removal whose id is not. */
function changeList<Item extends { id: string }>(
  items: Item[],
  edits: (Partial<Item> & { id: string })[] = [],
  removedIds: string[] = [],
): Item[] {
  return items
    .filter(
      ({ id }, index) =>
        items.findIndex(item => item.id === id) === index &&
        !removedIds.includes(id),
    )
    .map(item =>
      edits.filter(({ id }) => id === item.id).reduce<Item>(mergeFields, item),
    );
}

function createYarn(input: EntryYarnInput, createId: () => string): EntryYarn {
  return {
    id: input.id ?? createId(),
    weight: input.weight,
    colorHex: input.colorHex,
    colorName: input.colorName ?? '',
    name: input.name ?? '',
    fiber: input.fiber ?? {},
    heldTogether: input.heldTogether ?? false,
    yardsNeeded: input.yardsNeeded,
    stashYarnId: input.stashYarnId ?? null,
    weighings: input.weighings ?? [],
  };
}

function createCounter(
  input: CreateCounterRequest,
  createId: () => string,
): Counter {
  return {
    id: input.id ?? createId(),
    name: input.name,
    count: input.count ?? 0,
    unit: input.unit ?? 'row',
    goal: input.goal ?? null,
    drivesProgress: input.drivesProgress ?? false,
    repeatLength: input.repeatLength ?? null,
    linkedCounterId: input.linkedCounterId ?? null,
    reminders: input.reminders ?? [],
  };
}

function removeBrokenLinks(counters: Counter[]): Counter[] {
  return counters.map(counter =>
    counter.linkedCounterId === null ||
    counters.some(
      other => other !== counter && other.id === counter.linkedCounterId,
    )
      ? counter
      : { ...counter, linkedCounterId: null },
  );
}

/** The status and dates that `entry` has after moving to `status` on `today`. */
export function getEntryMove(
  entry: EntryMove,
  status: EntryStatus,
  today: string,
): EntryMove {
  if (status === entry.status) {
    return { status, startedOn: entry.startedOn, finishedOn: entry.finishedOn };
  }
  const startedOn = entry.startedOn ?? (status === 'active' ? today : null);
  return {
    status,
    startedOn: status === 'queued' ? null : startedOn,
    finishedOn: status === 'finished' ? today : null,
  };
}

export function applyEntryChange<Entry extends EntryContent>(
  entry: Entry,
  change: Omit<EntryChange, 'changeId'>,
  { now, createId }: ChangeContext,
): Entry {
  const {
    status = entry.status,
    yarns: replacementYarns,
    addedYarns = [],
    editedYarns,
    removedYarnIds,
    addedCounters = [],
    editedCounters,
    removedCounterIds,
    countDeltas = [],
    ...details
  } = change;
  const yarns = changeList(
    [
      ...(replacementYarns?.map(yarn => createYarn(yarn, createId)) ??
        entry.yarns),
      ...addedYarns.map(yarn => createYarn(yarn, createId)),
    ],
    editedYarns,
    removedYarnIds,
  );
  const listedCounters = changeList(
    [
      ...entry.counters,
      ...addedCounters.map(counter => createCounter(counter, createId)),
    ],
    editedCounters,
    removedCounterIds,
  );
  const counters = applyCountDeltas(
    removeBrokenLinks(listedCounters),
    countDeltas,
  );
  // A progress set by hand or by a milestone stands until the goals' own percentage moves.
  const goalProgress = getGoalProgress(counters);
  const hasGoalMoved =
    goalProgress !== null && goalProgress !== getGoalProgress(entry.counters);
  const wasWorkedOn = countDeltas.length > 0 || details.progress !== undefined;
  const content: EntryContent = {
    ...entry,
    ...getEntryMove(entry, status, now.slice(0, 'YYYY-MM-DD'.length)),
    yarns,
    counters,
    progress: hasGoalMoved ? goalProgress : entry.progress,
    statusChangedAt: status === entry.status ? entry.statusChangedAt : now,
    workedAt: wasWorkedOn ? now : entry.workedAt,
  };
  return { ...entry, ...mergeFields(content, details) };
}

export function createEntryContent(
  { counters, ...fields }: Omit<CreateEntryRequest, 'id'>,
  context: ChangeContext,
): EntryContent {
  return applyEntryChange(
    { ...EMPTY_CONTENT, statusChangedAt: context.now },
    { ...fields, addedCounters: counters },
    context,
  );
}
