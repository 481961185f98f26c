import { getDayEnd, getDayStart } from '@woolgather/domain/kals/calendar';
import { END_BEFORE_START_MESSAGE } from '@woolgather/domain/kals/requests';
import { foldText } from '@woolgather/domain/validation/text';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import type { Transaction } from '../core/database/database.ts';
import {
  ConflictError,
  InvalidInputError,
  PremiumRequiredError,
} from '../core/errors.ts';
import type { KalRow } from './kals.table.ts';
import { hasSeveralMembers } from './members.queries.ts';
import { milestones } from './milestones.table.ts';

type KalFields = Pick<
  KalRow,
  'name' | 'description' | 'startDate' | 'endDate' | 'timeZone'
>;

/** Throws `InvalidInputError` if the dates are out of order or already over. */
export function deriveKalColumns(
  { name, description, startDate, endDate, timeZone }: KalFields,
  now: Date,
): Pick<KalRow, 'searchText' | 'startsAt' | 'endsAt'> {
  const endsAt = getDayEnd(endDate, timeZone);
  if (endDate < startDate) {
    throw new InvalidInputError({ endDate: END_BEFORE_START_MESSAGE });
  }
  if (endsAt <= now) {
    throw new InvalidInputError({ endDate: 'End today or later' });
  }
  return {
    searchText: foldText(`${name}\n${description}`),
    startsAt: getDayStart(startDate, timeZone),
    endsAt,
  };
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
}
