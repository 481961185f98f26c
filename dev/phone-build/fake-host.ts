import { randomBytes } from 'node:crypto';
import scheduler from 'scheduler';
import type { ViewTree } from './view-tree.ts';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  frame: { x: 0, y: 0, ...WINDOW },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export interface HostOptions {
  tree: ViewTree;
  /** Members that replace those of the native module with the same name. */
  modules?: Record<string, object>;
  globals?: object;
  /** No timer fires after it aborts, as in an app that was closed. */
  signal: AbortSignal;
  onError(error: unknown): void;
}

/** Any method that `members` lacks does nothing, and returns an empty object as a native handle. */
function createFake(members: object = {}): object {
  return new Proxy(members, {
    get: (target, name) =>
      Reflect.get(target, name) ??
      (/^(__|then$)/.test(String(name)) ? undefined : () => ({})),
  });
}

/** Only the answers that a first launch reads. */
function listModuleMembers({ onError }: HostOptions): Record<string, object> {
  return {
    Appearance: { getColorScheme: () => 'light' },
    AppState: { getConstants: () => ({ initialAppState: 'active' }) },
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    },
    ExceptionsManager: { reportException: onError },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    // A flag without a value has its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { get: () => () => undefined },
    ),
    NotifeeApiModule: { getInitialNotification: async () => null },
    RNAsyncStorage: { getKeys: async () => [], getValues: async () => [] },
    RNBootSplash: { hide: async () => {} },
    RNCConfigModule: {
      getConfig: () => ({ config: { API_URL: 'https://woolgather.invalid' } }),
    },
    RNGetRandomValues: {
      getRandomBase64: (length: number) =>
        randomBytes(length).toString('base64'),
    },
  };
}

/** The globals that React Native and the native libraries install before the bundle runs. */
export function createHostGlobals(options: HostOptions): object {
  const { tree, modules, globals, signal } = options;
  const moduleMembers = { ...listModuleMembers(options), ...modules };
  tree.on('create', view => {
    if (view.name === 'RNCSafeAreaProvider') {
      setImmediate(() => tree.sendEvent(view, 'topInsetsChange', SAFE_AREA));
    }
  });

  function startTimer(callback: () => void, delayMs: number): number {
    return Number(
      setTimeout(() => signal.aborted || callback(), delayMs).unref(),
    );
  }

  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createFake(),
    // There is no UI thread, so a shared value never changes.
    __workletsModuleProxy: createFake({ synchronizableGetDirty: () => false }),
    nativeLoggingHook() {},
    nativeModuleProxy: new Proxy(
      {},
      { get: (_target, name: string) => createFake(moduleMembers[name]) },
    ),
    nativeFabricUIManager: createFake(tree.uiManager),
    nativeRuntimeScheduler: scheduler,
    setTimeout: startTimer,
    setInterval: () => 0,
    requestAnimationFrame: (callback: () => void) => startTimer(callback, 0),
    clearTimeout,
    clearInterval() {},
    cancelAnimationFrame: clearTimeout,
    ...globals,
  };
}
