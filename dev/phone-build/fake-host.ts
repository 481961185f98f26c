import { randomBytes } from 'node:crypto';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  frame: { x: 0, y: 0, ...WINDOW },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

type DispatchEvent = (instance: object, name: string, payload: object) => void;

export interface HostListeners {
  onText(text: string): void;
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
function listModuleMembers({ onError }: HostListeners): Record<string, object> {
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

function createUiManager({ onText }: HostListeners): object {
  let dispatchEvent: DispatchEvent;
  return createFake({
    registerEventHandler(handler: DispatchEvent) {
      dispatchEvent = handler;
    },
    createNode(
      _tag: number,
      name: string,
      _rootTag: number,
      props: { text?: string } | null,
      instance: object,
    ) {
      if (name === 'RNCSafeAreaProvider') {
        setImmediate(dispatchEvent, instance, 'topInsetsChange', SAFE_AREA);
      }
      onText(props?.text ?? '');
      return {};
    },
  });
}

/** The globals that React Native and the native libraries install before the bundle runs. It has no network. */
export function createHostGlobals(listeners: HostListeners): object {
  const moduleMembers = listModuleMembers(listeners);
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
    nativeFabricUIManager: createUiManager(listeners),
    setTimeout: (callback: () => void, delayMs: number) =>
      Number(setTimeout(callback, delayMs).unref()),
    setInterval: () => 0,
    requestAnimationFrame: () => 0,
    clearTimeout,
    clearInterval() {},
    cancelAnimationFrame() {},
  };
}
