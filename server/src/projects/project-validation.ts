import { isFutureDay } from '@woolgather/domain/projects/listing-date';
import { getNeedleError } from '@woolgather/domain/projects/needles';
import { InvalidInputError } from '../core/errors.ts';
import type { ProjectRow } from './projects.table.ts';

export function assertNeedlesFitCraft({
  craft,
  needleMm,
  otherNeedlesMm,
}: Pick<ProjectRow, 'craft' | 'needleMm' | 'otherNeedlesMm'>): void {
  for (const [index, size] of [needleMm, ...otherNeedlesMm].entries()) {
    const error = getNeedleError(craft, size);
    if (error) {
      const field = index === 0 ? 'needleMm' : `otherNeedlesMm.${index - 1}`;
      throw new InvalidInputError({ [field]: error });
    }
  }
}

export function assertAlreadyFinished(
  finishedOn: string | null | undefined,
  now: Date,
): void {
  if (finishedOn && isFutureDay(finishedOn, now)) {
    throw new InvalidInputError({
      finishedOn: 'Choose today or an earlier day',
    });
  }
}
