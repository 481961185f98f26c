import { MAX_COUNTERS } from '@woolgather/domain/notebook/counter-requests';
import type { RowBar } from '@woolgather/domain/readings/records';
import { barSettingsSchema } from '@woolgather/domain/readings/requests';
import { changeBar, getRowIndex } from '@woolgather/domain/readings/row-bar';
import { SelectionIcon } from 'phosphor-react-native/src/icons/Selection';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  Button,
  Chip,
  Field,
  FormNumberField,
  FormSegmentedField,
  ListGroup,
  ListRow,
  Sheet,
  showUndoToast,
  useSchemaForm,
} from '../../../components/ui';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { counterSelected } from '../../../store/notebook/countersSlice';
import { changeNotebookEntry } from '../../../store/notebook/entryThunks';
import type { ReaderSession } from '../useReaderSession';
import type { PageTools } from './usePageTools';

interface BarSheetProps {
  bar: RowBar;
  session: ReaderSession;
  tools: PageTools;
}

export function BarSheet({
  bar,
  session: { entry, startEntry, changeReading },
  tools,
}: BarSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [newCounterId] = useState(() => createUuid());
  const counters = entry?.counters ?? [];
  const { control, formState, handleSubmit } = useSchemaForm(
    barSettingsSchema,
    {
      direction: bar.direction,
      rowCount: bar.rowCount,
      counterId: counters.find(({ id }) => id === bar.counterId)?.id ?? null,
    },
  );
  const { field: counterField } = useController({ control, name: 'counterId' });
  const choices = [
    { id: null, name: t('By hand') },
    ...counters,
    ...(counters.length < MAX_COUNTERS
      ? [{ id: newCounterId, name: t('A new counter') }]
      : []),
  ];
  const closeSheet = () => tools.setIsEditingBar(false);

  const handleSave = handleSubmit(settings => {
    const { counterId, rowCount } = settings;
    let count = counters.find(({ id }) => id === counterId)?.count ?? 0;
    if (entry && counterId === newCounterId) {
      count =
        getRowIndex(changeBar(bar, tools.count, settings), tools.count) + 1;
      const counter = {
        id: counterId,
        name: t('Chart'),
        count,
        repeatLength: rowCount,
      };
      dispatch(changeNotebookEntry(entry.id, { addedCounters: [counter] }));
    }
    if (entry && counterId) {
      dispatch(counterSelected({ entryId: entry.id, counterId }));
    }
    tools.saveBar(changeBar(bar, tools.count, settings, count));
    tools.selectTool(undefined);
    closeSheet();
  });

  function handleFit(): void {
    tools.selectTool('fit');
    closeSheet();
  }

  function handleRemove(): void {
    changeReading({ removedIds: [bar.id] });
    tools.selectTool(undefined);
    closeSheet();
    showUndoToast(t('Row bar removed'), () => tools.saveBar(bar));
  }

  return (
    <Sheet
      visible
      title={t('Row bar')}
      hasUnsavedChanges={formState.isDirty}
      onClose={closeSheet}
      footer={<Button label={t('Save')} onPress={handleSave} />}
    >
      <Field label={t('Moves with')}>
        {!entry && startEntry ? (
          <Button
            label={t('Start counting rows')}
            variant="secondary"
            onPress={startEntry}
          />
        ) : (
          <View
            role="radiogroup"
            aria-label={t('Moves with')}
            className="flex-row flex-wrap gap-x-2"
          >
            {choices.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                selected={id === counterField.value}
                onPress={() => counterField.onChange(id)}
              />
            ))}
          </View>
        )}
      </Field>
      <FormSegmentedField
        control={control}
        name="direction"
        label={t('Direction')}
        options={[
          { value: 'up', label: t('Upward') },
          { value: 'down', label: t('Downward') },
        ]}
      />
      <FormNumberField
        control={control}
        name="rowCount"
        label={t('Rows in the repeat')}
        hint={t(
          'The bar starts again after the last. Leave empty for no repeat.',
        )}
        inputMode="numeric"
      />
      <ListGroup>
        <ListRow
          icon={SelectionIcon}
          title={t('Fit to a chart')}
          onPress={handleFit}
        />
        <ListRow
          icon={TrashIcon}
          title={t('Remove the bar')}
          tone="danger"
          trailing={null}
          onPress={handleRemove}
        />
      </ListGroup>
    </Sheet>
  );
}
