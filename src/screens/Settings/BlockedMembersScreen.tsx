import type { UserSummary } from '@woolgather/domain/users/records';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { useConfirmedRequest } from '../../components/hooks/useConfirmedRequest';
import { useSafetyActions } from '../../components/safety/useSafetyActions';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  IconButton,
  ListGroupItem,
  ListRow,
  PagedList,
  Screen,
  showToast,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import {
  queryBlockedUsers,
  useUnblockUserMutation,
} from '../../services/safetyEndpoints';

function BlockedMemberRow({ user }: { user: UserSummary }): ReactElement {
  const sendConfirmed = useConfirmedRequest();
  const { openReport } = useSafetyActions();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  const { username } = user;

  async function handleUnblock(): Promise<void> {
    const question = {
      title: t('Unblock {{username}}?', { username }),
      message: t('You’ll be able to see and message each other again.'),
      confirmLabel: t('Unblock'),
      destructive: false,
    };
    if (await sendConfirmed(question, () => unblockUser(user.id))) {
      showToast(t('You unblocked {{username}}', { username }));
    }
  }

  return (
    <ListRow
      leading={<Avatar user={user} size={40} />}
      title={username}
      trailing={
        <IconButton
          icon={FlagIcon}
          label={t('Report {{username}}', { username })}
          onPress={() =>
            openReport({ type: 'user', id: user.id, includesMessages: true })
          }
        />
      }
      accessory={
        <Button
          label={t('Unblock')}
          aria-label={t('Unblock {{username}}', { username })}
          variant="link"
          size="small"
          className="-mx-3"
          loading={isLoading}
          onPress={handleUnblock}
        />
      }
    />
  );
}

export function BlockedMembersScreen(): ReactElement {
  const list = usePagedList(queryBlockedUsers());
  return (
    <Screen header={<Header title={t('Blocked members')} />}>
      <PagedList
        list={list}
        keyExtractor={user => user.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={item === list.items?.at(-1)}
          >
            <BlockedMemberRow user={item} />
          </ListGroupItem>
        )}
        empty={
          <EmptyState
            icon={ProhibitIcon}
            title={t('You haven’t blocked anyone')}
            message={t(
              'To block a member, open the menu on their profile or on anything they posted.',
            )}
          />
        }
      />
    </Screen>
  );
}
