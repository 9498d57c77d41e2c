import type { ProtectedReadResult } from '@/services/SecureStore';

import type { Store } from './createStore';
import type { System } from './schemas/system';

/** Shows one biometric prompt if `system.requiresBiometrics` is set and the entry exists. */
export async function readSystemPassword(
  store: Store,
  { secretRef, requiresBiometrics }: System,
  promptMessage: string,
): Promise<ProtectedReadResult> {
  if (secretRef === null) return { status: 'missing' };
  try {
    if (requiresBiometrics) return await store.secrets.readProtectedSecret(secretRef, promptMessage);
    const value = await store.secrets.readSecret(secretRef);
    return value === null ? { status: 'missing' } : { status: 'success', value };
  } catch {
    // An entry that the keystore cannot decrypt has the same remedy as a missing one: the user enters the password.
    return { status: 'missing' };
  }
}
