import type { UserProfile } from '@woolgather/domain/users/records';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/ui';
import { t } from '../../i18n';
import { MessageMemberButton } from '../Messages/MessageMemberButton';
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
      header={
        <ProfileSummary user={profile} projectCount={profile.projectCount}>
          <MessageMemberButton profile={profile} />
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
