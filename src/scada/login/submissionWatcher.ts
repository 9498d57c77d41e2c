import type { PageReport } from '../viewer/pageProtocol';
import type { LoginStatus } from '../viewer/viewerState';
import { judgeSubmission, type Submission, type Verdict } from './judgeSubmission';
import type { SubmissionPermit } from './submissionGate';

export const OUTCOME_TIMEOUT_MS = 10_000;

// A verdict must hold for a while, because clients render their login form, or redirect, after the load event.
const SETTLE_DURATION_MS = 1500;
const REOPEN_DELAY_MS = 750;
// A page with a camera stream never fires its load event.
const INCOMPLETE_PAGE_DELAY_MS = 6000;

const LOGIN_STATUSES: Record<Verdict, LoginStatus> = {
  pending: 'logging_in',
  deep_link_lost: 'logging_in',
  rejected: 'logging_in',
  unknown: 'outcome_unknown',
  accepted: 'logged_in',
  undecidable: 'idle',
};

export type SubmissionWatcher = {
  /** Returns false if the watcher has finished, and the page is none of its concern. */
  handlePage: (page: PageReport, httpErrorStatus: number | null) => boolean;
  /** Continues in a new load if the password looks correct so far, and stops otherwise. */
  handleLoadStart: (requestedUrl: string) => void;
  stopWatching: () => void;
};

type SubmissionWatcherOptions = {
  submission: Submission;
  permit: SubmissionPermit;
  onStatusChange: (status: LoginStatus) => void;
  onDeepLinkLost: () => void;
};

/** Follows a submitted password until its outcome is known, and records that outcome in `permit`. */
export function startSubmissionWatcher(options: SubmissionWatcherOptions): SubmissionWatcher {
  const { permit, onStatusChange, onDeepLinkLost } = options;
  let { submission } = options;
  let stage: 'watching' | 'carried_over' | 'accepted' | 'stopped' = 'watching';
  let verdict: Verdict = 'pending';
  let observationKey = '';
  let hasTimedOut = false;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;
  const outcomeTimer = setTimeout(handleTimeout, OUTCOME_TIMEOUT_MS);

  function stopWatching(): void {
    if (stage === 'watching') permit.recordOutcome('unknown');
    stage = 'stopped';
    clearTimeout(settleTimer);
    clearTimeout(outcomeTimer);
  }

  // The watcher continues, because a slow server can still answer.
  function handleTimeout(): void {
    if (stage !== 'watching') return;
    hasTimedOut = true;
    if (verdict === 'pending' || verdict === 'undecidable') permit.recordOutcome('unknown');
    if (verdict === 'pending') onStatusChange('outcome_unknown');
  }

  function applySettledVerdict(): void {
    if (verdict === 'accepted') {
      permit.recordOutcome('accepted');
      stage = 'accepted';
      settleTimer = setTimeout(stopWatching, OUTCOME_TIMEOUT_MS);
    } else if (verdict === 'rejected') {
      permit.recordOutcome('rejected');
      stopWatching();
      onStatusChange('rejected');
    } else if (verdict === 'deep_link_lost') {
      submission = { ...submission, hasReopened: true };
      verdict = 'pending';
      onDeepLinkLost();
    } else if (verdict === 'unknown' || hasTimedOut) {
      permit.recordOutcome('unknown');
    }
  }

  function scheduleVerdict(page: PageReport): void {
    const delayMs = verdict === 'deep_link_lost' ? REOPEN_DELAY_MS : SETTLE_DURATION_MS;
    clearTimeout(settleTimer);
    settleTimer = setTimeout(applySettledVerdict, page.readyState === 'complete' ? delayMs : INCOMPLETE_PAGE_DELAY_MS);
    onStatusChange(verdict === 'pending' && hasTimedOut ? 'outcome_unknown' : LOGIN_STATUSES[verdict]);
  }

  /** A login form so soon after the screen means either a slow rejection or an expired session. */
  function handleAcceptedPage(page: PageReport): boolean {
    const isSameDocument = observationKey.startsWith(page.documentId);
    if (!isSameDocument || page.interactionCount > 0) stopWatching();
    if (stage === 'stopped' || !page.form?.isRecognized) return false;

    permit.revokeAcceptance();
    stopWatching();
    onStatusChange('outcome_unknown');
    return true;
  }

  return {
    stopWatching,
    handlePage: (page, httpErrorStatus) => {
      if (stage === 'carried_over' && (page.form || httpErrorStatus === 401)) stopWatching();
      if (stage === 'stopped') return false;
      if (stage === 'accepted') return handleAcceptedPage(page);

      verdict = judgeSubmission(page, httpErrorStatus, submission);
      const key = `${page.documentId} ${page.readyState} ${verdict}`;
      if (key !== observationKey) scheduleVerdict(page);
      observationKey = key;
      return true;
    },
    handleLoadStart: (requestedUrl) => {
      const isUnconfirmed = stage === 'watching' || stage === 'carried_over';
      stopWatching();
      if (!isUnconfirmed || (verdict !== 'accepted' && verdict !== 'undecidable')) return;
      stage = 'carried_over';
      submission = { ...submission, requestedUrl, hasReopened: true };
    },
  };
}
