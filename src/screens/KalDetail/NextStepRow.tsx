import { useNavigation } from '@react-navigation/native';
import { getStanding } from '@woolgather/domain/kals/standing';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactElement } from 'react';
import { getStepLabels } from '../../components/kals/stepLabels';
import { Icon, ListRow } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { JoinedKal } from './kalPermissions';

function describeStanding(kal: JoinedKal): { title: string; subtitle: string } {
  const { progress } = kal.membership;
  const standing = getStanding(kal, progress);
  if (kal.steps.length === 0) {
    return {
      title: getStepLabels(kal).add,
      subtitle: t('Set the pace with dates, notes and targets'),
    };
  }
  if (!standing || kal.status === 'closed') {
    const doneCount = kal.steps.filter(
      step => step.targetPercent <= progress,
    ).length;
    return {
      title: getStepLabels(kal).list,
      subtitle: t('{{doneCount}} of {{stepCount}} done', {
        doneCount,
        stepCount: kal.steps.length,
      }),
    };
  }
  const { nextStep, pace } = standing;
  const values = {
    title: nextStep.title,
    target: nextStep.targetPercent,
    date: formatDate(nextStep.date),
    progress,
  };
  const subtitles = {
    waiting: t('Unlocks {{date}} · you’re all caught up', values),
    on_track: kal.mystery
      ? t('Out now · you are at {{progress}}%', values)
      : t('Due {{date}} · you are at {{progress}}%', values),
    behind: kal.mystery
      ? t('Out since {{date}} · you are at {{progress}}%', values)
      : t('Was due {{date}} · you are at {{progress}}%', values),
  };
  return {
    title: t('Next: {{title}}, {{target}}%', values),
    subtitle: subtitles[pace],
  };
}

export function NextStepRow({ kal }: { kal: JoinedKal }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Icon icon={FlagIcon} size={22} tone="accent" weight="fill" />}
      onPress={() => navigation.navigate('KalSchedule', { kalId: kal.id })}
      {...describeStanding(kal)}
    />
  );
}
