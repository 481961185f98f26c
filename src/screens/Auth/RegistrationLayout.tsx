import { GUIDELINES } from '@woolgather/domain/legal/guidelines';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { LegalSections } from '../../components/LegalSections';
import {
  Button,
  CheckboxRow,
  Header,
  ListGroup,
  ListRow,
  ScrollScreen,
  Section,
} from '../../components/ui';
import { t } from '../../i18n';

interface RegistrationLayoutProps {
  isSubmitting: boolean;
  onSubmit: () => void;
  /** The form's fields. */
  children: ReactNode;
}

/** Shows the guidelines, and keeps the form from being submitted until they are accepted. */
export function RegistrationLayout({
  isSubmitting,
  onSubmit,
  children,
}: RegistrationLayoutProps): ReactElement {
  const navigation = useNavigation();
  const [hasAccepted, setHasAccepted] = useState(false);

  return (
    <ScrollScreen
      header={<Header title={t('Join Woolgather')} />}
      footer={
        <>
          <CheckboxRow
            flush
            title={t('I accept the guidelines and terms')}
            checked={hasAccepted}
            onChange={setHasAccepted}
          />
          <Button
            label={t('Create account')}
            disabled={!hasAccepted}
            loading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <Section title={t(GUIDELINES.title)}>
        <LegalSections content={GUIDELINES} />
      </Section>
      <ListGroup>
        <ListRow
          title={t('Terms of use')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          title={t('Privacy policy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
