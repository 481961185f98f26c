import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { EmptyState, PagedList } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { queryReportGroups } from '../../services/moderationEndpoints';
import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactElement {
  const list = usePagedList(queryReportGroups());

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
