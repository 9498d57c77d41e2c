import type { SystemAddress } from '@/store/schemas/system';

import { isSystemUrl } from '../urls';
import { isRequestedScreen } from '../viewer/isRequestedScreen';
import type { PageReport } from '../viewer/pageProtocol';

export type Submission = {
  address: SystemAddress;
  /** The document in which the password was submitted. */
  documentId: string;
  wasFormRecognized: boolean;
  requestedUrl: string;
  /** Whether the app has requested `requestedUrl` since the submission. */
  hasReopened: boolean;
};

export type Verdict =
  | 'pending'
  | 'accepted'
  | 'rejected'
  | 'unknown'
  /** The server shows another screen than the requested one. */
  | 'deep_link_lost'
  /** The page says nothing about the password: it asks for a one-time code, or it is an error page. */
  | 'undecidable';

/** What the displayed page says about a submitted password. `httpErrorStatus` is that of its document. */
export function judgeSubmission(page: PageReport, httpErrorStatus: number | null, submission: Submission): Verdict {
  if (page.submission === 'rejected') return 'rejected';
  if (page.submission === 'inconclusive') return 'unknown';
  if (page.submission === 'pending' || page.readyState === 'loading') return 'pending';
  if (!isSystemUrl(submission.address, page.url)) return 'undecidable';

  const hasLoginForm = page.form !== null && (page.form.isRecognized || !submission.wasFormRecognized);
  const isServerError = httpErrorStatus !== null && httpErrorStatus >= 500;
  if (isServerError) return hasLoginForm ? 'unknown' : 'undecidable';
  if (hasLoginForm) return page.documentId === submission.documentId ? 'pending' : 'rejected';
  if (httpErrorStatus === 401) return 'rejected';

  const isOnRequestedScreen = isRequestedScreen(page.url, submission.requestedUrl);
  if (!isOnRequestedScreen && page.hasSecretField) return 'undecidable';
  // A "wrong password" page has the screen's URL if the form posts to itself. A new request shows the form again.
  if (!submission.hasReopened && (!isOnRequestedScreen || page.hasFailureText)) return 'deep_link_lost';
  return httpErrorStatus === null ? 'accepted' : 'undecidable';
}
