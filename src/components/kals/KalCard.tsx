import { useNavigation } from '@react-navigation/native';
import type {
  KalMembership,
  KalSummary,
} from '@woolgather/domain/kals/records';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { t, tPlural } from '../../i18n';
import { useUnsentStatus } from '../chat/useUnsentStatus';
import { Badge, Card, Skeleton, SkeletonGroup, Text, Touchable } from '../ui';
import { KalCover } from './KalCover';
import { KalTags } from './KalTags';
import { formatKalFacts } from './kalText';
import { PercentBar } from './PercentBar';
import { StashCoverageLabel } from './StashCoverageLabel';
import { useKalLock } from './useKalLock';

const COVER_SIZE = 68;

function UnreadBadge({
  unreadCount,
}: Pick<KalMembership, 'unreadCount'>): ReactElement {
  return (
    <View
      role="img"
      aria-label={tPlural(
        unreadCount,
        '{{count}} unread message',
        '{{count}} unread messages',
      )}
    >
      <Badge count={unreadCount} />
    </View>
  );
}

function CardDetails({ kal }: { kal: KalSummary }): ReactElement {
  if (kal.membership && kal.status !== 'upcoming') {
    return (
      <View className="flex-row items-center gap-3">
        <Text variant="caption" weight="medium">
          {t('You')}
        </Text>
        <PercentBar
          percent={kal.membership.progress}
          label={t('Your progress')}
        />
      </View>
    );
  }
  return (
    <>
      {kal.description !== '' && (
        <Text variant="label" tone="soft" numberOfLines={2}>
          {kal.description}
        </Text>
      )}
      <StashCoverageLabel kal={kal} />
    </>
  );
}

export const KalCard = memo(function KalCardContent({
  kal,
}: {
  kal: KalSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { runUnlocked } = useKalLock(kal);
  const unreadCount = kal.membership?.unreadCount ?? 0;
  const unsentStatus = useUnsentStatus(kal.id);

  function openKal(): void {
    navigation.navigate('KalDetail', { kalId: kal.id });
  }

  return (
    <Touchable
      pressedScale={0.99}
      onPress={() => (kal.membership ? openKal() : runUnlocked(openKal))}
    >
      <Card className="gap-2.5 p-3">
        <View className="flex-row items-start gap-3">
          <KalCover kal={kal} size={COVER_SIZE} />
          <View className="flex-1">
            <View className="flex-row items-start gap-2">
              <Text variant="lead" numberOfLines={2} className="flex-1">
                {kal.name}
              </Text>
              {unreadCount > 0 && <UnreadBadge unreadCount={unreadCount} />}
            </View>
            <Text variant="caption" tone="soft" className="mb-1.5">
              {formatKalFacts(kal)}
            </Text>
            <KalTags kal={kal} />
          </View>
        </View>
        <CardDetails kal={kal} />
        {unsentStatus && (
          <Text variant="caption" tone={unsentStatus.tone}>
            {unsentStatus.label}
          </Text>
        )}
      </Card>
    </Touchable>
  );
});

export function KalCardSkeletons({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3 p-3">
          <View className="flex-row gap-3">
            <Skeleton style={{ width: COVER_SIZE, height: COVER_SIZE }} />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/5" />
              <Skeleton className="h-3 w-4/5" />
              <Skeleton className="h-5 w-2/5" />
            </View>
          </View>
          <Skeleton className="h-3" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
