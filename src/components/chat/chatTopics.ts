import {
  isStepReleased,
  type ClueSchedule,
} from '@woolgather/domain/kals/spoilers';
import { t } from '../../i18n';

/** What a KAL adds to its chat. A conversation has none. */
export interface GroupChat {
  hostId: string | null;
  /** Present in a mystery that has clues. */
  clues?: ChatClues;
}

export interface ChatClues {
  schedule: ClueSchedule;
  /** The viewer's. */
  progress: number;
  isWithheld: (stepId: string | null) => boolean;
}

/** Names a clue by its number, since its title may be withheld. */
export function getTopicLabel(
  { schedule }: ChatClues,
  stepId: string | null,
): string {
  if (stepId === null) {
    return t('General');
  }
  const index = schedule.steps.findIndex(step => step.id === stepId);
  return index === -1
    ? t('Removed clue')
    : t('Clue {{number}}', { number: index + 1 });
}

/** Null, which is "general", and then the released clues. */
export function listTopics({ schedule }: ChatClues): (string | null)[] {
  return [
    null,
    ...schedule.steps
      .filter(step => isStepReleased(schedule, step))
      .map(step => step.id),
  ];
}
