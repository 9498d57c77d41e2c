import { createId } from '@/utils/createId';
import { findRecord } from '@/utils/records';

import type { Store } from './createStore';
import type { LoginAttempt } from './schemas/loginAttempt';

export const MAX_LOGIN_ATTEMPT_COUNT = 200;

/** Attempts are stored newest first. Nothing is stored for a link that was deleted during the attempt. */
export function recordLoginAttempt(store: Store, linkId: string, result: LoginAttempt['result']): void {
  if (!findRecord(store.getData().deviceLinks, linkId)) return;
  const attempt = { id: createId(), linkId, at: new Date().toISOString(), result };
  store.updateData(({ loginAttempts }) => ({
    loginAttempts: [attempt, ...loginAttempts].slice(0, MAX_LOGIN_ATTEMPT_COUNT),
  }));
}
