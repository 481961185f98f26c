import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance } from 'i18next';

export const LOCALE = 'en-US';

type Placeholders = Record<string, string | number>;

// The English sentence is the key, so English needs no catalog: a missing key is interpolated as it is.
const i18n = createInstance();
i18n.init({
  // With a region or a fallback, each call would go through `Intl` and three languages.
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

const numberFormat = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: 2,
});

/** Groups thousands and keeps at most two decimals: "1,240", "0.6". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

// i18next resolves languages, namespaces and options on each call, which is too slow for every label of every render.
const translateFixedSentence = weakMapMemoize((sentence: string) =>
  i18n.t(sentence),
);

/** Translates a whole sentence: `t('Block {{username}}?', { username })`. */
export function t(sentence: string, placeholders?: Placeholders): string {
  return placeholders
    ? i18n.t(sentence, { replace: placeholders })
    : translateFixedSentence(sentence);
}

/**
 * Translates the sentence that fits `count`, which fills `{{count}}`. The form is chosen here because Hermes has no
 * `Intl.PluralRules`.
 */
export function tPlural(
  count: number,
  singular: string,
  plural: string,
  placeholders?: Placeholders,
): string {
  return t(count === 1 ? singular : plural, {
    ...placeholders,
    count: formatNumber(count),
  });
}

/** "Worsted · 2 skeins". Skips the empty entries of `facts`. */
export function joinFacts(
  facts: (string | false | null | undefined)[],
): string {
  return facts.filter(Boolean).join(' · ');
}
