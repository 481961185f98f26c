import type { FlashListRef } from '@shopify/flash-list';
import type { KalDetail, Milestone } from '@woolgather/domain/kals/records';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KalTags } from '../../components/kals/KalTags';
import { UnsentWrites } from '../../components/outbox/UnsentWrites';
import {
  Card,
  Chip,
  OfflineBanner,
  PagedList,
  SectionLabel,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { getProgressQueueId } from '../../services/kalEndpoints';
import { queryMilestones } from '../../services/milestoneEndpoints';
import { AnnouncementCard } from './AnnouncementCard';
import { CompletionBanner } from './CompletionBanner';
import { GroupProgressCard } from './GroupProgressCard';
import { KalAbout } from './KalAbout';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { MilestoneCard } from './MilestoneCard';
import { NextStepRow } from './NextStepRow';

function EmptyTimeline({ kal }: { kal: KalDetail }): ReactElement {
  if (kal.status === 'upcoming') {
    return (
      <View className="gap-5">
        <KalAbout kal={kal} />
      </View>
    );
  }
  return (
    <Card className="px-4 py-6">
      <Text variant="label" tone="soft" className="text-center">
        {kal.status === 'active'
          ? t('No milestones yet. The first stitch counts!')
          : t('No milestones were posted.')}
      </Text>
    </Card>
  );
}

interface ProgressSectionProps {
  kal: JoinedKal;
  /** For a screen with no room for the heading that holds them. */
  showsTags: boolean;
}

export function ProgressSection({
  kal,
  showsTags,
}: ProgressSectionProps): ReactElement {
  const viewer = useViewer();
  const { canWrite, canEdit } = useKalPermissions(kal);
  const listRef = useRef<FlashListRef<Milestone>>(null);
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const list = usePagedList(
    queryMilestones(kal.id, isOwnOnly ? viewer.id : undefined),
  );
  const { completedAt } = kal.membership;

  // The completion banner is at the top.
  useEffect(() => {
    if (completedAt) {
      listRef.current?.scrollToTop();
    }
  }, [completedAt]);

  const header = (
    <View className="gap-3 pb-2">
      {showsTags && <KalTags kal={kal} />}
      <OfflineBanner />
      <CompletionBanner kal={kal} />
      {kal.announcement && <AnnouncementCard {...kal.announcement} />}
      {(kal.steps.length > 0 || canEdit) && (
        <Card>
          <NextStepRow kal={kal} />
        </Card>
      )}
      <GroupProgressCard kal={kal} />
      {kal.status === 'upcoming' ? (
        <SectionLabel className="pt-2">{t('About')}</SectionLabel>
      ) : (
        <View className="flex-row items-center justify-between">
          <SectionLabel>{t('Milestones')}</SectionLabel>
          <Chip
            label={t('Only mine')}
            selected={isOwnOnly}
            onPress={() => setIsOwnOnly(!isOwnOnly)}
          />
        </View>
      )}
      <UnsentWrites kind="milestone" queueId={getProgressQueueId(kal.id)} />
    </View>
  );

  return (
    <PagedList
      ref={listRef}
      list={list}
      header={header}
      empty={<EmptyTimeline kal={kal} />}
      skeleton={<SkeletonRows count={3} />}
      keyExtractor={milestone => milestone.id}
      getItemType={milestone => (milestone.photoUrl ? 'photo' : 'text')}
      renderItem={({ item: milestone }) => (
        <MilestoneCard
          milestone={milestone}
          canWrite={canWrite}
          canDeleteAny={canEdit}
        />
      )}
    />
  );
}
