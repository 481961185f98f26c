import { constants, createContext, runInContext, type Context } from 'node:vm';

/** What V8 has and Hermes lacks, on at least one of the platforms. */
const MISSING_BUILT_INS = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
  'console',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.NumberFormat.prototype.formatToParts',
];

/** A global scope with only the built-ins of Hermes, and `hostGlobals`. */
export function createHermesContext(hostGlobals: object): Context {
  const context = Object.assign(createContext(constants.DONT_CONTEXTIFY), {
    HermesInternal: { hasPromise: () => true, useEngineQueue: () => true },
    TextEncoder,
    atob,
    btoa,
    ...hostGlobals,
  });
  runInContext(
    MISSING_BUILT_INS.map(name => `delete globalThis.${name};`).join(''),
    context,
  );
  return context;
}
