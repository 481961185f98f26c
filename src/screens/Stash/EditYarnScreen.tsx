import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  defineYarnEditSchema,
  type CreateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import { useState, type ReactElement } from 'react';
import type { YarnFormValues } from '../../components/stash/yarnForm';
import {
  useChangedValues,
  useFormGuard,
  useSchemaForm,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStash } from '../../hooks/useStash';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateStashYarnMutation } from '../../services/stashEndpoints';
import { StashPlaceholder } from './StashPlaceholder';
import { YarnForm } from './YarnForm';

function YarnEditor({ yarn }: { yarn: StashYarn }): ReactElement {
  const { closeScreen } = useCloseScreen();
  const [updateYarn] = useUpdateStashYarnMutation();
  const [schema] = useState(() => defineYarnEditSchema(yarn));
  const form = useSchemaForm<CreateStashYarnRequest, YarnFormValues>(
    schema,
    yarn,
  );
  const allowLeaving = useFormGuard(`yarn:${yarn.id}`, form);
  const pickChanges = useChangedValues(form);

  async function saveChanges(values: CreateStashYarnRequest): Promise<void> {
    const changes = pickChanges(values);
    // Sending a value, even unchanged, confirms its guess.
    if (yarn.colorGuessed && !form.getValues('colorGuessed')) {
      changes.colorHex = values.colorHex;
    }
    if (yarn.weightGuessed && !form.getValues('weightGuessed')) {
      changes.weight = values.weight;
    }
    await updateYarn({ id: yarn.id, changes }).unwrap();
    allowLeaving();
    closeScreen();
  }

  return (
    <YarnForm
      title={t('Edit yarn')}
      form={form}
      actions={[{ label: t('Save changes'), onSubmit: saveChanges }]}
    />
  );
}

export function EditYarnScreen({
  route,
}: ScreenProps<'EditStashYarn'>): ReactElement {
  const stash = useStash();
  const yarn = stash.yarns?.find(({ id }) => id === route.params.yarnId);
  return yarn ? <YarnEditor yarn={yarn} /> : <StashPlaceholder stash={stash} />;
}
