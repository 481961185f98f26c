import {
  countDaysBetween,
  getDayEnd,
  getDayStart,
} from '@woolgather/domain/kals/calendar';
import { END_BEFORE_START_MESSAGE } from '@woolgather/domain/kals/requests';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import type { Transaction } from '../core/database/database.ts';
import {
  ConflictError,
  InvalidInputError,
  PremiumRequiredError,
} from '../core/errors.ts';
import { kalDraws } from './draws.table.ts';
import type { VisibleKal } from './kal-access.ts';
import { buildKalSearchText } from './kal-search.ts';
import type { KalRow } from './kals.table.ts';
import { hasSeveralMembers } from './members.queries.ts';
import { milestones } from './milestones.table.ts';
import { listSchedule } from './steps.queries.ts';

type KalFields = Pick<
  KalRow,
  'name' | 'description' | 'startDate' | 'endDate' | 'timeZone'
> &
  Partial<Pick<KalRow, 'finishByDate'>>;

/** Throws `InvalidInputError` if the dates are out of order or already over. */
export function deriveKalColumns(
  { name, description, startDate, endDate, finishByDate, timeZone }: KalFields,
  now: Date,
): Pick<KalRow, 'searchText' | 'startsAt' | 'endsAt'> {
  const endsAt = getDayEnd(endDate, timeZone);
  if (endDate < startDate) {
    throw new InvalidInputError({ endDate: END_BEFORE_START_MESSAGE });
  }
  if (endsAt <= now) {
    throw new InvalidInputError({ endDate: 'End today or later' });
  }
  if (finishByDate && (finishByDate < startDate || finishByDate > endDate)) {
    throw new InvalidInputError({
      finishByDate: 'Choose a day within the KAL’s dates',
    });
  }
  return {
    searchText: buildKalSearchText(name, description),
    startsAt: getDayStart(startDate, timeZone),
    endsAt,
  };
}

/**
 * The days by which a new start moves the whole schedule. Correcting the start of a KAL under way moves nothing,
 * unless a step would then come before it.
 */
export async function getScheduleShiftDays(
  transaction: Transaction,
  kal: VisibleKal,
  startDate: string = kal.startDate,
): Promise<number> {
  const [firstStep] = await listSchedule(transaction, kal.id);
  const movesSchedule =
    startDate > kal.today ||
    (startDate === kal.today && kal.status === 'upcoming') ||
    (firstStep !== undefined && firstStep.date < startDate);
  return movesSchedule ? countDaysBetween(kal.startDate, startDate) : 0;
}

export function assertCanHost(
  viewer: Viewer,
  kal: Pick<KalRow, 'premiumOnly'>,
): void {
  if (kal.premiumOnly && !viewer.premium) {
    throw new PremiumRequiredError('Hosting a Premium KAL needs Premium');
  }
}

/** Refuses an edit that would take something from members who have already joined. */
export async function assertEditAllowed(
  transaction: Transaction,
  previous: KalRow,
  updated: KalRow,
  now: Date,
): Promise<void> {
  if (
    updated.premiumOnly &&
    !previous.premiumOnly &&
    hasSeveralMembers(previous)
  ) {
    throw new ConflictError(
      'kal_has_members',
      'A KAL can’t become Premium only after others have joined',
    );
  }
  if (
    updated.startsAt > now &&
    (await transaction.$count(milestones, eq(milestones.kalId, previous.id))) >
      0
  ) {
    throw new InvalidInputError({
      startDate: 'Makers have posted milestones, so start today or earlier',
    });
  }
  if (
    updated.finishByDate !== previous.finishByDate &&
    (await transaction.$count(kalDraws, eq(kalDraws.kalId, previous.id))) > 0
  ) {
    throw new InvalidInputError({
      finishByDate: 'A prize has been drawn, so this date stays',
    });
  }
}
