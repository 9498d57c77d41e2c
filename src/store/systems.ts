import type { PromptFailure } from '@/services/SecureStore';
import { createId } from '@/utils/createId';
import { findRecord, upsertRecord } from '@/utils/records';

import type { Store } from './createStore';
import type { System, SystemAddress } from './schemas/system';
import { readSystemPassword } from './systemPassword';

/** An empty `password` means that the user typed none. */
export type ConnectionInput = SystemAddress & { username: string; password: string };

export type SystemInput = ConnectionInput & Pick<System, 'name' | 'autoLogin' | 'requiresBiometrics'>;

/** `missing` means that the stored password is needed and cannot be read. */
type PasswordFailure = { status: 'missing' } | PromptFailure;

type Origin = Omit<SystemAddress, 'virtualFolder'>;

export const UNTESTED_STATE = {
  status: 'untested',
  statusUpdatedAt: null,
  loginState: 'ready',
  usesHttpAuthentication: false,
} as const;

function hasSameOrigin(first: Origin, second: Origin): boolean {
  return first.scheme === second.scheme && first.host === second.host && first.port === second.port;
}

function hasSameLogin(system: System, input: ConnectionInput): boolean {
  return hasSameOrigin(system, input) && system.username === input.username && input.password === '';
}

export function hasSameConnection(system: System, input: ConnectionInput): boolean {
  return hasSameLogin(system, input) && system.virtualFolder === input.virtualFolder;
}

/** Differs between systems, and changes with each change of the address or the login. */
export function getConnectionKey({ profileId, virtualFolder }: System): string {
  return `${profileId}/${virtualFolder}`;
}

/** A stored password is valid only for the origin that it was entered for, and only together with a username. */
export function canUseStoredPassword(system: System, input: Origin & Pick<System, 'username'>): boolean {
  return system.secretRef !== null && input.username !== '' && hasSameOrigin(system, input);
}

/** Returns the `secretRef` for the saved record. It writes a new entry if one is needed, and deletes none. */
async function prepareSecret(
  store: Store,
  system: System | undefined,
  input: SystemInput,
  promptMessage: string,
): Promise<{ status: 'success'; secretRef: string | null } | PasswordFailure> {
  let { password } = input;
  const keepsPassword = system !== undefined && password === '' && canUseStoredPassword(system, input);
  if (keepsPassword && system.requiresBiometrics === input.requiresBiometrics) {
    return { status: 'success', secretRef: system.secretRef };
  }

  // Reading the protected entry is the biometric check for turning the protection off.
  if (keepsPassword || (system?.requiresBiometrics && !input.requiresBiometrics)) {
    const stored = await readSystemPassword(store, system, promptMessage);
    if (stored.status === 'success' && keepsPassword) password = stored.value;
    // An invalidated entry protects nothing any more, so it does not prevent its replacement.
    const isReplaceable = stored.status === 'missing' && !keepsPassword;
    if (stored.status !== 'success' && !isReplaceable) return stored;
  }
  if (password === '') return { status: 'success', secretRef: null };

  const secretRef = `password.${createId()}`;
  if (input.requiresBiometrics) {
    const result = await store.secrets.writeProtectedSecret(secretRef, password, promptMessage);
    if (result.status !== 'success') return result;
  } else {
    await store.secrets.writeSecret(secretRef, password);
  }
  return { status: 'success', secretRef };
}

function buildSystem(id: string, system: System | undefined, input: SystemInput, secretRef: string | null): System {
  const { name, scheme, host, port, virtualFolder, username, autoLogin, requiresBiometrics } = input;
  const fields = { id, name, scheme, host, port, virtualFolder, username, secretRef, autoLogin, requiresBiometrics };
  if (!system) return { ...fields, ...UNTESTED_STATE, profileId: createId(), createdAt: new Date().toISOString() };

  const keepsSessions = hasSameLogin(system, input) && system.requiresBiometrics === requiresBiometrics;
  return {
    ...system,
    ...fields,
    ...(!hasSameConnection(system, input) && UNTESTED_STATE),
    profileId: keepsSessions ? system.profileId : createId(),
  };
}

/**
 * Creates or updates the system `systemId`. It writes the new secret, then the record, and then deletes the
 * secret that the record does not name, so a failure or a termination at any step leaves a usable password.
 */
export async function saveSystem(
  store: Store,
  systemId: string,
  input: SystemInput,
  promptMessage: string,
): Promise<{ status: 'success'; system: System } | PasswordFailure> {
  const findSystem = (): System | undefined => findRecord(store.getData().systems, systemId);
  const previousSystem = findSystem();
  const secret = await prepareSecret(store, previousSystem, input, promptMessage);
  if (secret.status !== 'success') return secret;

  try {
    // The record is read again, because its status can change while a prompt is open.
    const system = buildSystem(systemId, findSystem(), input, secret.secretRef);
    store.updateData(({ systems }) => ({ systems: upsertRecord(systems, system) }));
    return { status: 'success', system };
  } finally {
    const usedRef = findSystem()?.secretRef;
    const unusedRef = [previousSystem?.secretRef, secret.secretRef].find((ref) => ref && ref !== usedRef);
    // A failed delete does not change the outcome of the save. The entry stays in the secret index.
    if (unusedRef) await Promise.allSettled([store.secrets.deleteSecret(unusedRef)]);
  }
}
