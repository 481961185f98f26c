import { t } from '../../i18n';

type StepLabels = Record<
  | 'list'
  | 'add'
  | 'addRun'
  | 'finish'
  | 'titleHint'
  | 'edit'
  | 'delete'
  | 'date'
  | 'notesHint'
  | 'empty',
  string
>;

/** A mystery calls its steps clues. */
export function getStepLabels({ mystery }: { mystery: boolean }): StepLabels {
  return mystery
    ? {
        list: t('Clues'),
        add: t('Add a clue'),
        addRun: t('Add a run of clues'),
        finish: t('I finished this clue'),
        titleHint: t('Others see only its number until it unlocks.'),
        edit: t('Edit clue'),
        delete: t('Delete clue'),
        date: t('Unlocks'),
        notesHint: t('Only you can read these until the clue unlocks.'),
        empty: t('No clues yet'),
      }
    : {
        list: t('Schedule'),
        add: t('Add a step'),
        addRun: t('Add a run of steps'),
        finish: t('I finished this step'),
        titleHint: t(
          'Everyone can see the title and date, also before joining.',
        ),
        edit: t('Edit step'),
        delete: t('Delete step'),
        date: t('Due'),
        notesHint: t('Only makers in the KAL can read these.'),
        empty: t('No steps yet'),
      };
}
