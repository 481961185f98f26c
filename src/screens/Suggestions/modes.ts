import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';

export const MODE_LABELS: Record<SuggestionMode, string> = {
  ready: 'Ready',
  one_short: 'One yarn short',
  any_color: 'Any color',
};

interface ModeText {
  description: string;
  emptyTitle: string;
  emptyReason: string;
  /** Takes `{{name}}`, the yarn that the suggestions must use. */
  emptyReasonForYarn: string;
  nextMode?: SuggestionMode;
}

export const MODE_TEXTS: Record<SuggestionMode, ModeText> = {
  ready: {
    description: 'You have every yarn. The closest colors come first.',
    emptyTitle: 'Nothing is ready to start',
    emptyReason:
      'No project has all its yarns in your stash, in the same weight, a similar color and enough length.',
    emptyReasonForYarn:
      'No project that could use your {{name}} has all its yarns in your stash.',
    nextMode: 'one_short',
  },
  one_short: {
    description: 'Buy one yarn, and your stash covers the rest.',
    emptyTitle: 'Nothing is one yarn short',
    emptyReason: 'No project has all but one of its yarns in your stash.',
    emptyReasonForYarn:
      'No project that could use your {{name}} is missing just one yarn.',
    nextMode: 'any_color',
  },
  any_color: {
    description: 'You have the weight and the length, in your own colors.',
    emptyTitle: 'Not enough yarn yet',
    emptyReason:
      'Every project needs another weight, or more length, than your stash has.',
    emptyReasonForYarn:
      'No project that your stash could make has a use for the weight and length of your {{name}}.',
  },
};
