import { formatDay } from '@woolgather/domain/kals/calendar';
import { parseISO } from 'date-fns/parseISO';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ComponentProps, ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADII,
  TYPE_SCALE,
} from '../../theme/tokens';
import { Button, Icon, Sheet } from '../ui';

/** Six weeks and the row of weekday names. */
const CALENDAR_HEIGHT = 7 * MIN_TOUCH_SIZE + 12;

const CALENDAR_COMPONENTS = {
  IconPrev: <Icon icon={CaretLeftIcon} />,
  IconNext: <Icon icon={CaretRightIcon} />,
};

function useCalendarStyles(): ComponentProps<typeof DateTimePicker>['styles'] {
  const { colors } = useTheme();
  const label = {
    color: colors.ink,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TYPE_SCALE.body[0],
  };
  const title = {
    ...label,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.lead[0],
  };
  const selection = { backgroundColor: colors.ink, borderRadius: RADII.md };
  const button = {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    button_prev: button,
    button_next: button,
    month_selector: button,
    year_selector: button,
    month_selector_label: title,
    year_selector_label: title,
    weekday_label: {
      ...label,
      color: colors.soft,
      fontSize: TYPE_SCALE.micro[0],
    },
    day_label: label,
    month_label: label,
    year_label: label,
    today: { borderWidth: 1, borderColor: colors.edge, borderRadius: RADII.md },
    selected: selection,
    selected_month: selection,
    selected_year: selection,
    selected_label: { color: colors.page },
    selected_month_label: { color: colors.page },
    selected_year_label: { color: colors.page },
    disabled_label: { color: colors.edge },
  };
}

export interface DayRange {
  minDay?: string;
  maxDay?: string;
}

interface DaySheetProps extends DayRange {
  title: string;
  day: string;
  /** The caller closes the sheet. */
  onSelect: (day: string) => void;
  onClear?: () => void;
  onClose: () => void;
}

export function DaySheet({
  title,
  day,
  minDay,
  maxDay,
  onSelect,
  onClear,
  onClose,
}: DaySheetProps): ReactElement {
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        onClear && (
          <Button
            label={t('Clear the date')}
            variant="secondary"
            onPress={onClear}
          />
        )
      }
    >
      <DateTimePicker
        mode="single"
        date={parseISO(day)}
        minDate={minDay && parseISO(minDay)}
        maxDate={maxDay && parseISO(maxDay)}
        containerHeight={CALENDAR_HEIGHT}
        components={CALENDAR_COMPONENTS}
        styles={useCalendarStyles()}
        onChange={({ date }) => onSelect(formatDay(date as Date))}
      />
    </Sheet>
  );
}
