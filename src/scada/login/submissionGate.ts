import type { Store } from '@/store/createStore';
import type { System } from '@/store/schemas/system';
import { recordSystemStatus, setLoginState } from '@/store/systemStatus';
import { tryWrite } from '@/store/tryWrite';

export type SubmissionOutcome = 'accepted' | 'rejected' | 'unknown' | 'not_submitted';

/** The permission to submit the stored password once. */
export type SubmissionPermit = {
  /** The first call lets the next pane proceed. `unknown` changes nothing, so a later outcome can follow it. */
  recordOutcome: (outcome: SubmissionOutcome) => void;
  /** Returns an accepted submission to the unknown outcome. */
  revokeAcceptance: () => void;
};

export type PermitRefusal = 'rejected' | 'outcome_unknown';

type SubmissionGate = {
  /**
   * Waits for the outcome of the system's running submission. `isConfirmed` means that the user asked for
   * this one. If `signal` aborts before an outcome is recorded, the outcome stays unknown.
   */
  requestPermit: (
    system: System,
    isConfirmed: boolean,
    signal: AbortSignal,
  ) => Promise<SubmissionPermit | PermitRefusal>;
};

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolvePromise: () => void;
  const promise = new Promise<void>((resolve) => {
    resolvePromise = resolve;
  });
  return { promise, resolve: () => resolvePromise() };
}

/** Servers lock an account after a few failures, so a password that may be wrong is never submitted again unasked. */
export function createSubmissionGate(store: Store): SubmissionGate {
  const lastOutcomeByProfileId = new Map<string, Promise<void>>();

  /** Undefined once the system is deleted, or has another address or password. */
  function findLoginState(system: System): System['loginState'] | undefined {
    return store.getData().systems.find(({ profileId }) => profileId === system.profileId)?.loginState;
  }

  function writeLoginState(system: System, loginState: System['loginState']): boolean {
    return findLoginState(system) !== undefined && tryWrite(() => setLoginState(store, system.id, loginState));
  }

  function issuePermit(system: System, isConfirmed: boolean, onOutcome: () => void): SubmissionPermit | PermitRefusal {
    const previousState = findLoginState(system);
    if (previousState === undefined) return 'outcome_unknown';
    if (!isConfirmed && previousState !== 'ready') return previousState === 'rejected' ? 'rejected' : 'outcome_unknown';

    // The submission is recorded first, so that it also counts if the app terminates before the outcome.
    if (!writeLoginState(system, 'submitted') && !isConfirmed) return 'outcome_unknown';
    return {
      revokeAcceptance: () => writeLoginState(system, 'submitted'),
      recordOutcome: (outcome) => {
        if (outcome === 'rejected') writeLoginState(system, 'rejected');
        if (outcome === 'not_submitted') writeLoginState(system, previousState);
        if (outcome === 'accepted' && writeLoginState(system, 'ready')) {
          tryWrite(() => recordSystemStatus(store, system.id, 'reachable'));
        }
        onOutcome();
      },
    };
  }

  return {
    requestPermit: async (system, isConfirmed, signal) => {
      const previousOutcome = lastOutcomeByProfileId.get(system.profileId);
      const outcome = createDeferred();
      lastOutcomeByProfileId.set(system.profileId, outcome.promise);
      await previousOutcome;

      const permit = signal.aborted ? 'outcome_unknown' : issuePermit(system, isConfirmed, outcome.resolve);
      signal.addEventListener('abort', outcome.resolve);
      if (typeof permit === 'string') outcome.resolve();
      return permit;
    },
  };
}
