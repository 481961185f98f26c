import { findSameLot } from '@woolgather/domain/stash/identity';
import {
  createStashYarnSchema,
  type CreateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import { useEffect, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import type { YarnFormValues } from '../../components/stash/yarnForm';
import { showToast, useFormGuard, useSchemaForm } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useSameLotPrompt } from './useSameLotPrompt';
import { useSaveNewYarn } from './useSaveNewYarn';
import { YarnForm } from './YarnForm';

/** Takes from `template` what every color of a yarn has in common. */
function createFormValues(
  template: Partial<YarnFormValues> = {},
): YarnFormValues {
  return {
    id: createUuid(),
    brand: template.brand ?? '',
    name: template.name ?? '',
    weight: template.weight ?? null,
    fiber: template.fiber ?? {},
    yardsPerSkein: template.yardsPerSkein ?? null,
    gramsPerSkein: template.gramsPerSkein ?? null,
    location: template.location ?? '',
    price: '',
    shop: '',
    purchasedOn: null,
    weightGuessed: false,
    colorPattern: 'solid',
    extraColorHexes: [],
    colorHex: null,
    colorName: '',
    colorGuessed: false,
    skeins: 1,
    dyeLot: '',
    notes: '',
    photoUrl: null,
  };
}

export function AddYarnScreen({
  route,
}: ScreenProps<'AddStashYarn'>): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { haptics } = useDevice();
  const { yarns = [] } = useStash();
  const saveNewYarn = useSaveNewYarn();
  const { askAboutSameLot, sameLotSheet } = useSameLotPrompt();
  const [initialValues, setInitialValues] = useState(() =>
    createFormValues(route.params?.template),
  );
  const form = useSchemaForm<CreateStashYarnRequest, YarnFormValues>(
    createStashYarnSchema,
    initialValues,
  );

  // Resetting during a submission would leave the new form marked as submitted.
  useEffect(() => form.reset(initialValues), [form, initialValues]);
  const allowLeaving = useFormGuard(
    `new-yarn:${route.params?.template?.id ?? ''}`,
    form,
  );

  /** Resolves to false if the member cancels. */
  async function saveYarn(yarn: CreateStashYarnRequest): Promise<boolean> {
    const sameLot = findSameLot(yarns, yarn);
    const choice = sameLot && (await askAboutSameLot(sameLot, yarn.skeins));
    if (choice === 'cancel') {
      return false;
    }
    const id = yarn.id!;
    await saveNewYarn(
      { ...yarn, id },
      sameLot && choice === 'combine' ? sameLot.id : id,
    );
    haptics.trigger('success');
    showToast(t('{{title}} is in your stash', { title: yarn.colorName }), {
      tone: 'success',
    });
    return true;
  }

  async function saveAndContinue(yarn: CreateStashYarnRequest): Promise<void> {
    if (await saveYarn(yarn)) {
      const { price = '', shop = '', purchasedOn = null } = yarn;
      setInitialValues({ ...createFormValues(yarn), price, shop, purchasedOn });
    }
  }

  async function saveAndClose(yarn: CreateStashYarnRequest): Promise<void> {
    if (await saveYarn(yarn)) {
      allowLeaving();
      closeScreen();
    }
  }

  return (
    <YarnForm
      title={t('Add a yarn')}
      form={form}
      actions={[
        {
          label: t('Save + another color'),
          variant: 'secondary',
          onSubmit: saveAndContinue,
        },
        { label: t('Save yarn'), onSubmit: saveAndClose },
      ]}
    >
      {sameLotSheet}
    </YarnForm>
  );
}
