import { useNavigation } from '@react-navigation/native';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalFinisher } from '@woolgather/domain/kals/records';
import { withholdFinisher } from '@woolgather/domain/kals/spoilers';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFinisherCount } from '../../components/kals/kalText';
import {
  COVER_STYLE,
  ProjectCard,
} from '../../components/projects/ProjectCard';
import { CardGrid } from '../../components/projects/ProjectGrid';
import {
  Card,
  EmptyState,
  Icon,
  Photo,
  SectionLabel,
  Text,
  Touchable,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { queryKalFinishers } from '../../services/kalEndpoints';
import { CompletionBanner } from './CompletionBanner';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { previewList } from './memberPreview';
import { PrizesSection } from './PrizesSection';

/** A finisher who has no project in the gallery. */
function FinisherCard({
  user: { username },
  thumbUrl,
  spoiler,
  completedAt,
}: KalFinisher): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="grow">
      <Touchable
        pressedScale={1}
        className="grow"
        onPress={() => navigation.navigate('Profile', { username })}
      >
        {thumbUrl ? (
          <Photo aria-hidden uri={thumbUrl} style={COVER_STYLE} />
        ) : (
          <View
            className="items-center justify-center bg-tint"
            style={COVER_STYLE}
          >
            <Icon
              icon={spoiler ? EyeSlashIcon : TrophyIcon}
              size={48}
              tone="accent"
              weight="duotone"
            />
            {spoiler && (
              <Text variant="caption" tone="soft" className="px-2 text-center">
                {t('Covered until you finish')}
              </Text>
            )}
          </View>
        )}
        <View className="p-2.5">
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {username}
          </Text>
          <Text variant="caption" tone="soft">
            {t('Finished {{date}}', { date: formatDate(completedAt) })}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

function renderFinisher(finisher: KalFinisher): ReactElement {
  return finisher.project ? (
    <ProjectCard project={finisher.project} />
  ) : (
    <FinisherCard {...finisher} />
  );
}

export function FinishedSection({ kal }: { kal: JoinedKal }): ReactElement {
  const list = usePagedList(queryKalFinishers(kal.id));
  const { visiblePercent } = useKalPermissions(kal);
  const isClosed = kal.status === 'closed';
  return (
    <CardGrid
      list={
        visiblePercent < COMPLETE_PERCENT
          ? previewList(kal, list, withholdFinisher)
          : list
      }
      renderCard={renderFinisher}
      header={
        <View className="gap-4 pb-1">
          <CompletionBanner kal={kal} showsRemove />
          <PrizesSection kal={kal} />
          {kal.finisherCount > 0 && (
            <SectionLabel>{formatFinisherCount(kal)}</SectionLabel>
          )}
        </View>
      }
      empty={
        <EmptyState
          icon={TrophyIcon}
          title={
            isClosed ? t('No one finished in time') : t('No finishers yet')
          }
          message={
            isClosed
              ? undefined
              : t('Post a milestone at 100% to be the first in the gallery.')
          }
        />
      }
    />
  );
}
