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

  return (
    <KalLoader kalId={kalId}>
      {kal => (
        <KalForm
          title={t('Edit KAL')}
          submitLabel={t('Save changes')}
          initialValues={kal}
          formKey={`kal:${kalId}`}
          startHint={
            kal.steps.length > 0
              ? t('Postponing moves the schedule too.')
              : undefined
          }
          canRequirePremium={kal.premiumOnly || kal.memberCount === 1}
          onSave={(_values, changes) =>
            updateKal({ ...changes, kalId }).unwrap()
          }
          onSaved={closeScreen}
        />
      )}
    </KalLoader>
  );
}
