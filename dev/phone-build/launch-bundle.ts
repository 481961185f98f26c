import { readFile } from 'node:fs/promises';
import { runInContext } from 'node:vm';
import { createHostGlobals } from './fake-host.ts';
import { createHermesContext } from './hermes-context.ts';

const FIRST_SCREEN_TEXT = 'Sign in';
const TIMEOUT_MS = 60_000;

/** Starts a release bundle as a first launch does. Rejects if it throws or does not render the first screen. */
export async function launchBundle(bundlePath: string): Promise<void> {
  const code = await readFile(bundlePath, 'utf8');
  let timer: NodeJS.Timeout | undefined;
  await new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      reject,
      TIMEOUT_MS,
      new Error(`${bundlePath} did not render "${FIRST_SCREEN_TEXT}"`),
    );
    const context = createHermesContext(
      createHostGlobals({
        onText: text => text === FIRST_SCREEN_TEXT && resolve(),
        onError: reject,
      }),
    );
    runInContext(code, context, { filename: bundlePath });
    context.RN$AppRegistry.runApplication('Woolgather', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }).finally(() => clearTimeout(timer));
}
