import type { KalDetail } from '@woolgather/domain/kals/records';
import type { CreateKalRequest } from '@woolgather/domain/kals/requests';
import type { ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateKalMutation } from '../../services/kalEndpoints';
import { KalForm } from './KalForm';

export function EditKalScreen({ route }: ScreenProps<'EditKal'>): ReactElement {
  const { closeScreen } = useCloseScreen();
  const { kalId } = route.params;
  const [updateKal] = useUpdateKalMutation();
  function saveChanges(
    kal: KalDetail,
    values: CreateKalRequest,
  ): Promise<KalDetail> {
    // The server refuses a `projectId` that the host can no longer see, so an unchanged one is not sent.
    const projectId =
      values.projectId === kal.projectId ? undefined : values.projectId;
    return updateKal({ ...values, projectId, kalId }).unwrap();
  }

  return (
    <KalLoader kalId={kalId}>
      {kal => (
        <KalForm
          title={t('Edit KAL')}
          submitLabel={t('Save changes')}
          initialValues={kal}
          initialProject={kal.project}
          canRequirePremium={kal.premiumOnly || kal.memberCount === 1}
          onSave={values => saveChanges(kal, values)}
          onSaved={closeScreen}
        />
      )}
    </KalLoader>
  );
}
