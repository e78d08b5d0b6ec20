const fs = require('node:fs');
const vm = require('node:vm');

/** Returns a stub for any native module, class or value. Each property access and call yields another stub. */
function createStub() {
  const properties = {};
  return new Proxy(function () {}, {
    get(_target, key) {
      if (key === Symbol.toPrimitive) {
        // expo-constants parses one of its native values as JSON.
        return () => '{}';
      }
      properties[key] ??= createStub();
      return properties[key];
    },
    apply: createStub,
  });
}

/**
 * Evaluates a release bundle with stubs for the native modules, and returns the app names that it registers.
 * The context has none of Node's web APIs, so the code depends on the bundle's polyfills as on a phone.
 * An error at start-up is thrown.
 */
function evaluateBundle(bundlePath) {
  const context = vm.createContext({
    // Hermes provides these two.
    TextEncoder,
    HermesInternal: createStub(),
    RN$Bridgeless: true,
    // Keeps the default error handler, which rethrows.
    __fbDisableExceptionsManager: true,
    RN$registerCallableModule: createStub(),
    nativeModuleProxy: createStub(),
    expo: createStub(),
  });
  vm.runInContext(fs.readFileSync(bundlePath, 'utf8'), context, bundlePath);
  return context.RN$AppRegistry.getAppKeys();
}

module.exports = { evaluateBundle };
