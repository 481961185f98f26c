import Joi from 'joi';

/** Converts a typed code ("1f4e79", "#abc") to `#RRGGBB`. Returns null for other text. */
export function normalizeHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (!digits) {
    return null;
  }
  const sixDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return `#${sixDigits.toUpperCase()}`;
}

export const colorHexSchema = Joi.string().custom(
  (text: string, helpers) =>
    normalizeHex(text) ??
    helpers.message({ custom: 'Enter a color code such as 1F4E79' }),
);
