import type { KalStep } from '@woolgather/domain/kals/records';
import { findTargetConflict } from '@woolgather/domain/kals/schedule';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import { getStanding } from '@woolgather/domain/kals/standing';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPercent } from '../../components/kals/kalText';
import { formatStepDate, getStepTitle } from '../../components/kals/stepText';
import { Icon, ListRow, ProgressBar, Text } from '../../components/ui';
import { formatNumber, joinFacts, t } from '../../i18n';
import type { JoinedKal } from './kalPermissions';
import { useOpenStep } from './useOpenStep';

const STATE_ICONS = {
  done: { icon: CheckCircleIcon, tone: 'good', weight: 'fill' },
  locked: { icon: LockSimpleIcon, tone: 'soft' },
  next: { icon: FlagIcon, tone: 'accent', weight: 'fill' },
  later: { icon: CircleIcon, tone: 'soft' },
} as const;

interface StepItemProps {
  kal: JoinedKal;
  step: KalStep;
}

function getStepState({ kal, step }: StepItemProps): keyof typeof STATE_ICONS {
  const { progress } = kal.membership;
  if (step.locked || !isStepReleased(kal, step)) {
    return 'locked';
  }
  if (step.targetPercent <= progress) {
    return 'done';
  }
  return step === getStanding(kal, progress)?.nextStep ? 'next' : 'later';
}

function HostSummary({ kal, step }: StepItemProps): ReactElement | null {
  const earlierConflict = findTargetConflict(
    kal.steps.slice(0, kal.steps.indexOf(step)),
    step,
  );
  if (step.reachedCount === null) {
    return null;
  }
  const label = t('{{reachedCount}} of {{memberCount}} reached this', {
    reachedCount: formatNumber(step.reachedCount),
    memberCount: formatNumber(kal.memberCount),
  });
  return (
    <View className="gap-1 pb-3 pl-[46px] pr-3">
      <ProgressBar
        percent={(100 * step.reachedCount) / kal.memberCount}
        label={label}
      />
      <Text aria-hidden variant="micro" tone="soft">
        {label}
      </Text>
      {earlierConflict && (
        <Text variant="micro" tone="danger">
          {t('Its target is below that of “{{title}}”, which comes earlier', {
            title: earlierConflict.title,
          })}
        </Text>
      )}
    </View>
  );
}

/** Shows no content, so a maker who is behind doesn't glimpse a later clue. */
export function StepItem(props: StepItemProps): ReactElement {
  const { kal, step } = props;
  const openStep = useOpenStep(kal);
  const state = getStepState(props);
  const facts = [
    step.hidden ? t('Hidden by moderation') : formatStepDate(kal, step),
    formatPercent(step.targetPercent),
    state === 'done' && t('Done'),
    step.correctedAt && t('Corrected'),
  ];

  return (
    <View>
      <ListRow
        leading={<Icon size={22} {...STATE_ICONS[state]} />}
        title={getStepTitle(kal, step)}
        subtitle={joinFacts(facts)}
        onPress={step.locked ? undefined : () => openStep(step)}
      />
      <HostSummary {...props} />
    </View>
  );
}
