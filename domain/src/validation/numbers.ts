const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DOT_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const SPACE_GROUPED_PATTERN = /^-?[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d+)?$/;
const AMBIGUOUS_LENGTH_PATTERN = /^[1-9]\d?\.\d{3}$/;

/** Parses a typed size or count, where a comma is a decimal mark: "4,5" is 4.5. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : null;
}

/** True for text such as "1.094", which is 1094 in much of Europe and about 1 elsewhere. */
export function isAmbiguousLength(text: string): boolean {
  return AMBIGUOUS_LENGTH_PATTERN.test(text.trim());
}

/** Parses a typed length, which may group thousands: "1,094" is 1094. Returns null for other or ambiguous text. */
export function parseLength(text: string): number | null {
  const trimmed = text.trim();
  if (isAmbiguousLength(trimmed)) {
    return null;
  }
  if (COMMA_GROUPED_PATTERN.test(trimmed)) {
    return parseDecimal(trimmed.replaceAll(',', ''));
  }
  if (DOT_GROUPED_PATTERN.test(trimmed)) {
    return parseDecimal(trimmed.replaceAll('.', ''));
  }
  if (SPACE_GROUPED_PATTERN.test(trimmed)) {
    return parseDecimal(trimmed.replace(/[\s'’]/g, ''));
  }
  return parseDecimal(trimmed);
}
