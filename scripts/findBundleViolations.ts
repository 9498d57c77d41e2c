import { ACCOUNTS } from '../dev/fixtures/accounts';

const APP_MODULE_PATH = '/src/App.tsx';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

/** `modulePaths` are the `sources` of the bundle's source map, which start at the project root. */
export function findBundleViolations(bundle: Buffer, modulePaths: string[]): string[] {
  // With another path format, FORBIDDEN_MODULE_PATTERN would match nothing and every bundle would pass.
  if (!modulePaths.includes(APP_MODULE_PATH)) throw new Error(`modulePaths does not include ${APP_MODULE_PATH}`);

  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath));
  const leakedAccounts = ACCOUNTS.filter(({ password }) => bundle.includes(password));
  return [
    ...forbiddenPaths.map((modulePath) => `contains the module ${modulePath}`),
    ...leakedAccounts.map(({ username }) => `contains the test password of ${username}`),
  ];
}
