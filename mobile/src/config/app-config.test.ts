import createConfig from '../../app.config';

function buildConfig(NODE_ENV, EXPO_PUBLIC_API_URL) {
  Object.assign(process.env, { NODE_ENV, EXPO_PUBLIC_API_URL });
  return createConfig({ config: { name: 'Sootline' } });
}

afterEach(() => {
  process.env.NODE_ENV = 'test';
});

it.each(['http://192.168.1.20:8000', ''])('fails a release build for "%s"', (apiUrl) => {
  expect(() => buildConfig('production', apiUrl)).toThrow('requires an https:// origin');
});

it('accepts an HTTPS server in a release build', () => {
  expect(buildConfig('production', 'https://sootline.example.com').name).toBe('Sootline');
});

it('accepts a cleartext server in a development build', () => {
  expect(buildConfig('development', 'http://192.168.1.20:8000').name).toBe('Sootline');
});
