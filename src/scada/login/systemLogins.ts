import type { Store } from '@/store/createStore';
import type { System } from '@/store/schemas/system';
import { enableHttpAuthentication } from '@/store/systemStatus';
import { tryWrite } from '@/store/tryWrite';

import { createPasswordCache, type PasswordResult } from './passwordCache';
import { createSubmissionGate, type PermitRefusal, type SubmissionPermit } from './submissionGate';

/** One web session's access to the login state that all sessions of its system share. */
export type SystemLogin = {
  /** The current record. Its origin and credentials are constant, because a change replaces `profileId`. */
  getSystem: () => System;
  readPassword: () => Promise<PasswordResult>;
  requestPermit: (isConfirmed: boolean, signal: AbortSignal) => Promise<SubmissionPermit | PermitRefusal>;
  /** Has later sessions authenticate before their first load. */
  recordHttpChallenge: () => void;
  /** The password leaves memory when the system's last session is released. */
  releaseLogin: () => void;
};

export type SystemLogins = {
  acquireLogin: (system: System, promptMessage: string) => SystemLogin;
  forgetAllPasswords: () => void;
};

export function createSystemLogins(store: Store): SystemLogins {
  const passwords = createPasswordCache(store);
  const gate = createSubmissionGate(store);
  const activeLogins = new Set<SystemLogin>();

  function acquireLogin(system: System, promptMessage: string): SystemLogin {
    const login: SystemLogin = {
      getSystem: () => store.getData().systems.find(({ profileId }) => profileId === system.profileId) ?? system,
      readPassword: () => passwords.readPassword(login.getSystem(), promptMessage),
      requestPermit: (isConfirmed, signal) => gate.requestPermit(system, isConfirmed, signal),
      recordHttpChallenge: () => {
        if (!login.getSystem().usesHttpAuthentication) tryWrite(() => enableHttpAuthentication(store, system.id));
      },
      releaseLogin: () => {
        activeLogins.delete(login);
        const isInUse = [...activeLogins].some((other) => other.getSystem().profileId === system.profileId);
        if (!isInUse) passwords.forgetPassword(system);
      },
    };
    activeLogins.add(login);
    return login;
  }

  return { acquireLogin, forgetAllPasswords: passwords.forgetAllPasswords };
}
