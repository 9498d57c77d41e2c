import { CONNECTION_TEST_TIMEOUT_MS, type ConnectionTestResult } from '@/scada/connectionTest';
import type { Translate } from '@/translations/createTranslator';

/** `isLoginRejected` tells whether the server refused the tested login earlier, which an anonymous success does not clear. */
export function describeTestResult(
  t: Translate,
  result: ConnectionTestResult,
  isLoginRejected: boolean,
): { title: string; message: string } {
  const reason = isLoginRejected && result.reason === 'login_unchecked' ? 'login_suspended' : result.reason;
  const values = { ...result, timeoutSeconds: CONNECTION_TEST_TIMEOUT_MS / 1000 };
  return { title: t(`systems.test.${reason}.title`), message: t(`systems.test.${reason}.message`, values) };
}
