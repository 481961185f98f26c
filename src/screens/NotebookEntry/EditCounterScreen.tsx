import { useNavigation } from '@react-navigation/native';
import {
  createCounterSchema,
  MAX_COUNTER_NAME_LENGTH,
} from '@woolgather/domain/notebook/counter-requests';
import {
  listLinkedCounters,
  listLinkEdits,
} from '@woolgather/domain/notebook/counters';
import {
  COUNTER_UNITS,
  type NotebookEntry,
} from '@woolgather/domain/notebook/records';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { UNIT_SENTENCES } from '../../components/counters/counterText';
import {
  Button,
  Card,
  FieldRow,
  FormNumberField,
  FormSegmentedField,
  FormTextField,
  Header,
  ScrollScreen,
  showUndoToast,
  ToggleRow,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { listChangedFields, pickFields } from '../../services/changedFields';
import { useAppDispatch } from '../../store/hooks';
import { counterSelected } from '../../store/notebook/countersSlice';
import { changeCounts } from '../../store/notebook/counterThunks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';
import { CounterLinkField } from './CounterLinkField';
import { EntryLoader } from './EntryLoader';
import { RemindersField } from './RemindersField';

interface CounterFormProps {
  entry: NotebookEntry;
  counterId: string | undefined;
}

function CounterForm({
  entry: { id: entryId, counters },
  counterId,
}: CounterFormProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // A new count is sent as its difference from this one, so that rows counted meanwhile on another phone still add up.
  const [counter] = useState(counters.find(({ id }) => id === counterId));
  const form = useSchemaForm(
    createCounterSchema,
    counter ?? {
      name: '',
      count: 0,
      unit: counters.at(0)?.unit ?? 'row',
      goal: null,
      drivesProgress: false,
      repeatLength: null,
      reminders: [],
    },
  );
  const { control, handleSubmit, setValue } = form;
  const [unit = 'row', goal] = useWatch({ control, name: ['unit', 'goal'] });
  const { field: progressField } = useController({
    control,
    name: 'drivesProgress',
  });
  const [initialLinkedIds] = useState(() =>
    listLinkedCounters(counters, counterId ?? '')
      .slice(1)
      .map(({ id }) => id),
  );
  const [linkedIds, setLinkedIds] = useState(initialLinkedIds);
  const hasNewLinks = linkedIds !== initialLinkedIds;
  const { field: remindersField } = useController({
    control,
    name: 'reminders',
  });
  const allowLeaving = useFormGuard(
    `counter:${counterId ?? entryId}`,
    form,
    hasNewLinks,
  );
  const countProps = {
    control,
    inputMode: 'numeric',
    suffix: t(UNIT_SENTENCES[unit].suffix),
    optional: true,
  } as const;

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  const handleSave = handleSubmit(
    ({ id = createUuid(), count = 0, ...settings }) => {
      const linkEdits = hasNewLinks
        ? listLinkEdits(counters, id, linkedIds)
        : [];
      if (counter) {
        const editedCounters = [
          ...linkEdits,
          { ...pickFields(settings, listChangedFields(counter, settings)), id },
        ];
        dispatch(changeNotebookEntry(entryId, { editedCounters }));
        dispatch(
          changeCounts(entryId, [
            { counterId: id, delta: count - counter.count },
          ]),
        );
      } else {
        dispatch(
          changeNotebookEntry(entryId, {
            addedCounters: [{ ...settings, id, count }],
            editedCounters: linkEdits,
          }),
        );
        dispatch(counterSelected({ entryId, counterId: id }));
      }
      closeForm();
    },
  );

  function handleDelete(): void {
    const addedCounters = counters.filter(({ id }) => id === counterId);
    dispatch(
      changeNotebookEntry(entryId, {
        removedCounterIds: addedCounters.map(({ id }) => id),
      }),
    );
    const editedCounters = counters.map(({ id, linkedCounterId }) => ({
      id,
      linkedCounterId,
    }));
    showUndoToast(t('Counter deleted'), () =>
      dispatch(changeNotebookEntry(entryId, { addedCounters, editedCounters })),
    );
    closeForm();
  }

  return (
    <ScrollScreen
      header={
        <Header
          variant="close"
          title={counter ? t('Edit counter') : t('New counter')}
        />
      }
      footer={<Button label={t('Save counter')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('Name')}
        placeholder={t('Left sleeve')}
        maxCharacters={MAX_COUNTER_NAME_LENGTH}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="count"
          label={t('Count')}
          inputMode="numeric"
          selectTextOnFocus
          trailing={
            counter && (
              <Button
                label={t('Reset')}
                variant="link"
                size="small"
                onPress={() =>
                  setValue('count', 0, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            )
          }
        />
        <FormSegmentedField
          control={control}
          name="unit"
          label={t('Counts')}
          options={COUNTER_UNITS.map(value => ({
            value,
            label: t(UNIT_SENTENCES[value].plural),
          }))}
        />
      </FieldRow>
      <FieldRow>
        <FormNumberField name="goal" label={t('Goal')} {...countProps} />
        <FormNumberField
          name="repeatLength"
          label={t('Repeat')}
          {...countProps}
        />
      </FieldRow>
      {Boolean(goal) && (
        <Card>
          <ToggleRow
            title={t('Drive the progress bar')}
            subtitle={t('Several such goals count together')}
            checked={Boolean(progressField.value)}
            onChange={progressField.onChange}
          />
        </Card>
      )}
      <CounterLinkField
        otherCounters={counters.filter(({ id }) => id !== counterId)}
        value={linkedIds}
        onChange={setLinkedIds}
      />
      <RemindersField
        unit={unit}
        value={remindersField.value ?? []}
        onChange={remindersField.onChange}
      />
      {counter && (
        <Button
          label={t('Delete counter')}
          variant="link"
          size="small"
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  );
}

export function EditCounterScreen({
  route,
}: ScreenProps<'EditCounter'>): ReactElement {
  const { entryId, counterId } = route.params;
  return (
    <EntryLoader entryId={entryId}>
      {entry => <CounterForm entry={entry} counterId={counterId} />}
    </EntryLoader>
  );
}
