function configWith(settings) {
  const environment = jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  jest.resetModules();
  try {
    return jest.requireActual('../app.config').default;
  } finally {
    environment.restore();
  }
}

jest.mock('expo/config-plugins', () => ({ withEntitlementsPlist: (config) => config }));

it.each(['0', '1.2', 'next', '2100000001'])('refuses the build number %s', (BUILD_NUMBER) => {
  expect(() => configWith({ BUILD_NUMBER })).toThrow(/^BUILD_NUMBER/);
});

it.each(['', 'http://releve.example.org', 'https://releve.example.org:8443'])(
  'claims no links for the server "%s", which phones cannot verify',
  (SERVER_URL) => {
    const { ios, android } = configWith({ SERVER_URL, APPLE_TEAM_ID: 'SAMPLE1234' });
    expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, undefined]);
  },
);

it('can be signed without a paid Apple team', () => {
  const { ios, android } = configWith({ SERVER_URL: 'https://releve.example.org', APPLE_TEAM_ID: '' });
  expect(ios.associatedDomains).toBeUndefined();
  expect(android.intentFilters).toHaveLength(1);
});
