import devConfig from '../../dev/app.config';

function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    APP_VARIANT: undefined,
    GOOGLE_MAPS_API_KEY: undefined,
    ...environment,
  });
  jest.resetModules();
  return require('../../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [undefined, 'app.walkdown'],
  ['production', 'app.walkdown'],
  ['preview', 'app.walkdown.preview'],
  ['development', 'app.walkdown.development'],
])('APP_VARIANT %s selects the application id %s', (variantName, expectedId) => {
  expect(loadAppConfig({ APP_VARIANT: variantName })).toMatchObject({
    ios: { bundleIdentifier: expectedId },
    android: { package: expectedId },
  });
});

test('an unknown APP_VARIANT throws', () => {
  expect(() => loadAppConfig({ APP_VARIANT: 'staging' })).toThrow('APP_VARIANT "staging" is not one of');
});

test('the development variant has the slug and the scheme of the dev project', () => {
  expect(loadAppConfig({ APP_VARIANT: 'development' })).toMatchObject({
    slug: devConfig.slug,
    scheme: devConfig.scheme,
  });
});

test.each([
  ['maps-key', true],
  [' ', false],
  [undefined, false],
])('GOOGLE_MAPS_API_KEY %p sets hasGoogleMapsKey to %p', (apiKey, expected) => {
  expect(loadAppConfig({ GOOGLE_MAPS_API_KEY: apiKey }).extra.hasGoogleMapsKey).toBe(expected);
});
