import { useNavigation } from '@react-navigation/native';
import type { UserProfile } from '@woolgather/domain/users/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { formatNumber, t, tPlural } from '../../i18n';
import type { FollowDirection } from '../../services/followEndpoints';

export function FollowCounts({
  profile,
}: {
  profile: UserProfile;
}): ReactElement {
  const navigation = useNavigation();
  const { id: userId, username, followerCount, followingCount } = profile;
  const links: { direction: FollowDirection; label: string }[] = [
    {
      direction: 'followers',
      label: tPlural(
        followerCount,
        '{{count}} follower',
        '{{count}} followers',
      ),
    },
    {
      direction: 'following',
      label: t('{{total}} following', { total: formatNumber(followingCount) }),
    },
  ];
  return (
    <View className="-my-2.5 flex-row flex-wrap gap-x-4">
      {links.map(({ direction, label }) => (
        <Touchable
          key={direction}
          className="min-h-touch justify-center"
          onPress={() =>
            navigation.navigate('Follows', { userId, username, direction })
          }
        >
          <Text variant="label" weight="semibold">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
