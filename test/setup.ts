jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => new (require('./memoryRepository').MemoryDevice)(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-fs', () => require('./phone').fileSystem);
jest.mock('react-native-share', () => require('./phone').shareSheet);
jest.mock(
  '@react-native-documents/picker',
  () => require('./phone').documentPicker,
);
jest.mock('react-native-html-to-pdf', () => require('./htmlToPdf'));
beforeEach(require('./phone').resetPhone);
beforeEach(require('./htmlToPdf').resetPrinter);

// The bottom sheet passes Reanimated web-only arguments, and finds no native scroll view here.
const SHEET_WARNINGS =
  /Dependencies should only be used on the web|scrollable node handle/;
const { warn } = console;
console.warn = (message, ...rest) =>
  SHEET_WARNINGS.test(message) || warn(message, ...rest);

// A screen's first drawing compiles its code, which takes seconds on a busy machine.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 20_000,
});

// A toast outlives the app that showed it, and the next test would take it for its own.
beforeEach(() =>
  require('../src/design-system/overlays/toast').useToast.setState({
    toast: undefined,
  }),
);

// Screens run on real timers, which a busy machine can starve. The first failure is still printed.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
