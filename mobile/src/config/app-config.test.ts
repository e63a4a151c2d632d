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

it('blocks cleartext traffic to local addresses on iOS for an HTTPS server', () => {
  const { infoPlist } = buildConfig('development', 'https://sootline.example.com').ios;

  expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(false);
});

it("keeps the template's access to Metro on iOS for a cleartext server", () => {
  const { infoPlist } = buildConfig('development', 'http://192.168.1.20:8000').ios;

  expect(infoPlist.NSAppTransportSecurity).toBeUndefined();
});
