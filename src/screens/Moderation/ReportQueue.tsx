import type { ReportGroup } from '@woolgather/domain/moderation/records';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useState, type ReactElement } from 'react';
import { Banner, Column, EmptyState, PagedList } from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { queryReportGroups } from '../../services/moderationEndpoints';
import { ReportCard } from './ReportCard';
import { useDecisions } from './useDecisions';

function SuspensionOffer({
  group,
  onSuspended,
}: {
  group: ReportGroup;
  onSuspended: () => void;
}): ReactElement | null {
  const { sendDecision, isSending } = useDecisions(group);

  async function handleSuspend(): Promise<void> {
    if (await sendDecision('suspend')) {
      onSuspended();
    }
  }

  return group.owner && !group.ownerSuspended ? (
    <Banner
      title={t('Suspend {{username}} as well?', {
        username: group.owner.username,
      })}
      message={t('For serious or repeated breaches.')}
      action={{
        label: t('Suspend them'),
        loading: isSending,
        onPress: handleSuspend,
      }}
      className="mb-3"
    />
  ) : null;
}

export function ReportQueue(): ReactElement {
  const [hiddenGroup, setHiddenGroup] = useState<ReportGroup>();
  const list = usePagedList(queryReportGroups());

  return (
    <>
      {hiddenGroup && (
        <Column className="px-4">
          <SuspensionOffer
            group={hiddenGroup}
            onSuspended={() => setHiddenGroup(undefined)}
          />
        </Column>
      )}
      <PagedList
        list={list}
        keyExtractor={group => group.id}
        // The key keeps a recycled card from carrying over another report's state.
        renderItem={({ item }) => (
          <ReportCard key={item.id} group={item} onHidden={setHiddenGroup} />
        )}
        empty={
          <EmptyState
            icon={ShieldCheckIcon}
            title={t('No open reports')}
            message={t('New ones appear here, oldest first.')}
          />
        }
      />
    </>
  );
}
