const SERVER = 'https://family.example.com';
const credentials = { deviceToken: 'from the first release' };

/** Starts a build that names `serverAddress` on a phone whose storage holds `stored`. */
async function launch(serverAddress, stored) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { serverAddress } } }));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getItem: async (key) => stored[key] ?? null,
    setItem: async (key, text) => Object.assign(stored, { [key]: text }),
  }));
  const loaded = await require('../src/api/credentials').loadCredentials();
  return [require('../src/api/serverAddress').currentServer(), loaded];
}

test('an upgraded phone keeps its compiled address, whatever a later build names', async () => {
  const stored = { credentials: JSON.stringify(credentials) };
  for (const builtIn of [SERVER, 'https://other.example', undefined]) {
    expect(await launch(builtIn, stored)).toEqual([SERVER, credentials]);
  }
});

test('tokens whose server is not known are sent nowhere', async () => {
  expect(await launch(undefined, { credentials: JSON.stringify(credentials) })).toEqual([
    null,
    null,
  ]);
});
