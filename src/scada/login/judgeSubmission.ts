import type { SystemAddress } from '@/store/schemas/system';

import { isSystemUrl } from '../urls';
import { isRequestedScreen } from '../viewer/isRequestedScreen';
import type { PageReport } from '../viewer/pageProtocol';
import { isLoginUrl } from './isLoginUrl';

export type Submission = {
  address: SystemAddress;
  /** The page as it was reported before the password was submitted. */
  formPage: PageReport;
  requestedUrl: string;
  /** Whether the app may still request `requestedUrl` again, which it does at most once. */
  canReopen: boolean;
  /** False once a login form can have another cause than a wrong password, such as a logout or a canceled step. */
  canReject: boolean;
  /** After a touch, the app never replaces the displayed page. */
  wasTouched: boolean;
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

/** After a recognized login form, another form that is not recognized belongs to the screen. */
function showsLoginForm({ form, documentId }: PageReport, formPage: PageReport): boolean {
  if (!form) return false;
  // The filled values or an error text can make the submitted form itself unrecognizable.
  const isSubmittedForm = documentId === formPage.documentId && form.formId === formPage.form?.formId;
  return isSubmittedForm || form.isRecognized || !formPage.form?.isRecognized;
}

function judgePageWithoutLogin(page: PageReport, httpErrorStatus: number | null, submission: Submission): Verdict {
  const isOnRequestedScreen = isRequestedScreen(page.url, submission.requestedUrl);
  if (!isOnRequestedScreen && page.hasSecretField) return 'undecidable';

  // A bookmark of the login page stands for the page that follows the login.
  const isDeepLinkLost = !isOnRequestedScreen && !isLoginUrl(submission.requestedUrl);
  // A "wrong password" page has the screen's URL if the form posts to itself. A new request shows the form again.
  if (submission.canReopen && (isDeepLinkLost || page.hasFailureText)) {
    return submission.wasTouched ? 'undecidable' : 'deep_link_lost';
  }
  return httpErrorStatus === null ? 'accepted' : 'undecidable';
}

/** What the displayed page says about a submitted password. `httpErrorStatus` is that of its document. */
export function judgeSubmission(
  page: PageReport,
  httpErrorStatus: number | null,
  submission: Submission,
): Verdict | 'unrelated_login' {
  const { address, formPage, canReject } = submission;
  const hasLoginForm = showsLoginForm(page, formPage);
  if (!canReject && (hasLoginForm || httpErrorStatus === 401)) return 'unrelated_login';

  if (page.submission === 'rejected') return 'rejected';
  if (page.submission === 'inconclusive') return 'unknown';
  if (page.submission === 'pending' || page.readyState === 'loading') return 'pending';
  if (!isSystemUrl(address, page.url)) return 'undecidable';

  const isServerError = httpErrorStatus !== null && httpErrorStatus >= 500;
  if (isServerError) return hasLoginForm ? 'unknown' : 'undecidable';
  if (hasLoginForm) return page.documentId === formPage.documentId ? 'pending' : 'rejected';
  return httpErrorStatus === 401 ? 'rejected' : judgePageWithoutLogin(page, httpErrorStatus, submission);
}
