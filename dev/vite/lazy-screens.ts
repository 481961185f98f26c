import type { Plugin } from 'vite';

const IMPORT_PATTERN = /^import \{ (\w+)(?:, type \w+)* \} from ('[^']+');$/gm;

/** Evaluates a screen's modules when its `getComponent` is first called, as Metro's inline requires do on a phone. */
export function requireScreensLazily(): Plugin {
  return {
    name: 'require-screens-lazily',
    // The development server has no `require`.
    apply: 'build',
    enforce: 'pre',
    transform: {
      filter: { id: { exclude: /node_modules/ }, code: 'getComponent: () =>' },
      handler(source) {
        let code = source;
        for (const [statement, name, path] of source.matchAll(IMPORT_PATTERN)) {
          const inlined = code.replace(
            new RegExp(`(?<=getComponent: \\(\\) => )${name}\\b`, 'g'),
            `require(${path}).${name}`,
          );
          code = inlined === code ? code : inlined.replace(statement, '');
        }
        return { code, map: null };
      },
    },
  };
}
