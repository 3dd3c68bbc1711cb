import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual<{ FakeModal: unknown }>('./FakeModal').FakeModal,
}));

// Where Node's Buffer exists, @exodus/bytes expects Node's TextDecoder too, and jest-expo installs a UTF-8-only one.
Object.assign(globalThis, { TextDecoder });

// The default of one second is too short for a sheet's animation on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('@/screens/scripts/editor/CodeEditor', () => jest.requireActual<object>('./FakeCodeEditor'));
