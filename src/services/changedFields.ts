/** Compares as JSON, the form in which values are stored and sent. Null and undefined are equal. */
export function listChangedFields<Values extends object>(
  original: Partial<Record<keyof Values, unknown>>,
  values: Values,
): (keyof Values & string)[] {
  return (Object.keys(values) as (keyof Values & string)[]).filter(
    name =>
      JSON.stringify(values[name] ?? null) !==
      JSON.stringify(original[name] ?? null),
  );
}

export function pickFields<Values extends object>(
  values: Values,
  names: readonly string[],
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => names.includes(name)),
  ) as Partial<Values>;
}
