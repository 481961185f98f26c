import type { KalSummary } from '@woolgather/domain/kals/records';
import type { KalStatus } from '@woolgather/domain/kals/status';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { KalCard, KalCardSkeletons } from '../../components/kals/KalCard';
import { EmptyState, PagedList, SectionLabel } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { queryKals } from '../../services/kalEndpoints';

/** In display order. */
const GROUP_TITLES: Record<KalStatus, string> = {
  active: 'Making now',
  upcoming: 'Coming up',
  closed: 'Keepsakes',
};

function groupByStatus(kals: KalSummary[]): KalSummary[] {
  return Object.keys(GROUP_TITLES).flatMap(status =>
    kals.filter(kal => kal.status === status),
  );
}

export function MyKalList({
  scope,
  onDiscover,
}: {
  scope: 'mine' | 'archived';
  onDiscover: () => void;
}): ReactElement {
  const list = usePagedList(queryKals({ scope }));
  const kals = list.items;
  const items = useMemo(() => kals && groupByStatus(kals), [kals]);

  return (
    <PagedList
      list={{ ...list, items }}
      keyExtractor={kal => kal.id}
      skeleton={<KalCardSkeletons count={4} />}
      empty={
        <EmptyState
          icon={UsersThreeIcon}
          title={
            scope === 'mine'
              ? t('Make something together')
              : t('Nothing is archived')
          }
          message={t(
            'In a knit-along or crochet-along, a group makes the same thing, shares progress and cheers each other on.',
          )}
          action={{ label: t('Find a KAL'), onPress: onDiscover }}
        />
      }
      renderItem={({ item: kal, index }) => (
        <View className="gap-2 pb-3">
          {kal.status !== items?.[index - 1]?.status && (
            <SectionLabel className="pt-1">
              {t(GROUP_TITLES[kal.status])}
            </SectionLabel>
          )}
          <KalCard kal={kal} />
        </View>
      )}
    />
  );
}
