jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));

// From version 22, Node.js has a WebSocket that would open a real connection.
globalThis.WebSocket = class {
  close() {}
};
