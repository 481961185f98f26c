import type { UserProfile } from '@woolgather/domain/users/records';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText } from '../../components/LinkedText';
import { Avatar, Text } from '../../components/ui';
import { joinFacts, t, tPlural } from '../../i18n';

interface ProfileSummaryProps {
  user: Omit<UserProfile, 'projectCount'>;
  projectCount?: number;
  children?: ReactNode;
}

export function ProfileSummary({
  user,
  projectCount,
  children,
}: ProfileSummaryProps): ReactElement {
  const facts = [
    projectCount !== undefined &&
      tPlural(projectCount, '{{count}} project', '{{count}} projects'),
    t('Joined {{month}}', { month: format(user.createdAt, 'MMM yyyy') }),
  ];

  return (
    <View className="gap-4 pb-4 pt-1">
      <View className="flex-row items-center gap-4">
        <Avatar user={user} size={72} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {user.username}
          </Text>
          <Text variant="label" tone="soft">
            {joinFacts(facts)}
          </Text>
        </View>
      </View>
      {user.bio ? <LinkedText>{user.bio}</LinkedText> : null}
      {children}
    </View>
  );
}
