import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import {
  Header,
  ListGroup,
  ListRow,
  ScrollScreen,
  Section,
} from '../../components/ui';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { RecoveryReminder } from '../Auth/RecoveryReminder';
import { PremiumSettings } from '../Premium/PremiumSettings';
import { ExportSection } from './ExportSection';
import { PreferenceFields } from './PreferenceFields';
import { SignOutRow } from './SignOutRow';
import { UnsentSettings } from './UnsentScreen';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const viewer = useViewer();

  return (
    <ScrollScreen header={<Header title={t('Settings')} />}>
      <UnsentSettings />
      <RecoveryReminder />
      <PremiumSettings />
      <Section title={t('Account')}>
        <ListGroup>
          {!viewer.verified && (
            <ListRow
              icon={SealCheckIcon}
              title={t('Verify your account')}
              tone="accent"
              onPress={() => navigation.navigate('Verify')}
            />
          )}
          <ListRow
            icon={BellIcon}
            title={t('Notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          {viewer.hasPassword && (
            <ListRow
              icon={KeyIcon}
              title={t('Change password')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          {viewer.hasPassword && (
            <ListRow
              icon={EnvelopeSimpleIcon}
              title={t('Recovery address')}
              value={viewer.email ? t('Added') : t('None')}
              onPress={() => navigation.navigate('RecoveryAddress')}
            />
          )}
        </ListGroup>
      </Section>
      <PreferenceFields />
      <Section title={t('Safety and privacy')}>
        <ListGroup>
          <ListRow
            icon={ProhibitIcon}
            title={t('Blocked members')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ListRow
            icon={FlagIcon}
            title={t('Report a member')}
            onPress={() => navigation.navigate('ReportMember')}
          />
          <ListRow
            icon={HandHeartIcon}
            title={t('Community guidelines')}
            onPress={() => navigation.navigate('Guidelines')}
          />
          <ListRow
            icon={FileTextIcon}
            title={t('Terms of use')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon={ShieldCheckIcon}
            title={t('Privacy policy')}
            subtitle={t('We never sell your data')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={LifebuoyIcon}
            title={t('Contact us')}
            onPress={() => navigation.navigate('Contact')}
          />
        </ListGroup>
      </Section>
      <ExportSection />
      <ListGroup>
        <SignOutRow />
        <ListRow
          icon={TrashIcon}
          title={t('Delete account')}
          tone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
