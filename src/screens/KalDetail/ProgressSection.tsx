import type { FlashListRef } from '@shopify/flash-list';
import type { Milestone } from '@woolgather/domain/kals/records';
import { withholdMilestone } from '@woolgather/domain/kals/spoilers';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentWrites } from '../../components/outbox/UnsentWrites';
import {
  Button,
  Card,
  Chip,
  OfflineBanner,
  PagedList,
  SectionLabel,
  SkeletonRows,
  Text,
  useIsPastFirstFrame,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { getProgressQueueId } from '../../services/kalEndpoints';
import { queryMilestones } from '../../services/milestoneEndpoints';
import { AnnouncementCard } from './AnnouncementCard';
import { CompletionBanner } from './CompletionBanner';
import { GroupPhotos } from './GroupPhotos';
import { GroupProgressCard } from './GroupProgressCard';
import { HostReminder } from './HostReminder';
import { KalAbout } from './KalAbout';
import { KalEntryRow } from './KalEntryRow';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { previewList } from './memberPreview';
import { MilestoneCard } from './MilestoneCard';
import { NextStepCard } from './NextStepCard';

function EmptyTimeline({ kal }: { kal: JoinedKal }): ReactElement {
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

export function ProgressSection({ kal }: { kal: JoinedKal }): ReactElement {
  const viewer = useViewer();
  const { canWrite, canEdit, visiblePercent } = useKalPermissions(kal);
  const listRef = useRef<FlashListRef<Milestone>>(null);
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  // The screen opens without waiting for the timeline's cards.
  const isTimelineReady = useIsPastFirstFrame();
  const list = usePagedList(
    isTimelineReady
      ? queryMilestones(kal.id, isOwnOnly ? viewer.id : undefined)
      : undefined,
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
      <OfflineBanner />
      {canEdit && <HostReminder kal={kal} />}
      {completedAt ? (
        <CompletionBanner kal={kal} />
      ) : (
        <NextStepCard kal={kal} />
      )}
      {kal.announcement && <AnnouncementCard {...kal.announcement} />}
      {kal.status !== 'upcoming' && <GroupPhotos kal={kal} />}
      {!kal.previewStepId && <KalEntryRow kal={kal} />}
      <GroupProgressCard kal={kal} showsViewer={completedAt !== null} />
      {kal.status !== 'upcoming' && (
        <View className="flex-row items-center justify-between">
          <SectionLabel>{t('Milestones')}</SectionLabel>
          <Chip
            label={t('Only mine')}
            selected={isOwnOnly}
            onPress={() => setIsOwnOnly(!isOwnOnly)}
          />
        </View>
      )}
      {list.data?.hasUnsentMilestones && (
        <Button
          label={t('Show new milestones')}
          icon={ArrowClockwiseIcon}
          variant="secondary"
          size="small"
          loading={list.isRefreshing}
          onPress={list.refresh}
        />
      )}
      <UnsentWrites kind="milestone" queueId={getProgressQueueId(kal.id)} />
    </View>
  );

  return (
    <PagedList
      ref={listRef}
      list={previewList(kal, list, milestone =>
        milestone.percent > visiblePercent
          ? withholdMilestone(milestone)
          : milestone,
      )}
      header={header}
      empty={<EmptyTimeline kal={kal} />}
      skeleton={isTimelineReady ? <SkeletonRows count={3} /> : <View />}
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
