import { randomBytes } from 'node:crypto';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const isProbe = (key) => key === 'then' || typeof key === 'symbol';

/** A native object: whatever is not `known` can be read, called and read again. */
const anything = (known = {}) =>
  new Proxy(() => {}, { get: (_, key) => (key in known || isProbe(key) ? known[key] : anything()), apply: () => anything() });

/** A native module: a method that is not given resolves with null. */
const nativeModule = (constants = {}, methods = {}) =>
  new Proxy(
    { getConstants: () => constants, ...constants, ...methods },
    { get: (known, key) => (key in known || isProbe(key) ? known[key] : async () => null) }
  );

function memoryStore(entries) {
  const values = new Map(Object.entries(entries));
  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, text) => values.set(key, text),
    remove: (key) => values.delete(key),
  };
}

/** The globals that a phone with no signal gives a bundle. Nothing in them reaches the network or the disk. */
export function systemGlobals({ session, portal, link, onText, onError }) {
  const createMMKV = ({ id }) => memoryStore(id === 'preferences' ? { portal, 'has.session': session && 'yes' } : {});
  const installing = (name, value) => () => Boolean((globals[name] = value));
  const linking = nativeModule({}, { getInitialURL: async () => link });
  const modules = {
    Appearance: nativeModule({}, { getColorScheme: () => 'light' }),
    AppState: nativeModule({ initialAppState: 'active' }),
    DeviceInfo: nativeModule({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeDOMCxx: anything({ getBoundingClientRect: () => [0, 0, SCREEN.width, 100], getParentNode: () => null }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: nativeModule({}, { now: Date.now, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => [] }),
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    NitroModules: nativeModule(
      {},
      { install: () => void (globals.NitroModulesProxy = anything({ createHybridObject: () => anything({ createMMKV }) })) }
    ),
    NotifeeApiModule: nativeModule({}, { getTriggerNotificationIds: async () => [], getDisplayedNotifications: async () => [] }),
    PlatformConstants: nativeModule({ reactNativeVersion: { major: 0, minor: 89, patch: 1 }, osVersion: '18.0', Version: 35 }),
    ReanimatedModule: nativeModule({}, { installTurboModule: installing('__reanimatedModuleProxy', anything()) }),
    RNCConfigModule: nativeModule({}, { getConfig: () => ({ config: { API_URL: 'https://server.invalid' } }) }),
    RNCNetInfo: nativeModule({}, { getCurrentState: async () => ({ type: 'none', isConnected: false }) }),
    RNCSafeAreaContext: nativeModule({
      initialWindowMetrics: { frame: { x: 0, y: 0, ...SCREEN }, insets: { top: 40, bottom: 30, left: 0, right: 0 } },
    }),
    RNGetRandomValues: nativeModule({}, { getRandomBase64: (length) => randomBytes(length).toString('base64') }),
    RNKeychainManager: nativeModule(
      {},
      {
        getGenericPasswordForOptions: async ({ service }) => service.endsWith('.session') && { password: JSON.stringify(session) },
        setGenericPasswordForOptions: async () => ({}),
      }
    ),
    SourceCode: nativeModule({ scriptURL: 'file:///main.jsbundle' }),
    WorkletsModule: nativeModule({}, { installTurboModule: installing('__workletsModuleProxy', anything()) }),
  };
  const moduleNamed = (name) => (modules[name] ??= nativeModule());

  function createNode(_tag, _view, _root, props) {
    if (props?.text) onText(props.text);
    return {};
  }

  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: (error) => (onError(error), true),
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    nativeModuleProxy: new Proxy({}, { get: (_, name) => moduleNamed(name) }),
    nativeFabricUIManager: anything({ createNode, unstable_getCurrentEventPriority: () => 0 }),
    nativeLoggingHook() {},
    __turboModuleProxy: moduleNamed,
    __nativeComponentRegistry__hasComponent: () => true,
    requestAnimationFrame: (draw) => setTimeout(draw, 16),
    cancelAnimationFrame: clearTimeout,
    ...{ clearInterval, clearTimeout, queueMicrotask, setInterval, setTimeout, TextEncoder },
  };
  return globals;
}
