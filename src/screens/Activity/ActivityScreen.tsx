import { useIsFocused } from '@react-navigation/native';
import type { NotificationRecord } from '@woolgather/domain/notifications/records';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useEffect, useState, type ReactElement } from 'react';
import {
  EmptyState,
  Header,
  IconButton,
  ListGroupItem,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../components/ui';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryNotifications } from '../../services/notificationEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { ActivityRow } from './ActivityRow';

/** Marks `items` read while the screen shows. Returns the ids that this visit marked, which keep their highlight. */
function useMarkAsRead(
  items: NotificationRecord[] | undefined,
): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const dispatch = useAppDispatch();
  const [markedIds, setMarkedIds] = useState(new Set<string>());

  useEffect(() => {
    const unreadItems = items?.filter(item => !item.read) ?? [];
    if (isFocused && isAppActive && unreadItems.length > 0) {
      setMarkedIds(
        ids => new Set([...ids, ...unreadItems.map(item => item.id)]),
      );
      const times = unreadItems.map(item => item.createdAt);
      dispatch(
        queueWrite('activityRead', { through: times.sort()[times.length - 1] }),
      );
    }
  }, [items, isFocused, isAppActive, dispatch]);

  return markedIds;
}

export function ActivityScreen({
  navigation,
}: ScreenProps<'Activity'>): ReactElement {
  const list = usePagedList(queryNotifications());
  const markedIds = useMarkAsRead(list.items);

  return (
    <Screen
      header={
        <Header
          title={t('Activity')}
          actions={
            <IconButton
              icon={GearSixIcon}
              label={t('Notification settings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        list={list}
        keyExtractor={notification => notification.id}
        header={<OfflineBanner className="mb-3" />}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index + 1 === list.items?.length}
          >
            <ActivityRow
              notification={item}
              isNew={!item.read || markedIds.has(item.id)}
            />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={BellIcon}
            title={t('Nothing new yet')}
            message={t(
              'Likes, comments and news from your KALs will gather here.',
            )}
            action={{
              label: t('Find a KAL'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Kals' }),
            }}
          />
        }
      />
    </Screen>
  );
}
