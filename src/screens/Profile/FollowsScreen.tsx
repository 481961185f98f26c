import { useNavigation } from '@react-navigation/native';
import type { FollowListItem } from '@woolgather/domain/follows/records';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  EmptyState,
  Header,
  ListGroupItem,
  PagedList,
  Screen,
  SegmentedControl,
  Text,
  Touchable,
  type Option,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import {
  queryFollows,
  type FollowDirection,
} from '../../services/followEndpoints';
import { FollowButton } from './FollowButton';

function MemberRow({ user }: { user: FollowListItem }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Follows'>['navigation']>();
  const isViewer = useViewer().id === user.id;
  const { username } = user;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-3 py-2">
      <Touchable
        aria-label={t('Open {{username}}’s profile', { username })}
        pressedScale={0.99}
        className="min-h-touch grow basis-32 flex-row items-center gap-3"
        onPress={() => navigation.push('Profile', { username })}
      >
        <Avatar user={user} size={40} />
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {username}
        </Text>
      </Touchable>
      {!isViewer && <FollowButton user={user} />}
    </View>
  );
}

export function FollowsScreen({
  route,
  navigation,
}: ScreenProps<'Follows'>): ReactElement {
  const { userId, username, direction } = route.params;
  const list = usePagedList(queryFollows(userId, direction));
  const options: Option<FollowDirection>[] = [
    { value: 'followers', label: t('Followers') },
    { value: 'following', label: t('Following') },
  ];

  return (
    <Screen header={<Header title={username} />}>
      <Column className="gap-3 px-4 pb-3">
        <SegmentedControl
          label={t('Followers or following')}
          options={options}
          value={direction}
          onChange={value => navigation.setParams({ direction: value })}
        />
      </Column>
      <PagedList
        list={list}
        keyExtractor={user => user.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index + 1 === list.items?.length}
          >
            <MemberRow user={item} />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={UsersIcon}
            title={
              direction === 'followers'
                ? t('No followers yet')
                : t('Not following anyone yet')
            }
            message={t(
              'Follow a maker to see their new projects under Following on Home.',
            )}
            action={{
              label: t('Find makers'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
