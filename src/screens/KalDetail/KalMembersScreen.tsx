import type { KalDetail, KalMember } from '@woolgather/domain/kals/records';
import { MAX_KAL_SEARCH_LENGTH } from '@woolgather/domain/kals/requests';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { KalLoader } from '../../components/kals/KalLoader';
import { formatMemberCount } from '../../components/kals/kalText';
import {
  Column,
  EmptyState,
  Header,
  ListGroupItem,
  PagedList,
  Screen,
  SearchField,
  Touchable,
} from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryKalMembers } from '../../services/kalEndpoints';
import { MemberProgressRow } from './MemberProgressRow';
import { useMemberActions } from './useMemberActions';

function getMemberId(member: KalMember): string {
  return member.userId;
}

function MemberList({
  kal,
  isChoosingHost,
}: {
  kal: KalDetail;
  isChoosingHost: boolean;
}): ReactElement {
  const { openMember, confirmTransfer } = useMemberActions(kal);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText).trim() || undefined;
  const list = usePagedList(queryKalMembers(kal.id, { q }));

  return (
    <Screen
      header={
        <Header
          title={
            isChoosingHost
              ? t('Choose the new host')
              : formatMemberCount(kal.memberCount)
          }
          subtitle={kal.name}
        />
      }
    >
      <Column className="px-4 pb-3 pt-2">
        <SearchField
          placeholder={t('Search by username')}
          maxLength={MAX_KAL_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <PagedList
        list={list}
        keyExtractor={getMemberId}
        empty={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t('No makers match')}
            message={t('Try part of their username.')}
          />
        }
        renderItem={({ item: { user, progress }, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={user.id === list.items?.at(-1)?.userId}
          >
            <Touchable
              pressedScale={0.99}
              disabled={isChoosingHost && user.id === kal.hostId}
              onPress={() =>
                isChoosingHost ? confirmTransfer(user) : openMember(user)
              }
              className="min-h-[52px] justify-center px-3 py-2"
            >
              <MemberProgressRow
                user={user}
                progress={progress}
                isHost={user.id === kal.hostId}
              />
            </Touchable>
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

export function KalMembersScreen({
  route,
}: ScreenProps<'KalMembers'>): ReactElement {
  const { kalId, isChoosingHost = false } = route.params;
  return (
    <KalLoader kalId={kalId}>
      {kal => <MemberList kal={kal} isChoosingHost={isChoosingHost} />}
    </KalLoader>
  );
}
