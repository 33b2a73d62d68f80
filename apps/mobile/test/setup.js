const { format } = require('node:util');
const { configure } = require('@testing-library/react-native');

// Only third-party native bindings are mocked. The app's own capabilities are passed in as fake services.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

const { setUpTests, configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
setUpTests();
// sonner-native passes dependency arrays, about which Reanimated warns at every toast.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
require('./stubSkiaFontAssets.js');
configure({ asyncUtilTimeout: 10_000 });

// React retries a render that throws, so assertions alone can miss it.
const consoleErrors = [];
console.error = (...values) => consoleErrors.push(format(...values));
afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});
