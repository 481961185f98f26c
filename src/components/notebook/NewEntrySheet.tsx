import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { craftSchema } from '@woolgather/domain/projects/schemas';
import {
  MAX_TITLE_LENGTH,
  projectDetailFields,
} from '@woolgather/domain/projects/requests';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import { getFreeYards } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { defineObject } from '@woolgather/domain/validation/schema';
import { yardsSchema } from '@woolgather/domain/yarn/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import {
  Button,
  createOptions,
  FormSegmentedField,
  FormTextField,
  Sheet,
  useSchemaForm,
  useSheetForm,
} from '../ui';
import { FormLengthField } from '../yarn/FormYarnFields';
import { getStartLabel } from './entryText';
import { useStartEntry } from './useStartEntry';

const formSchema = defineObject({
  title: projectDetailFields.title,
  craft: craftSchema,
  yardsNeeded: yardsSchema.allow(0),
});

interface NewEntrySheetProps {
  /** The stash yarn to set aside. */
  yarn?: StashYarn;
  onClose: () => void;
}

export function NewEntrySheet({
  yarn,
  onClose,
}: NewEntrySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const startEntry = useStartEntry();
  const form = useSchemaForm(
    formSchema,
    {
      title: '',
      craft: usePreferences().craft,
      yardsNeeded: yarn ? getFreeYards(yarn) : 0,
    },
    'onSubmit',
  );
  const { control, formState, handleSubmit } = form;
  const closeSheet = useSheetForm(`newEntry:${yarn?.id ?? ''}`, form, onClose);
  const craft = useWatch({ control, name: 'craft' });

  const submitAs = (status: 'queued' | 'active'): (() => void) =>
    handleSubmit(({ yardsNeeded, ...details }) => {
      const yarns = yarn && [
        { ...toProjectYarn(yarn), colorHex: yarn.colorHex, yardsNeeded },
      ];
      closeSheet();
      dispatch(preferencesChanged({ craft: details.craft }));
      startEntry({ ...details, status, yarns });
    });

  return (
    <Sheet
      visible
      title={t('New entry')}
      hasUnsavedChanges={formState.isDirty}
      onClose={closeSheet}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('Add to queue')}
            variant="secondary"
            className="grow"
            onPress={submitAs('queued')}
          />
          <Button
            label={getStartLabel(craft)}
            className="grow"
            onPress={submitAs('active')}
          />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('Title')}
        placeholder={t('What are you making?')}
        maxCharacters={MAX_TITLE_LENGTH}
      />
      <FormSegmentedField
        control={control}
        name="craft"
        label={t('Craft')}
        options={createOptions(CRAFT_LABELS)}
      />
      {yarn && (
        <FormLengthField
          control={control}
          name="yardsNeeded"
          label={t('Length to set aside')}
          selectTextOnFocus
        />
      )}
    </Sheet>
  );
}
