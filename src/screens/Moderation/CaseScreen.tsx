import type { ReactElement } from 'react';
import {
  ErrorState,
  Header,
  OfflineBanner,
  ScrollScreen,
  SkeletonRows,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryReportGroup } from '../../services/moderationEndpoints';
import { ReportCard } from './ReportCard';

/** Opens a decided item with its reports, so that a moderator can judge an appeal. */
export function CaseScreen({
  route,
}: ScreenProps<'ModerationCase'>): ReactElement {
  const {
    data: group,
    error,
    refetch,
  } = useQuery(queryReportGroup(route.params.reportId));
  const pendingState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows count={3} />
  );

  return (
    <ScrollScreen header={<Header title={t('Reported item')} />}>
      <OfflineBanner />
      {group ? <ReportCard group={group} /> : pendingState}
    </ScrollScreen>
  );
}
