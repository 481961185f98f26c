import { useNavigation } from '@react-navigation/native';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { memo, useState, type ReactElement } from 'react';
import { FreeLengthLabel } from '../../components/notebook/YarnReservations';
import { YarnRow } from '../../components/stash/YarnRow';
import {
  ListGroupItem,
  PagedList,
  type PagedListProps,
} from '../../components/ui';
import type { StashState } from '../../hooks/useStash';

interface YarnListItemProps {
  yarn: StashYarn;
  isFirst: boolean;
  isLast: boolean;
}

const YarnListItem = memo(({ yarn, ...position }: YarnListItemProps) => {
  const navigation = useNavigation();
  return (
    <ListGroupItem {...position}>
      <YarnRow
        yarn={yarn}
        status={yarn.reservedYards > 0 && <FreeLengthLabel yarn={yarn} />}
        onPress={() => navigation.navigate('StashYarn', { yarnId: yarn.id })}
      />
    </ListGroupItem>
  );
});

interface YarnListProps extends Pick<
  PagedListProps<StashYarn>,
  'ref' | 'header' | 'empty' | 'ListFooterComponent'
> {
  stash: StashState;
  /** The part of `stash` to show. */
  yarns: StashYarn[];
}

export function YarnList({
  stash,
  yarns,
  ...props
}: YarnListProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await stash.refetch();
    setIsRefreshing(false);
  }

  return (
    <PagedList
      list={{
        items: stash.yarns && yarns,
        error: stash.error,
        isRefreshing,
        refresh,
      }}
      keyExtractor={yarn => yarn.id}
      renderItem={({ item, index }) => (
        <YarnListItem
          yarn={item}
          isFirst={index === 0}
          isLast={index === yarns.length - 1}
        />
      )}
      {...props}
    />
  );
}
