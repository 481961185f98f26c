import { SSF } from '@e965/xlsx';
import { daySchema } from '@woolgather/domain/kals/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

export type DayOrder = 'dayFirst' | 'monthFirst';

const MONTH_COUNT = 12;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
/** A spreadsheet's number for a day, which a CSV file gets if the cell has lost its format. */
const SERIAL_PATTERN = /^[34]\d{4}$/;
const NAMED_MONTH_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];

/** Undefined if `text` could be read either way. A dotted date has its day first. */
function getDayOrder(text: string): DayOrder | undefined {
  const [, first, separator, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (Number(second) > MONTH_COUNT) {
    return 'monthFirst';
  }
  return Number(first) > MONTH_COUNT || separator === '.'
    ? 'dayFirst'
    : undefined;
}

/** The order that the unambiguous dates among `texts` agree on. */
export function detectDayOrder(texts: string[]): DayOrder | undefined {
  const orders = [...new Set(texts.flatMap(text => getDayOrder(text) ?? []))];
  return orders.length === 1 ? orders[0] : undefined;
}

/** Returns the year, the month and the day, or nothing. */
function splitDate(text: string, columnOrder: DayOrder | undefined): string[] {
  if (SERIAL_PATTERN.test(text)) {
    return SSF.format('yyyy-mm-dd', Number(text)).split('-');
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    return yearFirst.slice(1);
  }
  const [, first, , second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (year) {
    const order = getDayOrder(text) ?? columnOrder;
    const [month, day] =
      order === 'dayFirst' ? [second, first] : [first, second];
    return order || month === day ? [year.padStart(4, '20'), month, day] : [];
  }
  const words = text.replace(/[\s,.-]+/g, ' ');
  const date = NAMED_MONTH_FORMATS.map(format =>
    parse(words, format, new Date(2020, 0)),
  ).find(isValid);
  return date ? lightFormat(date, 'yyyy-M-d').split('-') : [];
}

/** Returns YYYY-MM-DD, or null for text that is not one day, such as "May 2020" or a lone 01/02/2024. */
export function parseDay(
  text: string,
  columnOrder: DayOrder | undefined,
): string | null {
  const day = splitDate(text, columnOrder)
    .map(part => part.padStart(2, '0'))
    .join('-');
  return validateInput(daySchema, day).value ?? null;
}
