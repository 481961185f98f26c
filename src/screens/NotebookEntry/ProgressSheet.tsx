import { getGoalProgress } from '@woolgather/domain/notebook/counters';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { progressSchema } from '@woolgather/domain/notebook/requests';
import { defineObject } from '@woolgather/domain/validation/schema';
import type { ReactElement } from 'react';
import { formatPercent } from '../../components/kals/kalText';
import {
  Button,
  Chip,
  ChipGroup,
  FormNumberField,
  Sheet,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';

const SHORTCUTS = [10, 25, 50, 75, 90];

const formSchema = defineObject({ progress: progressSchema });

interface ProgressSheetProps {
  entry: NotebookEntry;
  onClose: () => void;
}

export function ProgressSheet({
  entry,
  onClose,
}: ProgressSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useSchemaForm(formSchema, {
    progress: entry.progress,
  });

  function saveProgress(progress: number): void {
    dispatch(changeNotebookEntry(entry.id, { progress }));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('How far along are you?')}
      onClose={onClose}
      footer={
        <Button
          label={t('Save progress')}
          onPress={handleSubmit(({ progress }) => saveProgress(progress))}
        />
      }
    >
      <ChipGroup>
        {SHORTCUTS.map(percent => (
          <Chip
            key={percent}
            label={formatPercent(percent)}
            onPress={() => saveProgress(percent)}
          />
        ))}
      </ChipGroup>
      <FormNumberField
        control={control}
        name="progress"
        label={t('Progress')}
        hint={
          getGoalProgress(entry.counters) === null
            ? t('Give a counter a goal, and this moves by itself.')
            : t('A counter’s goal will move it again as you count.')
        }
        suffix="%"
        inputMode="numeric"
        selectTextOnFocus
      />
    </Sheet>
  );
}
