import { OPERATOR_ACCOUNT } from '../../dev/fixtures/accounts';
import { findBundleViolations } from '../../scripts/findBundleViolations';

const CLEAN_BUNDLE = Buffer.from('bytecode');
const APP_MODULE_PATH = '/src/App.tsx';

test.each(['/dev/fakes/camera.ts', '/test/utils/renderApp.tsx', '/node_modules/react-native-web/dist/index.js'])(
  'the module %s is a violation',
  (modulePath) => {
    expect(findBundleViolations(CLEAN_BUNDLE, [APP_MODULE_PATH, modulePath])).toEqual([
      `contains the module ${modulePath}`,
    ]);
  },
);

test('a dev directory inside a package is not a violation', () => {
  expect(findBundleViolations(CLEAN_BUNDLE, [APP_MODULE_PATH, '/node_modules/expo/src/dev/index.ts'])).toEqual([]);
});

test('a test password in the bundle is a violation', () => {
  const bundle = Buffer.from(`\0${OPERATOR_ACCOUNT.password}\0`);

  expect(findBundleViolations(bundle, [APP_MODULE_PATH])).toEqual(['contains the test password of operator1']);
});

test('module paths in an unexpected format throw', () => {
  expect(() => findBundleViolations(CLEAN_BUNDLE, ['src/App.tsx'])).toThrow(APP_MODULE_PATH);
});
