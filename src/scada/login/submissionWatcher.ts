import { isRequestedScreen } from '../viewer/isRequestedScreen';
import type { PageReport } from '../viewer/pageProtocol';
import type { LoginStatus } from '../viewer/viewerState';
import { judgeSubmission, type Submission, type Verdict } from './judgeSubmission';
import type { SubmissionPermit } from './submissionGate';
import { createVerdictDebouncer, type Observation } from './verdictDebouncer';

export const OUTCOME_TIMEOUT_MS = 10_000;

const LOGIN_STATUSES: Record<Verdict, LoginStatus> = {
  pending: 'logging_in',
  deep_link_lost: 'logging_in',
  rejected: 'logging_in',
  unknown: 'outcome_unknown',
  accepted: 'logged_in',
  undecidable: 'idle',
};

export type SubmissionWatcher = {
  /** Returns false if the watcher has stopped, and the caller must handle `page`. */
  handlePage: (page: PageReport, httpErrorStatus: number | null) => boolean;
  handleTouch: () => void;
  /** Continues in a new load if nothing indicates a wrong password so far, and stops otherwise. */
  handleLoadStart: (requestedUrl: string) => void;
  stopWatching: () => void;
};

type SubmissionWatcherOptions = {
  submission: Pick<Submission, 'address' | 'formPage' | 'requestedUrl'>;
  permit: SubmissionPermit;
  onStatusChange: (status: LoginStatus) => void;
  onDeepLinkLost: () => void;
};

/** Follows a submitted password until its outcome is known, and records that outcome in `permit`. */
export function startSubmissionWatcher(options: SubmissionWatcherOptions): SubmissionWatcher {
  const { permit, onStatusChange, onDeepLinkLost } = options;
  const submission: Submission = { ...options.submission, canReopen: true, canReject: true, wasTouched: false };
  const debouncer = createVerdictDebouncer(applyVerdict);
  let stage: 'watching' | 'accepted' | 'stopped' = 'watching';
  let stageTimer = setTimeout(handleTimeout, OUTCOME_TIMEOUT_MS);
  let hasTimedOut = false;

  function stopWatching(): void {
    stage = 'stopped';
    clearTimeout(stageTimer);
    debouncer.resetVerdict();
    permit.recordOutcome('unknown');
  }

  // The watcher continues, because a slow server can still answer.
  function handleTimeout(): void {
    const verdict = debouncer.getVerdict();
    hasTimedOut = true;
    if (verdict === 'pending' || verdict === 'undecidable') permit.recordOutcome('unknown');
    if (verdict === 'pending') onStatusChange('outcome_unknown');
  }

  function acceptPassword(): void {
    permit.recordOutcome('accepted');
    stage = 'accepted';
    clearTimeout(stageTimer);
    stageTimer = setTimeout(stopWatching, OUTCOME_TIMEOUT_MS);
  }

  /** A login form so soon after the screen means either a slow rejection or an expired session. */
  function revokeAcceptance(): void {
    permit.revokeAcceptance();
    stopWatching();
    onStatusChange('outcome_unknown');
  }

  function rejectPassword(): void {
    permit.recordOutcome('rejected');
    stopWatching();
    onStatusChange('rejected');
  }

  function reopenScreen({ page, httpErrorStatus }: Observation): void {
    const hasFailed = page.hasFailureText || httpErrorStatus !== null;
    // Some start pages show their login form to a logged-in session too.
    if (!hasFailed && isRequestedScreen(submission.formPage.url, submission.requestedUrl)) submission.canReject = false;
    submission.canReopen = false;
    debouncer.resetVerdict();
    onDeepLinkLost();
  }

  function applyVerdict(observation: Observation): void {
    const { verdict } = observation;
    if (verdict === 'accepted') return acceptPassword();
    if (verdict === 'rejected') return rejectPassword();
    if (verdict === 'deep_link_lost') return reopenScreen(observation);
    if (verdict === 'undecidable') submission.canReject = false;
    if (verdict === 'unknown' || hasTimedOut) permit.recordOutcome('unknown');
  }

  function observePage(page: PageReport, httpErrorStatus: number | null): void {
    const verdict = judgeSubmission(page, httpErrorStatus, submission);
    if (verdict === 'unrelated_login') return stopWatching();
    debouncer.addObservation({ page, httpErrorStatus, verdict });
    const currentVerdict = debouncer.getVerdict();
    onStatusChange(currentVerdict === 'pending' && hasTimedOut ? 'outcome_unknown' : LOGIN_STATUSES[currentVerdict]);
  }

  return {
    stopWatching,
    handlePage: (page, httpErrorStatus) => {
      if (stage === 'accepted' && page.form?.isRecognized) {
        revokeAcceptance();
        return true;
      }
      if (stage === 'watching') observePage(page, httpErrorStatus);
      return stage === 'watching';
    },
    handleTouch: () => {
      if (stage === 'accepted') stopWatching();
      submission.wasTouched = true;
      submission.canReject = false;
      // The requested screen was displayed, so another screen is no longer a lost deep link.
      if (debouncer.getVerdict() === 'accepted') submission.canReopen = false;
    },
    handleLoadStart: (requestedUrl) => {
      if (stage !== 'watching' || !['accepted', 'undecidable'].includes(debouncer.getVerdict())) return stopWatching();
      debouncer.resetVerdict();
      Object.assign(submission, { requestedUrl, canReopen: false, canReject: false });
    },
  };
}
