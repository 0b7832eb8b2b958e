import axios from 'axios';

// The server closes an idle connection, which goes unnoticed while a render blocks the event loop.
axios.defaults.headers.common.Connection = 'close';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
    randomUUID,
  };
});
