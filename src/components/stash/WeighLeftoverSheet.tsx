import { convertGramsToSkeins } from '@woolgather/domain/stash/quantity';
import { leftoverSchema } from '@woolgather/domain/stash/requests';
import { parseLength } from '@woolgather/domain/validation/numbers';
import { validateInput } from '@woolgather/domain/validation/validate';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';
import { useSubmit } from '../hooks/useSubmit';
import {
  Button,
  Card,
  FieldRow,
  FormNumberField,
  Sheet,
  Text,
  useSchemaForm,
  useSheetForm,
} from '../ui';
import { formatSkeins } from './stashText';

export interface WeighedQuantity {
  gramsPerSkein: number;
  skeins: number;
}

interface WeighLeftoverSheetProps {
  /** Any id of the yarn, under which the typed weights survive a restart. */
  yarnId: string;
  yardsPerSkein?: number | null;
  gramsPerSkein?: number | null;
  onSave: (quantity: WeighedQuantity) => unknown;
  onClose: () => void;
}

export function WeighLeftoverSheet({
  yarnId,
  yardsPerSkein,
  gramsPerSkein,
  onSave,
  onClose,
}: WeighLeftoverSheetProps): ReactElement {
  const formatLength = useFormatLength();
  const form = useSchemaForm(leftoverSchema, {
    gramsPerSkein: gramsPerSkein ?? undefined,
  });
  const closeSheet = useSheetForm(`leftover:${yarnId}`, form, onClose);
  const { control } = form;
  const { value: leftover } = validateInput(
    leftoverSchema,
    useWatch({ control }),
  );
  const skeins =
    leftover && convertGramsToSkeins(leftover.grams, leftover.gramsPerSkein);

  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    await onSave({
      gramsPerSkein: values.gramsPerSkein,
      skeins: convertGramsToSkeins(values.grams, values.gramsPerSkein),
    });
    closeSheet();
  });

  return (
    <Sheet
      visible
      title={t('Weigh a leftover')}
      onClose={closeSheet}
      footer={
        <Button
          label={t('Use this amount')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FieldRow>
        <FormNumberField
          control={control}
          name="gramsPerSkein"
          label={t('A full skein')}
          hint={t('From the ball band')}
          suffix={t('g')}
          parseText={parseLength}
        />
        <FormNumberField
          control={control}
          name="grams"
          label={t('What’s left')}
          hint={t('All of it, on the scale')}
          suffix={t('g')}
          parseText={parseLength}
        />
      </FieldRow>
      <Card aria-live="polite" className="items-center p-4">
        <Text variant="caption" tone="soft">
          {t('You have')}
        </Text>
        <Text variant="title" tone={skeins ? 'ink' : 'soft'}>
          {skeins
            ? joinFacts([
                yardsPerSkein ? formatLength(skeins * yardsPerSkein) : null,
                formatSkeins(skeins),
              ])
            : '–'}
        </Text>
      </Card>
    </Sheet>
  );
}
