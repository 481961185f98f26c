import { useNavigation } from '@react-navigation/native';
import type { KalDetail, KalStep } from '@woolgather/domain/kals/records';
import { isStepReleased } from '@woolgather/domain/kals/spoilers';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatPercent } from '../../components/kals/kalText';
import { LinkedText } from '../../components/LinkedText';
import { Button, Icon, ListRow, ProgressBar, Text } from '../../components/ui';
import { formatNumber, joinFacts, t } from '../../i18n';
import { formatDate } from '../../i18n/dates';

const STATE_ICONS = {
  done: { icon: CheckCircleIcon, tone: 'good', weight: 'fill' },
  locked: { icon: LockSimpleIcon, tone: 'soft' },
  next: { icon: FlagIcon, tone: 'accent', weight: 'fill' },
  later: { icon: CircleIcon, tone: 'soft' },
} as const;

interface StepItemProps {
  kal: KalDetail;
  step: KalStep;
  isNext: boolean;
  canEdit: boolean;
}

function getStepState({
  kal,
  step,
  isNext,
}: StepItemProps): keyof typeof STATE_ICONS {
  if (!isStepReleased(kal, step)) {
    return 'locked';
  }
  if (step.targetPercent <= (kal.membership?.progress ?? 0)) {
    return 'done';
  }
  return isNext ? 'next' : 'later';
}

function formatStepDate(kal: KalDetail, step: KalStep): string {
  const date = formatDate(step.date);
  if (!kal.mystery) {
    return t('Due {{date}}', { date });
  }
  return isStepReleased(kal, step)
    ? t('Unlocked {{date}}', { date })
    : t('Unlocks {{date}}', { date });
}

function HostSummary({
  kal,
  step,
  canEdit,
}: StepItemProps): ReactElement | null {
  const navigation = useNavigation();
  if (step.reachedCount === null) {
    return null;
  }
  const label = t('{{reachedCount}} of {{memberCount}} reached this', {
    reachedCount: formatNumber(step.reachedCount),
    memberCount: formatNumber(kal.memberCount),
  });
  return (
    <View className="-mt-2 min-h-touch flex-row items-center gap-3 pb-1 pl-[46px]">
      <View className="flex-1 gap-1 pr-3">
        <ProgressBar
          percent={(100 * step.reachedCount) / kal.memberCount}
          label={label}
        />
        <Text aria-hidden variant="micro" tone="soft">
          {label}
        </Text>
      </View>
      {canEdit && (
        <Button
          label={t('Edit')}
          aria-label={t('Edit {{title}}', { title: step.title })}
          variant="link"
          size="small"
          onPress={() =>
            navigation.navigate('EditKalStep', {
              kalId: kal.id,
              stepId: step.id,
            })
          }
        />
      )}
    </View>
  );
}

/** Only the next step starts expanded, so a maker who is behind doesn't glimpse a later clue. */
export function StepItem(props: StepItemProps): ReactElement {
  const { kal, step, isNext } = props;
  const [isExpanded, setIsExpanded] = useState(isNext);
  const state = getStepState(props);
  const facts = [
    formatStepDate(kal, step),
    formatPercent(step.targetPercent),
    state === 'done' && t('Done'),
  ];

  return (
    <View>
      <ListRow
        leading={<Icon size={22} {...STATE_ICONS[state]} />}
        title={step.title}
        subtitle={joinFacts(facts)}
        {...(step.notes && {
          'aria-expanded': isExpanded,
          trailing: (
            <Icon
              icon={isExpanded ? CaretUpIcon : CaretDownIcon}
              size={16}
              tone="soft"
            />
          ),
          onPress: () => setIsExpanded(!isExpanded),
        })}
      />
      {isExpanded && step.notes ? (
        <LinkedText className="pb-4 pl-[46px] pr-3">{step.notes}</LinkedText>
      ) : null}
      <HostSummary {...props} />
    </View>
  );
}
