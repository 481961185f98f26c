import { useNavigation } from '@react-navigation/native';
import {
  addDaysToDay,
  countDaysBetween,
} from '@woolgather/domain/kals/calendar';
import type { KalDetail } from '@woolgather/domain/kals/records';
import {
  END_REMINDER_DAY_COUNT,
  EXTENSION_WEEK_COUNT,
} from '@woolgather/domain/kals/schedule';
import { daysInWeek } from 'date-fns/constants';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactElement } from 'react';
import { formatFinisherCount } from '../../components/kals/kalText';
import { getStepLabels } from '../../components/kals/stepLabels';
import { Banner, Card, IconTile, ListRow } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { useExtendKal } from './useExtendKal';

/** What the host should do now: extend a KAL that is about to close, or give one its steps. */
export function HostReminder({ kal }: { kal: KalDetail }): ReactElement | null {
  const navigation = useNavigation();
  const { extendKal, isExtending } = useExtendKal(kal.id);

  if (countDaysBetween(kal.today, kal.endDate) < END_REMINDER_DAY_COUNT) {
    return (
      <Banner
        tone="accent"
        icon={CalendarPlusIcon}
        title={t('Closes after {{date}}', { date: formatDate(kal.endDate) })}
        message={formatFinisherCount(kal)}
        action={{
          label: t('Add {{weekCount}} weeks', {
            weekCount: EXTENSION_WEEK_COUNT,
          }),
          loading: isExtending,
          onPress: () =>
            extendKal(
              addDaysToDay(kal.endDate, EXTENSION_WEEK_COUNT * daysInWeek),
            ),
        }}
      />
    );
  }
  return kal.steps.length > 0 ? null : (
    <Card>
      <ListRow
        leading={<IconTile icon={ListChecksIcon} />}
        title={getStepLabels(kal).addRun}
        subtitle={t('Set the pace with dates and targets')}
        onPress={() => navigation.navigate('AddKalStepRun', { kalId: kal.id })}
      />
    </Card>
  );
}
