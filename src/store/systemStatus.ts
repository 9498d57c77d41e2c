import { findRecord, patchRecord } from '@/utils/records';

import type { Store } from './createStore';
import type { System, SystemStatus } from './schemas/system';

function patchSystem(store: Store, systemId: string, changes: Partial<System>): void {
  store.updateData(({ systems }) => ({ systems: patchRecord(systems, systemId, changes) }));
}

/** A system whose password was rejected keeps `auth_failed` until its `loginState` changes. */
export function recordSystemStatus(store: Store, systemId: string, status: SystemStatus): void {
  if (findRecord(store.getData().systems, systemId)?.loginState === 'rejected') return;
  patchSystem(store, systemId, { status, statusUpdatedAt: new Date().toISOString() });
}

/** `rejected` also sets the status to `auth_failed`. */
export function setLoginState(store: Store, systemId: string, loginState: System['loginState']): void {
  const failure = { status: 'auth_failed', statusUpdatedAt: new Date().toISOString() } as const;
  patchSystem(store, systemId, { loginState, ...(loginState === 'rejected' && failure) });
}

export function enableHttpAuthentication(store: Store, systemId: string): void {
  patchSystem(store, systemId, { usesHttpAuthentication: true });
}
