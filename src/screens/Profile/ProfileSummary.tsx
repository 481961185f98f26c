import type { PublicUser, UserProfile } from '@woolgather/domain/users/records';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ExpandableText } from '../../components/ExpandableText';
import { Avatar, Text } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { joinFacts, t, tPlural } from '../../i18n';
import { FollowCounts } from './FollowCounts';

const MAX_LARGE_NAME_LENGTH = 16;

interface ProfileSummaryProps {
  user: PublicUser;
  /** Undefined while the viewer's own is loading. */
  profile: UserProfile | undefined;
  children?: ReactNode;
}

export function ProfileSummary({
  user,
  profile,
  children,
}: ProfileSummaryProps): ReactElement {
  const { hasLargeText } = useResponsive();
  const facts = [
    profile &&
      tPlural(profile.projectCount, '{{count}} project', '{{count}} projects'),
    t('Joined {{month}}', { month: format(user.createdAt, 'MMM yyyy') }),
  ];

  return (
    <View className="max-w-column gap-4 pb-4 pt-1">
      <View className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-4'}>
        <Avatar user={user} size={72} />
        <View className="shrink gap-0.5">
          <Text
            role="heading"
            variant={
              user.username.length > MAX_LARGE_NAME_LENGTH ? 'lead' : 'heading'
            }
          >
            {user.username}
          </Text>
          <Text variant="label" tone="soft">
            {joinFacts(facts)}
          </Text>
          {profile && <FollowCounts profile={profile} />}
        </View>
      </View>
      <ExpandableText text={user.bio} />
      {children}
    </View>
  );
}
