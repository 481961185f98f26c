import { useIsFocused } from '@react-navigation/native';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { EmptyState, PagedList } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { useListReportGroupsInfiniteQuery } from '../../services/moderationEndpoints';
import { ReportCard } from './ReportCard';

const POLL_INTERVAL_MS = 30_000;

export function ReportQueue(): ReactElement {
  const isFocused = useIsFocused();
  const list = usePagedList(
    useListReportGroupsInfiniteQuery(undefined, {
      pollingInterval: isFocused ? POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    }),
  );

  return (
    <PagedList
      list={list}
      keyExtractor={group => group.targetId}
      // The key keeps a recycled card from carrying over another report's state.
      renderItem={({ item }) => <ReportCard key={item.id} group={item} />}
      empty={
        <EmptyState
          icon={ShieldCheckIcon}
          title={t('No open reports')}
          message={t('New ones appear here, oldest first.')}
        />
      }
    />
  );
}
