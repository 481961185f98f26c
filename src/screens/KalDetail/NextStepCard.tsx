import { countDaysBetween } from '@woolgather/domain/kals/calendar';
import type { KalStep } from '@woolgather/domain/kals/records';
import { getStanding, type Standing } from '@woolgather/domain/kals/standing';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PercentBar } from '../../components/kals/PercentBar';
import { StepFileRow } from '../../components/kals/StepFileRow';
import { getStepTitle } from '../../components/kals/stepText';
import { Card, Icon, Photo, Text, Touchable } from '../../components/ui';
import { joinFacts, t, tPlural } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { FinishStepButton } from './FinishStepButton';
import { useKalPermissions, type JoinedKal } from './kalPermissions';
import { useOpenStep } from './useOpenStep';

function describePace(
  kal: JoinedKal,
  { nextStep, pace }: Standing<KalStep>,
): string {
  const date = formatDate(nextStep.date);
  switch (pace) {
    case 'waiting':
      return tPlural(
        countDaysBetween(kal.today, nextStep.date),
        'Unlocks tomorrow',
        'Unlocks in {{count}} days',
      );
    case 'on_track':
      return kal.mystery ? t('Out now') : t('Due {{date}}', { date });
    case 'behind':
      return kal.mystery
        ? t('Out since {{date}}', { date })
        : t('Was due {{date}}', { date });
  }
}

function NextStep({
  kal,
  standing,
}: {
  kal: JoinedKal;
  standing: Standing<KalStep>;
}): ReactElement {
  const openStep = useOpenStep(kal);
  const step = standing.nextStep;
  const [photo] = step.photos;
  return (
    <Touchable
      pressedScale={0.99}
      disabled={step.locked}
      className="flex-row items-center gap-3"
      onPress={() => openStep(step)}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="semibold" tone="accent">
          {joinFacts([t('Up next'), describePace(kal, standing)])}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {getStepTitle(kal, step)}
        </Text>
        {step.notes ? (
          <Text variant="label" tone="soft" numberOfLines={2}>
            {step.notes.replace(/\s+/g, ' ')}
          </Text>
        ) : null}
      </View>
      {photo ? (
        <Photo
          aria-hidden
          uri={photo.thumbUrl}
          className="h-20 w-20 rounded-md"
        />
      ) : (
        <Icon
          icon={step.locked ? LockSimpleIcon : CaretRightIcon}
          tone="soft"
        />
      )}
    </Touchable>
  );
}

/** What the member does next, and how far they have come. */
export function NextStepCard({ kal }: { kal: JoinedKal }): ReactElement {
  const { canWrite } = useKalPermissions(kal);
  const { progress } = kal.membership;
  const standing = getStanding(kal, progress);
  const canFinish =
    canWrite && kal.status === 'active' && standing?.pace !== 'waiting';

  return (
    <Card className="gap-3 p-4">
      {standing ? (
        <NextStep kal={kal} standing={standing} />
      ) : (
        <Text variant="title">
          {progress === 0 ? t('Ready when you are') : t('Your progress so far')}
        </Text>
      )}
      <View className="flex-row">
        <PercentBar percent={progress} label={t('Your progress')} />
      </View>
      {standing && (
        <StepFileRow flush kalId={kal.id} step={standing.nextStep} />
      )}
      {standing && canFinish && (
        <FinishStepButton kal={kal} step={standing.nextStep} />
      )}
    </Card>
  );
}
