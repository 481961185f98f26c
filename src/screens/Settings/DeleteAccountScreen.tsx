import { ACCOUNT_DELETION } from '@woolgather/domain/legal/account-deletion';
import { deleteAccountSchema } from '@woolgather/domain/users/requests';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import type { ReactElement } from 'react';
import { useSubmit } from '../../components/hooks/useSubmit';
import { LegalSections } from '../../components/LegalSections';
import {
  Banner,
  Button,
  FormTextField,
  Header,
  ScrollScreen,
  useConfirm,
  useSchemaForm,
} from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useDeleteAccountMutation } from '../../services/accountEndpoints';
import { CURRENT_PASSWORD_INPUT } from '../Auth/inputProps';
import { ExportSection } from './ExportSection';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { username, hasPassword, premium } = useViewer();
  const confirm = useConfirm();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useSchemaForm(
    deleteAccountSchema,
    { password: hasPassword ? '' : undefined },
    'onSubmit',
  );
  const { submitForm, isSubmitting } = useSubmit(form, async request => {
    const isConfirmed = await confirm({
      title: t('Delete {{username}} for good?', { username }),
      message: t(
        'The drafts and saved patterns on this phone go too. There’s no way back.',
      ),
      confirmLabel: t('Delete for good'),
      cancelLabel: t('Keep my account'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(request).unwrap();
    }
  });

  return (
    <ScrollScreen
      header={<Header title={t(ACCOUNT_DELETION.title)} />}
      footer={
        <Button
          label={t('Delete my account')}
          variant="danger"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {premium && (
        <Banner
          tone="accent"
          icon={CrownSimpleIcon}
          title={t('You have Premium')}
          message={t('Make sure it’s canceled in the store first.')}
          action={{
            label: t('Manage'),
            onPress: () => navigation.navigate('Premium'),
          }}
        />
      )}
      <LegalSections content={ACCOUNT_DELETION} />
      <ExportSection />
      {hasPassword && (
        <FormTextField
          control={form.control}
          name="password"
          label={t('Password')}
          enterKeyHint="done"
          {...CURRENT_PASSWORD_INPUT}
        />
      )}
    </ScrollScreen>
  );
}
