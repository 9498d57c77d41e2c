import type { LoginFormReport, PageReport } from '@/scada/viewer/pageProtocol';

import { countFailureTexts } from './failureText';
import { observeNextRequest } from './observeNextRequest';

const REFUSAL_STATUSES = [400, 401, 403];
const POST_FORM_SELECTOR = '[method="post"]:not([target]), [method="post"][target^="_"]';

export type SubmissionMonitor = { getStatus: (displayedForm: LoginFormReport | undefined) => PageReport['submission'] };

/** Returns a function that tells whether the engine has posted `form`, so that a response will replace its document. */
function observeNativePost(form: HTMLFormElement | null): () => boolean {
  let submitEvent: Event | undefined;
  let hasReadFormData = false;
  form?.addEventListener('submit', (event) => (submitEvent = event));
  // form.submit() fires only this event.
  form?.addEventListener('formdata', () => (hasReadFormData = true));
  return () => hasReadFormData && !submitEvent?.defaultPrevented && form?.matches(POST_FORM_SELECTOR) === true;
}

/** Call directly before the click on the submit control. */
export function startSubmissionMonitor(
  passwordField: HTMLInputElement,
  submittedForm: LoginFormReport,
): SubmissionMonitor {
  const formDocument = passwordField.ownerDocument;
  const initialFailureTextCount = countFailureTexts(formDocument);
  let request: 'none' | 'pending' | number = 'none';

  observeNextRequest(formDocument.defaultView ?? window, async (httpStatus) => {
    request = 'pending';
    request = await httpStatus;
  });
  const isPosting = observeNativePost(passwordField.form);

  return {
    getStatus: (displayedForm) => {
      const hasLoginForm = displayedForm !== undefined;
      const isSameKind = hasLoginForm && (displayedForm.isRecognized || !submittedForm.isRecognized);
      // The form was in a frame that has loaded another document since.
      if (!formDocument.defaultView) return isSameKind ? 'rejected' : 'answered';
      // Clients show "login failed" for a lost connection too.
      if (typeof request === 'number' && (request === 0 || request >= 500)) return 'inconclusive';

      const isRefused = typeof request === 'number' && REFUSAL_STATUSES.includes(request);
      const hasNewFailureText =
        (hasLoginForm || isRefused) && countFailureTexts(formDocument) > initialFailureTextCount;
      if (hasNewFailureText || (isRefused && hasLoginForm)) return 'rejected';
      if (isRefused) return 'inconclusive';
      return request === 'pending' || (request === 'none' && isPosting()) ? 'pending' : 'answered';
    },
  };
}
