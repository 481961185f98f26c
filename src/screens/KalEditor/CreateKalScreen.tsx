import { addDaysToDay, formatDay } from '@woolgather/domain/kals/calendar';
import type { CreateKalRequest } from '@woolgather/domain/kals/requests';
import { DEFAULT_KAL_DAY_COUNT } from '@woolgather/domain/kals/schedule';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  useCreateKalMutation,
  useUpdateKalMutation,
} from '../../services/kalEndpoints';
import { KalForm } from './KalForm';

export function CreateKalScreen({
  route,
}: ScreenProps<'CreateKal'>): ReactElement {
  const { replaceScreen } = useCloseScreen();
  const { craft } = usePreferences();
  const project = route.params?.project ?? null;
  const [kalId] = useState(() => createUuid());
  const [createKal, { isError: isRetry }] = useCreateKalMutation();
  const [updateKal] = useUpdateKalMutation();
  const today = formatDay(new Date());

  async function saveKal(values: CreateKalRequest): Promise<void> {
    const { id } = await createKal(values).unwrap();
    // If only the response was lost, the KAL exists as first sent, without the edits made since.
    if (isRetry || id !== kalId) {
      await updateKal({ ...values, kalId: id }).unwrap();
    }
  }

  return (
    <KalForm
      title={t('Start a KAL')}
      submitLabel={t('Create KAL')}
      formKey={`kal:new:${project?.id ?? ''}`}
      initialValues={{
        id: kalId,
        project,
        name: '',
        description: '',
        craft: project?.craft ?? craft,
        projectId: project?.id ?? null,
        coverUrl: null,
        startDate: today,
        endDate: addDaysToDay(today, DEFAULT_KAL_DAY_COUNT),
        finishByDate: null,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        mystery: false,
        premiumOnly: false,
      }}
      canRequirePremium
      onSave={saveKal}
      onSaved={({ id = kalId }) => replaceScreen('KalDetail', { kalId: id })}
    />
  );
}
