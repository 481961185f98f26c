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
    description:
      'Each yarn has a match in your stash, closest colors first. A card says if one runs short or differs.',
    emptyTitle: 'Nothing is ready to start',
    emptyReason:
      'No project has all its yarns in your stash, in the same weight, a similar color and enough length.',
    emptyReasonForYarn:
      'No project that could use your {{name}} has all its yarns in your stash.',
    nextMode: 'one_short',
  },
  one_short: {
    description:
      'All yarns but one have a match in your stash. A card says what to buy, and if another runs short.',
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
