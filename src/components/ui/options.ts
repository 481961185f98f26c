import { t } from '../../i18n';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Converts a table of English labels, such as `CRAFT_LABELS`, to translated options in the table's order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: t(labels[value]),
  }));
}

/** Returns `values` without `value` if it is present, and with it appended otherwise. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
