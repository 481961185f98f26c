import { lacksFiber } from '@woolgather/domain/stash/lines';
import {
  sharedValuesSchema,
  type SharedValues,
} from '@woolgather/domain/stash/requests';
import { parseLength } from '@woolgather/domain/validation/numbers';
import { Fragment, type ReactElement } from 'react';
import { t } from '../../i18n';
import { useSubmit } from '../hooks/useSubmit';
import {
  Button,
  Field,
  FieldRow,
  FormNumberField,
  FormTextField,
  Sheet,
  Text,
  useSchemaForm,
  useSheetForm,
} from '../ui';
import {
  FormFiberField,
  FormLengthField,
  FormWeightField,
} from '../yarn/FormYarnFields';
import { LengthUnitControl } from '../yarn/LengthUnitControl';
import type { YarnFormValues } from './yarnForm';

export type SharedField = keyof SharedValues;

const EMPTY_VALUES: Pick<YarnFormValues, SharedField> = {
  weight: null,
  fiber: {},
  yardsPerSkein: null,
  gramsPerSkein: null,
  skeins: null,
  brand: '',
  name: '',
  location: '',
  shop: '',
};

const formSchema = sharedValuesSchema.fork(Object.keys(EMPTY_VALUES), schema =>
  schema.empty([null, '']),
);

interface SharedValuesSheetProps {
  /** What is typed is kept under this key across restarts. */
  formKey: string;
  title: string;
  message: string;
  submitLabel: string;
  fields: readonly SharedField[];
  initialValues?: SharedValues;
  /** Receives only the fields that are filled in. */
  onSubmit: (values: SharedValues) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for values that apply to many yarns. */
export function SharedValuesSheet({
  formKey,
  title,
  message,
  submitLabel,
  fields,
  initialValues,
  onSubmit,
  onClose,
}: SharedValuesSheetProps): ReactElement {
  const form = useSchemaForm<SharedValues, typeof EMPTY_VALUES>(formSchema, {
    ...EMPTY_VALUES,
    ...initialValues,
  });
  const closeSheet = useSheetForm(formKey, form, onClose);
  const {
    control,
    formState: { isDirty },
  } = form;

  const { submitForm, isSubmitting } = useSubmit(
    form,
    async ({ fiber = {}, ...values }) => {
      await onSubmit(lacksFiber({ fiber }) ? values : { ...values, fiber });
      closeSheet();
    },
  );

  const inputs: Record<SharedField, ReactElement> = {
    weight: <FormWeightField control={control} name="weight" />,
    fiber: <FormFiberField control={control} name="fiber" />,
    yardsPerSkein: (
      <FieldRow>
        <FormLengthField
          control={control}
          name="yardsPerSkein"
          label={t('Length per skein')}
        />
        <Field label={t('Unit')}>
          <LengthUnitControl />
        </Field>
      </FieldRow>
    ),
    gramsPerSkein: (
      <FormNumberField
        control={control}
        name="gramsPerSkein"
        label={t('Skein size')}
        suffix={t('g')}
        parseText={parseLength}
      />
    ),
    skeins: (
      <FormNumberField control={control} name="skeins" label={t('Skeins')} />
    ),
    brand: (
      <FormTextField
        control={control}
        name="brand"
        label={t('Brand')}
        autoCapitalize="words"
      />
    ),
    name: (
      <FormTextField
        control={control}
        name="name"
        label={t('Yarn name')}
        autoCapitalize="words"
      />
    ),
    location: (
      <FormTextField control={control} name="location" label={t('Kept in')} />
    ),
    shop: (
      <FormTextField
        control={control}
        name="shop"
        label={t('Shop')}
        autoCapitalize="words"
      />
    ),
  };

  return (
    <Sheet
      visible
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={closeSheet}
      footer={
        <Button
          label={submitLabel}
          disabled={!isDirty}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text tone="soft">{message}</Text>
      {fields.map(field => (
        <Fragment key={field}>{inputs[field]}</Fragment>
      ))}
    </Sheet>
  );
}
