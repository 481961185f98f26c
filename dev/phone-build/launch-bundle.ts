import { readFile } from 'node:fs/promises';
import { Script } from 'node:vm';
import { createHostGlobals, type HostOptions } from './fake-host.ts';
import { createHermesContext } from './hermes-context.ts';
import { ViewTree } from './view-tree.ts';

const FIRST_SCREEN_TEXT = 'Sign in';
const TIMEOUT_MS = 60_000;

export interface RunningBundle {
  emitDeviceEvent(name: string, payload: unknown): void;
}

export async function loadBundle(bundlePath: string): Promise<Script> {
  return new Script(await readFile(bundlePath, 'utf8'), {
    filename: bundlePath,
  });
}

export function startBundle(bundle: Script, host: HostOptions): RunningBundle {
  const context = createHermesContext(createHostGlobals(host));
  bundle.runInContext(context);
  context.RN$AppRegistry.runApplication('Woolgather', {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  return {
    emitDeviceEvent: (name, payload) =>
      context.__rctDeviceEventEmitter.emit(name, payload),
  };
}

/** Starts a release bundle as a first launch does. Rejects if it throws or does not render the first screen. */
export async function checkFirstLaunch(bundlePath: string): Promise<void> {
  const bundle = await loadBundle(bundlePath);
  const tree = new ViewTree();
  const running = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  await new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      reject,
      TIMEOUT_MS,
      new Error(`${bundlePath} did not render "${FIRST_SCREEN_TEXT}"`),
    );
    tree.on(
      'create',
      view => view.props.text === FIRST_SCREEN_TEXT && resolve(),
    );
    startBundle(bundle, { tree, signal: running.signal, onError: reject });
  }).finally(() => {
    clearTimeout(timer);
    running.abort();
  });
}
