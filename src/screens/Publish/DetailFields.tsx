import { CRAFT_LABELS, type Craft } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import { getUsSize, NEEDLE_SIZES } from '@woolgather/domain/projects/needles';
import { MAX_TITLE_LENGTH } from '@woolgather/domain/projects/requests';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatNeedleSize } from '../../components/projects/projectText';
import {
  createOptions,
  Field,
  FieldRow,
  FormSegmentedField,
  FormTextField,
  IconButton,
  NumberField,
  SegmentedControl,
  useActionMenu,
} from '../../components/ui';
import { t } from '../../i18n';
import type { DetailsForm } from './usePublishForm';

interface NeedleFieldProps {
  control: DetailsForm['control'];
  craft: Craft;
}

function NeedleField({ control, craft }: NeedleFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'needleMm' });
  const showMenu = useActionMenu();
  const label = craft === 'crochet' ? t('Hook size') : t('Needle size');
  const usSize =
    field.value === null ? undefined : getUsSize(craft, field.value);

  function showSizes(): void {
    showMenu({
      title: label,
      actions: NEEDLE_SIZES[craft].map(({ mm }) => ({
        label: formatNeedleSize(craft, mm),
        selected: mm === field.value,
        onPress: () => field.onChange(mm),
      })),
    });
  }

  return (
    <NumberField
      label={label}
      suffix={t('mm')}
      value={field.value}
      onChange={field.onChange}
      hint={usSize && t('US {{usSize}}', { usSize })}
      error={fieldState.error?.message}
      trailing={
        <IconButton
          icon={CaretDownIcon}
          label={t('Choose a US or metric size')}
          size={16}
          tone="soft"
          onPress={showSizes}
          className="-ml-4"
        />
      }
    />
  );
}

export function DetailFields({ form }: { form: DetailsForm }): ReactElement {
  const { control } = form;
  const { field: craftField } = useController({ control, name: 'craft' });

  // The allowed sizes depend on the craft.
  function handleCraftChange(craft: Craft): void {
    craftField.onChange(craft);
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
      <FormSegmentedField
        control={control}
        name="difficulty"
        label={t('Difficulty')}
        options={createOptions(DIFFICULTY_LABELS)}
        error={form.formState.errors.difficulty && t('Choose a difficulty')}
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
        <NeedleField control={control} craft={craftField.value} />
      </FieldRow>
    </>
  );
}
