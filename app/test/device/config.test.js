function apiUrlOf(address, { release }) {
  jest.replaceProperty(global, '__DEV__', !release);
  jest.resetModules();
  jest.doMock('react-native-config', () => ({ API_URL: address }));
  return require('../../src/services/device/config').apiUrl;
}

afterEach(() => jest.restoreAllMocks());

test('a release build takes an HTTPS address as people type it', () => {
  expect(apiUrlOf(' https://cases.example.org/ ', { release: true })).toBe('https://cases.example.org');
});

test.each(['http://cases.example.org', 'http://localhost:4000', 'cases.example.org', 'https://', '', undefined])(
  'a release build refuses %p',
  (address) => {
    expect(() => apiUrlOf(address, { release: true })).toThrow(/only to an HTTPS server.*API_URL/);
  }
);

test('a development build may use plain HTTP, and falls back to the local server', () => {
  expect(apiUrlOf('http://192.168.1.4:4000', { release: false })).toBe('http://192.168.1.4:4000');
  expect(apiUrlOf(undefined, { release: false })).toBe('http://localhost:4000');
});
