function serverUrlWith(extra) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  jest
    .spyOn(jest.requireActual('react-native').NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://laptop.test:8081/index.bundle?dev=true' });
  return jest.requireActual('./serverUrl').serverUrl;
}

it('is the computer that runs Metro, in a development build', () => {
  expect(serverUrlWith({})).toBe('http://laptop.test:3000');
});

it('is SERVER_URL when that is set', () => {
  expect(serverUrlWith({ serverUrl: 'https://releve.example.org' })).toBe('https://releve.example.org');
});
