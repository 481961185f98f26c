import { CRAFT_LABELS, type Craft } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import { MAX_TITLE_LENGTH } from '@woolgather/domain/projects/requests';
import { memo, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { CategoryField } from '../../components/projects/CategoryField';
import { NeedleField } from '../../components/projects/NeedleFields';
import {
  createOptions,
  Field,
  FieldRow,
  FormSegmentedField,
  FormTextField,
  SegmentedControl,
  useNumberBinding,
} from '../../components/ui';
import { t } from '../../i18n';
import type { DetailsForm } from './usePublishForm';

type ControlProps = Pick<DetailsForm, 'control'>;

function FormNeedleField({
  control,
  craft,
}: ControlProps & { craft: Craft }): ReactElement {
  return (
    <NeedleField
      craft={craft}
      {...useNumberBinding({ control, name: 'needleMm' })}
    />
  );
}

function FormCategoryField({ control }: ControlProps): ReactElement {
  const { field } = useController({ control, name: 'category' });
  return <CategoryField value={field.value} onChange={field.onChange} />;
}

export const DetailFields = memo(function DetailFieldsContent({
  form,
}: {
  form: DetailsForm;
}): ReactElement {
  const { control } = form;
  const { field: craftField } = useController({ control, name: 'craft' });
  const { errors } = useFormState({ control, name: 'difficulty' });

  // The allowed sizes depend on the craft.
  function handleCraftChange(craft: Craft): void {
    craftField.onChange(craft);
    form.trigger('otherNeedlesMm');
    if (form.getValues('needleMm') !== null) {
      form.trigger('needleMm');
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('Title')}
        placeholder={t('What did you make?')}
        maxCharacters={MAX_TITLE_LENGTH}
      />
      <FormCategoryField control={control} />
      <FormSegmentedField
        control={control}
        name="difficulty"
        label={t('Difficulty')}
        options={createOptions(DIFFICULTY_LABELS)}
        error={errors.difficulty && t('Choose a difficulty')}
      />
      <FieldRow>
        <Field label={t('Craft')}>
          <SegmentedControl
            label={t('Craft')}
            options={createOptions(CRAFT_LABELS)}
            value={craftField.value}
            onChange={handleCraftChange}
          />
        </Field>
        <FormNeedleField control={control} craft={craftField.value} />
      </FieldRow>
    </>
  );
});
