import type { UserProfile } from '@woolgather/domain/users/records';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { MessageMemberButton } from '../Messages/MessageMemberButton';
import { FollowButton } from './FollowButton';
import { Portfolio } from './Portfolio';
import { ProfileSummary } from './ProfileSummary';

export function MemberProfile({
  profile,
}: {
  profile: UserProfile;
}): ReactElement {
  return (
    <Portfolio
      ownerId={profile.id}
      categories={profile.categories}
      header={
        <ProfileSummary user={profile} profile={profile}>
          <View className="flex-row flex-wrap items-start gap-2">
            <FollowButton user={profile} className="grow basis-36" />
            <View className="grow basis-36">
              <MessageMemberButton profile={profile} />
            </View>
          </View>
        </ProfileSummary>
      }
      empty={
        <EmptyState
          icon={YarnIcon}
          title={t('Still in the making')}
          message={t('{{username}} hasn’t published a project yet.', {
            username: profile.username,
          })}
        />
      }
    />
  );
}
