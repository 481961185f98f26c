import { useNavigation } from '@react-navigation/native';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { Milestone } from '@woolgather/domain/kals/records';
import { ConfettiIcon } from 'phosphor-react-native/src/icons/Confetti';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { HandsClappingIcon } from 'phosphor-react-native/src/icons/HandsClapping';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getHiddenLabel,
  useContentStatus,
} from '../../components/safety/useContentStatus';
import { SpoilerCover } from '../../components/SpoilerCover';
import {
  Avatar,
  Card,
  Icon,
  IconButton,
  Photo,
  showErrorToast,
  Text,
  Touchable,
  useActionMenu,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useViewer } from '../../hooks/useViewer';
import { formatNumber, t, tPlural } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import { useRevealSpoilerMutation } from '../../services/milestoneEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { useMilestoneActions } from './useMilestoneActions';

interface MilestoneCardProps {
  milestone: Milestone;
  canWrite: boolean;
  canDeleteAny: boolean;
}

function getHeadline(
  { user: { username }, percent }: Milestone,
  isOwn: boolean,
): string {
  if (percent === COMPLETE_PERCENT) {
    return isOwn
      ? t('You finished!')
      : t('{{username}} finished!', { username });
  }
  return isOwn
    ? t('You reached {{percent}}%', { percent })
    : t('{{username}} reached {{percent}}%', { username, percent });
}

function CheerButton({
  milestone,
  canWrite,
}: Omit<MilestoneCardProps, 'canDeleteAny'>): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const { id: milestoneId, kalId, cheered, cheerCount } = milestone;
  const tone = cheered ? 'accent' : 'soft';

  function handlePress(): void {
    haptics.trigger('selection');
    dispatch(queueWrite('cheer', { kalId, milestoneId, cheered: !cheered }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={cheered}
      aria-label={tPlural(
        cheerCount,
        'Cheer, {{count}} cheer',
        'Cheer, {{count}} cheers',
      )}
      pressedScale={0.85}
      disabled={!canWrite}
      onPress={handlePress}
      className="min-h-touch min-w-touch flex-row items-center justify-end gap-1"
    >
      <Icon
        icon={HandsClappingIcon}
        size={22}
        tone={tone}
        weight={cheered ? 'fill' : 'regular'}
      />
      {cheerCount > 0 && (
        <Text variant="caption" weight="medium" tone={tone}>
          {formatNumber(cheerCount)}
        </Text>
      )}
    </Touchable>
  );
}

function MilestoneBody({ milestone }: { milestone: Milestone }): ReactElement {
  const navigation = useNavigation();
  const [revealSpoiler] = useRevealSpoilerMutation();
  const { id: milestoneId, kalId, note, photoUrl } = milestone;

  if (milestone.spoiler) {
    return (
      <Touchable
        pressedScale={1}
        onPress={() =>
          revealSpoiler({ kalId, milestoneId }).unwrap().catch(showErrorToast)
        }
      >
        <SpoilerCover label={t('Spoiler · tap to show')} />
      </Touchable>
    );
  }
  return (
    <>
      {note && (
        <Text variant="label" className="px-3 pb-3">
          {note}
        </Text>
      )}
      {photoUrl && (
        <Touchable
          aria-label={t('Open the photo by {{username}}', {
            username: milestone.user.username,
          })}
          pressedScale={1}
          onPress={() =>
            navigation.navigate('PhotoViewer', { uris: [photoUrl] })
          }
        >
          <Photo uri={photoUrl} className="aspect-[5/4]" />
        </Touchable>
      )}
    </>
  );
}

export const MilestoneCard = memo(function MilestoneCardContent({
  milestone,
  canWrite,
  canDeleteAny,
}: MilestoneCardProps): ReactElement {
  const openMenu = useActionMenu();
  const isOwn = useViewer().id === milestone.userId;
  const actions = useMilestoneActions(milestone, {
    isOwn,
    canDelete: canDeleteAny || (isOwn && canWrite),
  });
  const status = useContentStatus(
    milestone.hidden
      ? { targetType: 'milestone', targetId: milestone.id }
      : undefined,
  );
  const isFinish = milestone.percent === COMPLETE_PERCENT;
  const headline = getHeadline(milestone, isOwn);

  return (
    <Card variant={isFinish ? 'tinted' : 'plain'} className="mb-3">
      <View
        className={`flex-row items-center py-2 pl-3 ${actions.length > 0 ? '' : 'pr-3'}`}
      >
        {isFinish ? (
          <Icon icon={ConfettiIcon} size={32} tone="accent" weight="fill" />
        ) : (
          <Avatar user={milestone.user} />
        )}
        <View className="flex-1 pl-2.5">
          <Text weight="semibold">{headline}</Text>
          <Text variant="caption" tone="soft">
            {milestone.hidden
              ? t('{{hiddenLabel}} · only you can see it', {
                  hiddenLabel: getHiddenLabel(status),
                })
              : formatRelativeTime(milestone.createdAt)}
          </Text>
        </View>
        <CheerButton milestone={milestone} canWrite={canWrite} />
        {actions.length > 0 && (
          <IconButton
            icon={DotsThreeIcon}
            weight="bold"
            tone="soft"
            label={t('Options for “{{headline}}”', { headline })}
            onPress={() => openMenu({ title: headline, actions })}
          />
        )}
      </View>
      <MilestoneBody milestone={milestone} />
    </Card>
  );
});
