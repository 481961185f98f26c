import type { ReminderOccurrence } from '@woolgather/domain/notebook/reminders';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, t } from '../../i18n';
import { Icon, Text } from '../ui';
import { formatOccurrence } from './counterText';

/** The nearest of `reminders`. It stays when none is left, so that the buttons never move under a thumb. */
export function ReminderLine({
  reminders,
}: {
  reminders: ReminderOccurrence[];
}): ReactElement {
  const nearest = reminders.filter(
    ({ distance }) => distance === reminders[0].distance,
  );
  const isDue = nearest[0]?.distance === 0;
  return (
    <View
      className={`min-h-8 flex-row items-center gap-2 rounded-md px-2.5 py-1 ${isDue ? 'bg-tint' : 'bg-well'}`}
    >
      <Icon
        icon={isDue ? BellRingingIcon : BellIcon}
        size={15}
        tone={isDue ? 'accent' : 'soft'}
        weight={isDue ? 'fill' : 'regular'}
      />
      <Text
        variant="caption"
        weight={isDue ? 'semibold' : 'regular'}
        tone={isDue ? 'ink' : 'soft'}
        className="flex-1"
      >
        {joinFacts(nearest.map(formatOccurrence)) || t('No reminder ahead')}
      </Text>
    </View>
  );
}
