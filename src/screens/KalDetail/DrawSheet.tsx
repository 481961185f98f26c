import {
  createDrawSchema,
  MAX_PRIZE_LENGTH,
} from '@woolgather/domain/kals/requests';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSubmit } from '../../components/hooks/useSubmit';
import {
  Button,
  FormTextField,
  Sheet,
  Text,
  useSchemaForm,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useDrawPrizeMutation } from '../../services/kalEndpoints';

export function DrawSheet({
  kalId,
  onClose,
}: {
  kalId: string;
  onClose: () => void;
}): ReactElement {
  const { haptics } = useDevice();
  const form = useSchemaForm(createDrawSchema, { id: createUuid(), prize: '' });
  const [drawPrize] = useDrawPrizeMutation();
  const { submitForm, isSubmitting } = useSubmit(form, async values => {
    await drawPrize({ ...values, kalId }).unwrap();
    haptics.trigger('success');
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('Draw a prize')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('Draw and announce')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="prize"
        label={t('Prize')}
        placeholder={t('Two skeins of sock yarn')}
        maxCharacters={MAX_PRIZE_LENGTH}
      />
      <Text variant="label" tone="soft">
        {t(
          'Woolgather picks at random among those who finished in time, leaving out you and earlier winners. Everyone is told, and a draw can’t be undone.',
        )}
      </Text>
    </Sheet>
  );
}
