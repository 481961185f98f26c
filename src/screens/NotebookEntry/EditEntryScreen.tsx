import { useNavigation } from '@react-navigation/native';
import { formatDay } from '@woolgather/domain/kals/calendar';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import {
  entryDetailsSchema,
  MAX_RECIPIENT_LENGTH,
} from '@woolgather/domain/notebook/requests';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import {
  MAX_SIZE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@woolgather/domain/projects/requests';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormDayField } from '../../components/FormDayField';
import { CategoryField } from '../../components/projects/CategoryField';
import { GaugeField } from '../../components/projects/GaugeField';
import {
  NeedleField,
  OtherNeedlesField,
} from '../../components/projects/NeedleFields';
import { PatternCreditFields } from '../../components/projects/PatternCreditFields';
import {
  Button,
  createOptions,
  FieldRow,
  FormSegmentedField,
  FormTextField,
  Header,
  ScrollScreen,
  useChangedValues,
  useFormGuard,
  useNumberBinding,
  useSchemaForm,
} from '../../components/ui';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';
import { EntryLoader } from './EntryLoader';

function EntryForm({ entry }: { entry: NotebookEntry }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(entryDetailsSchema, entry);
  const { control } = form;
  const allowLeaving = useFormGuard(`entry:${entry.id}`, form);
  const getChangedValues = useChangedValues(form);
  const craft = useWatch({ control, name: 'craft' }) ?? entry.craft;
  const needleField = useNumberBinding({ control, name: 'needleMm' });
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: otherNeedlesField } = useController({
    control,
    name: 'otherNeedlesMm',
  });
  const today = formatDay(new Date());

  const handleSave = form.handleSubmit(values => {
    dispatch(changeNotebookEntry(entry.id, getChangedValues(values)));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScrollScreen
      header={<Header variant="close" title={t('Edit entry')} />}
      footer={<Button label={t('Save entry')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('Title')}
        maxCharacters={MAX_TITLE_LENGTH}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="recipient"
          label={t('For')}
          placeholder={t('Me')}
          optional
          autoCapitalize="words"
          maxCharacters={MAX_RECIPIENT_LENGTH}
        />
        <FormTextField
          control={control}
          name="size"
          label={t('Size')}
          optional
          maxCharacters={MAX_SIZE_LENGTH}
        />
      </FieldRow>
      {entry.status !== 'queued' && (
        <FormDayField
          control={control}
          name="startedOn"
          label={t('Started on')}
          optional
          maxDay={today}
        />
      )}
      {entry.status === 'finished' ? (
        <FormDayField
          control={control}
          name="finishedOn"
          label={t('Finished on')}
          optional
          maxDay={today}
        />
      ) : (
        <FormDayField
          control={control}
          name="finishBy"
          label={t('Finish by')}
          optional
        />
      )}
      <CategoryField
        value={categoryField.value}
        onChange={categoryField.onChange}
      />
      <FieldRow>
        <FormSegmentedField
          control={control}
          name="craft"
          label={t('Craft')}
          options={createOptions(CRAFT_LABELS)}
        />
        <NeedleField craft={craft} {...needleField} />
      </FieldRow>
      <OtherNeedlesField
        craft={craft}
        value={otherNeedlesField.value}
        onChange={otherNeedlesField.onChange}
      />
      <GaugeField control={control} />
      <PatternCreditFields control={control} />
    </ScrollScreen>
  );
}

export function EditEntryScreen({
  route,
}: ScreenProps<'EditEntry'>): ReactElement {
  return (
    <EntryLoader entryId={route.params.entryId}>
      {entry => <EntryForm entry={entry} />}
    </EntryLoader>
  );
}
