import { addDaysToDay } from '@woolgather/domain/kals/calendar';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalDetail } from '@woolgather/domain/kals/records';
import type { CreateStepRequest } from '@woolgather/domain/kals/requests';
import { v4 as createUuid } from 'uuid';
import { formatStepNumber } from '../../components/kals/stepText';

const DAYS_BETWEEN_STEPS = 7;
const PERCENT_BETWEEN_STEPS = 25;

/** Continues the schedule a week after its last step. A mystery's first clue opens on the start date. */
export function proposeStep(kal: KalDetail): CreateStepRequest {
  const lastStep = kal.steps.at(-1);
  const dayCount = kal.mystery && !lastStep ? 0 : DAYS_BETWEEN_STEPS;
  const date = addDaysToDay(lastStep?.date ?? kal.startDate, dayCount);
  return {
    id: createUuid(),
    title: kal.mystery ? formatStepNumber(kal, kal.steps.length) : '',
    notes: '',
    date: date < kal.endDate ? date : kal.endDate,
    targetPercent: Math.min(
      (lastStep?.targetPercent ?? 0) + PERCENT_BETWEEN_STEPS,
      COMPLETE_PERCENT,
    ),
    photoUrls: [],
    patternFileId: null,
  };
}
