import {
  MAX_REMINDER_LENGTH,
  MAX_REMINDERS,
  reminderInputSchema,
} from '@woolgather/domain/notebook/counter-requests';
import type {
  CounterUnit,
  Reminder,
} from '@woolgather/domain/notebook/records';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatSchedule,
  UNIT_SENTENCES,
} from '../../components/counters/counterText';
import {
  Button,
  Field,
  FieldRow,
  FormNumberField,
  FormTextField,
  ListGroup,
  ListRow,
  Sheet,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';

interface ReminderSheetProps {
  unit: CounterUnit;
  /** Undefined for a new reminder. */
  reminder: Reminder | undefined;
  /** Receives no reminder for a removal. */
  onSave: (...reminders: Reminder[]) => void;
  onClose: () => void;
}

function ReminderSheet({
  unit,
  reminder,
  onSave,
  onClose,
}: ReminderSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useSchemaForm(
    reminderInputSchema,
    reminder ?? { text: '', interval: null, occurrenceCount: null },
  );
  const { firstCount, suffix } = UNIT_SENTENCES[unit];

  const handleSave = handleSubmit(values =>
    values.interval === null && (values.occurrenceCount ?? 1) > 1
      ? setError('interval', { message: t('Say how often') })
      : onSave(values),
  );

  return (
    <Sheet
      visible
      title={reminder ? t('Edit reminder') : t('New reminder')}
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {reminder && (
            <Button
              label={t('Remove')}
              variant="secondary"
              className="grow"
              onPress={() => onSave()}
            />
          )}
          <Button label={t('Done')} className="grow-[3]" onPress={handleSave} />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('Remind me to')}
        placeholder={t('Decrease')}
        maxCharacters={MAX_REMINDER_LENGTH}
      />
      <FormNumberField
        control={control}
        name="firstCount"
        label={t(firstCount)}
        inputMode="numeric"
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="interval"
          label={t('Then every')}
          suffix={t(suffix)}
          inputMode="numeric"
          optional
        />
        <FormNumberField
          control={control}
          name="occurrenceCount"
          label={t('Times in all')}
          inputMode="numeric"
          optional
        />
      </FieldRow>
    </Sheet>
  );
}

interface RemindersFieldProps {
  unit: CounterUnit;
  value: Reminder[];
  onChange: (reminders: Reminder[]) => void;
}

export function RemindersField({
  unit,
  value: reminders,
  onChange,
}: RemindersFieldProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceReminder(index: number, replacements: Reminder[]): void {
    onChange([
      ...reminders.slice(0, index),
      ...replacements,
      ...reminders.slice(index + 1),
    ]);
    setEditedIndex(undefined);
  }

  return (
    <Field label={t('Reminders')} optional>
      <ListGroup>
        {reminders.map((reminder, index) => (
          <ListRow
            key={index}
            icon={BellIcon}
            title={reminder.text}
            subtitle={formatSchedule(reminder, unit)}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {reminders.length < MAX_REMINDERS && (
          <ListRow
            icon={PlusIcon}
            title={t('Add a reminder')}
            tone="soft"
            trailing={null}
            onPress={() => setEditedIndex(reminders.length)}
          />
        )}
      </ListGroup>
      {editedIndex !== undefined && (
        <ReminderSheet
          unit={unit}
          reminder={reminders.at(editedIndex)}
          onSave={(...replacements) =>
            replaceReminder(editedIndex, replacements)
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Field>
  );
}
