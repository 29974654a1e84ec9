function serverUrlWith(extra) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  return jest.requireActual('./serverUrl').serverUrl;
}

beforeAll(() => {
  jest.replaceProperty(
    globalThis.__ExpoImportMetaRegistry,
    'url',
    'http://laptop.test:8081/index.bundle?dev=true',
  );
});

it('is the computer that runs Metro, in a development build', () => {
  expect(serverUrlWith({})).toBe('http://laptop.test:3000');
});

it('is SERVER_URL when that is set', () => {
  expect(serverUrlWith({ serverUrl: 'https://releve.example.org' })).toBe('https://releve.example.org');
});
