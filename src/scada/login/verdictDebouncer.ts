import type { PageReport } from '../viewer/pageProtocol';
import type { Verdict } from './judgeSubmission';

const SETTLE_DELAY_MS = 1500;
const REOPEN_DELAY_MS = 750;
// A page with a camera stream never fires its load event.
export const INCOMPLETE_PAGE_DELAY_MS = 6000;

export type Observation = { page: PageReport; httpErrorStatus: number | null; verdict: Verdict };

type VerdictDebouncer = {
  addObservation: (observation: Observation) => void;
  /** The latest verdict, whether or not it has settled. */
  getVerdict: () => Verdict;
  resetVerdict: () => void;
};

function getDelayMs({ page, verdict }: Observation): number {
  if (page.readyState !== 'complete') return INCOMPLETE_PAGE_DELAY_MS;
  return verdict === 'deep_link_lost' ? REOPEN_DELAY_MS : SETTLE_DELAY_MS;
}

function isContinuation(previous: Observation, { page, verdict }: Observation): boolean {
  // A screen that reloads itself every second would otherwise never settle.
  if (previous.verdict === 'accepted' && previous.page.readyState === 'complete') {
    return verdict === 'accepted' || page.readyState === 'loading';
  }
  return (
    verdict === previous.verdict &&
    page.documentId === previous.page.documentId &&
    page.readyState === previous.page.readyState
  );
}

/** Calls `onSettled` once a verdict has lasted, because clients render their login form after the load event. */
export function createVerdictDebouncer(onSettled: (observation: Observation) => void): VerdictDebouncer {
  let current: Observation | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    getVerdict: () => current?.verdict ?? 'pending',
    addObservation: (observation) => {
      if (current && isContinuation(current, observation)) return;
      current = observation;
      clearTimeout(timer);
      timer = setTimeout(() => onSettled(observation), getDelayMs(observation));
    },
    resetVerdict: () => {
      current = null;
      clearTimeout(timer);
    },
  };
}
