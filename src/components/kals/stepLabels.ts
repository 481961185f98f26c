import { t } from '../../i18n';

type StepLabels = Record<
  'list' | 'add' | 'edit' | 'delete' | 'date' | 'notesHint' | 'empty',
  string
>;

/** A mystery calls its steps clues. */
export function getStepLabels({ mystery }: { mystery: boolean }): StepLabels {
  return mystery
    ? {
        list: t('Clues'),
        add: t('Add a clue'),
        edit: t('Edit clue'),
        delete: t('Delete clue'),
        date: t('Unlocks'),
        notesHint: t('Only you can read these until the clue unlocks.'),
        empty: t('No clues yet'),
      }
    : {
        list: t('Schedule'),
        add: t('Add a step'),
        edit: t('Edit step'),
        delete: t('Delete step'),
        date: t('Due'),
        notesHint: t('Only makers in the KAL can read these.'),
        empty: t('No steps yet'),
      };
}
