import { useNavigation } from '@react-navigation/native';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HiddenNotice } from '../../components/safety/HiddenNotice';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { useStartDraft } from '../../hooks/useStartDraft';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { queryProfile } from '../../services/userEndpoints';
import { RecoveryReminder } from '../Auth/RecoveryReminder';
import { DraftList } from '../Publish/DraftList';
import { Portfolio } from './Portfolio';
import { ProfileSummary } from './ProfileSummary';
import { useShareProfile } from './useShareProfile';

/** Renders from the stored session, so it needs no connection. */
export function OwnProfile(): ReactElement {
  const navigation = useNavigation();
  const viewer = useViewer();
  const runVerified = useVerifiedAction();
  const startDraft = useStartDraft();
  const shareProfile = useShareProfile();
  const { data: profile } = useQuery(queryProfile(viewer.username));

  return (
    <Portfolio
      ownerId={viewer.id}
      categories={profile?.categories}
      header={
        <ProfileSummary user={viewer} profile={profile}>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('Edit profile')}
              icon={PencilSimpleIcon}
              variant="secondary"
              size="small"
              className="grow"
              onPress={() =>
                runVerified(() => navigation.navigate('EditProfile'))
              }
            />
            <Button
              label={t('Share profile')}
              icon={ShareNetworkIcon}
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => shareProfile(viewer.username)}
            />
          </View>
          {viewer.bioHidden && (
            <HiddenNotice targetType="bio" targetId={viewer.id} />
          )}
          <RecoveryReminder />
          {!viewer.verified && (
            <Banner
              tone="accent"
              icon={SealCheckIcon}
              title={t('You’re not verified yet')}
              message={t(
                'Publishing, comments, gifts and messages are locked.',
              )}
              action={{
                label: t('Verify'),
                onPress: () => navigation.navigate('Verify'),
              }}
            />
          )}
          <Card>
            <ListRow
              leading={<IconTile icon={NotebookIcon} />}
              title={t('Notebook')}
              subtitle={t('Your queue, row counters and journal')}
              onPress={() => navigation.navigate('Notebook')}
            />
          </Card>
          <DraftList />
        </ProfileSummary>
      }
      empty={
        <EmptyState
          icon={YarnIcon}
          title={t('Your portfolio starts here')}
          message={t('Finished something? Show it off, ends woven in or not.')}
          action={{
            label: t('Publish your first project'),
            onPress: () => runVerified(startDraft),
          }}
        />
      }
    />
  );
}
