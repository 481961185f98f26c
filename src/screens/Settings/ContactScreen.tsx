import { createContactDocument } from '@woolgather/domain/legal/contact';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { LegalSections } from '../../components/LegalSections';
import {
  Button,
  ErrorState,
  Header,
  ScrollScreen,
  showToast,
  SkeletonRows,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryContact } from '../../services/accountEndpoints';

function composeMail(email: string): void {
  Linking.openURL(`mailto:${email}`).catch(() =>
    showToast(t('This phone has no mail app set up'), { tone: 'error' }),
  );
}

export function ContactScreen(): ReactElement {
  const { data: contact, error, refetch } = useQuery(queryContact());
  const pendingState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows count={4} />
  );

  return (
    <ScrollScreen
      header={<Header title={t('Contact us')} />}
      footer={
        contact && (
          <Button
            label={t('Write to us')}
            onPress={() => composeMail(contact.email)}
          />
        )
      }
    >
      {contact ? (
        <LegalSections content={createContactDocument(contact.email)} />
      ) : (
        pendingState
      )}
    </ScrollScreen>
  );
}
