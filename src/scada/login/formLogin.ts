import { isSystemUrl } from '../urls';
import type { PageChannel } from '../viewer/pageChannel';
import type { LoginFormReport, PageReport } from '../viewer/pageProtocol';
import type { LoginStatus } from '../viewer/viewerState';
import { decideFormAction } from './decideFormAction';
import type { SubmissionPermit } from './submissionGate';
import { OUTCOME_TIMEOUT_MS, startSubmissionWatcher, type SubmissionWatcher } from './submissionWatcher';
import { submitForm } from './submitForm';
import type { SystemLogin } from './systemLogins';

/** A form that appears later than this after the page loaded is not part of the load. */
const FRESH_LOAD_DURATION_MS = 20_000;

/** Covers the wait for another pane's submission, and the page's answer to the fill command. */
const STEP_TIMEOUT_MS = OUTCOME_TIMEOUT_MS + 5000;

/** What one web session remembers about its login from one load to the next. */
export type SessionLoginState = { isHttpAuthenticated: boolean; watcher: SubmissionWatcher | null };

export type FormLogin = {
  handlePage: (page: PageReport, httpErrorStatus: number | null) => void;
  handleTouch: () => void;
  /** Fills the displayed form at the user's request. Returns false if there is none. */
  confirmForm: () => boolean;
  hasSubmittedPassword: () => boolean;
};

type FormLoginOptions = {
  channel: PageChannel;
  login: SystemLogin;
  session: SessionLoginState;
  requestedUrl: string;
  isConfirmed: boolean;
  isPageInitiated?: boolean;
  signal: AbortSignal;
  onStatusChange: (status: LoginStatus) => void;
  onDeepLinkLost: () => void;
};

function getFormKey({ documentId, form }: PageReport): string {
  return `${documentId} ${form?.formId}`;
}

/** The form login of one load. */
export function createFormLogin(options: FormLoginOptions): FormLogin {
  const { channel, login, session, requestedUrl, signal, onStatusChange, onDeepLinkLost } = options;
  let { isConfirmed } = options;
  let currentPage: PageReport | null = null;
  let freshUntil = options.isPageInitiated ? 0 : Infinity;
  let hasSubmittedUsername = false;
  let hasSubmittedPassword = false;
  let isFilling = false;
  /** The form whose notice stays as it is while the form is displayed. */
  let handledFormKey = '';
  let stepTimer: ReturnType<typeof setTimeout> | undefined;

  session.watcher?.handleLoadStart(requestedUrl);
  signal.addEventListener('abort', () => clearTimeout(stepTimer));

  function setStatus(status: LoginStatus): void {
    clearTimeout(stepTimer);
    onStatusChange(status);
  }

  function watchSubmission(formPage: PageReport, permit: SubmissionPermit): void {
    const submission = { address: login.getSystem(), formPage, requestedUrl };
    hasSubmittedPassword = true;
    clearTimeout(stepTimer);
    session.watcher = startSubmissionWatcher({ submission, permit, onStatusChange, onDeepLinkLost });
  }

  async function fillForm(page: PageReport, form: LoginFormReport): Promise<void> {
    isFilling = true;
    setStatus('logging_in');
    stepTimer = setTimeout(() => setStatus('outcome_unknown'), STEP_TIMEOUT_MS);
    const result = await submitForm({ channel, login, page, form, isConfirmed, signal });
    if (signal.aborted) return;

    isFilling = false;
    if (result.type !== 'form_changed') handledFormKey = getFormKey(page);
    if (result.type === 'not_submitted') setStatus(result.notice);
    if (result.type === 'username_submitted') hasSubmittedUsername = true;
    if (result.type === 'password_submitted') watchSubmission(page, result.permit);
    // Reports that arrived in the meantime have not been handled.
    if (currentPage && currentPage !== page) handlePage(currentPage, null);
  }

  function handlePage(page: PageReport, httpErrorStatus: number | null): void {
    currentPage = page;
    if (page.readyState === 'complete') freshUntil = Math.min(freshUntil, Date.now() + FRESH_LOAD_DURATION_MS);
    if (isFilling || session.watcher?.handlePage(page, httpErrorStatus)) return;
    if (getFormKey(page) === handledFormKey) return;

    const system = login.getSystem();
    // Clients replace the form after a rejection, and the notice must outlast that.
    if (hasSubmittedPassword && page.form && system.loginState === 'rejected') return;

    const isFreshLoad = !hasSubmittedPassword && Date.now() < freshUntil;
    const action = decideFormAction(page, { ...session, system, isFreshLoad, isConfirmed, hasSubmittedUsername });
    handledFormKey = '';
    if (action !== 'fill') setStatus(action);
    else if (page.form) void fillForm(page, page.form);
  }

  return {
    handlePage,
    hasSubmittedPassword: () => hasSubmittedPassword,
    handleTouch: () => {
      freshUntil = 0;
      session.watcher?.handleTouch();
    },
    confirmForm: () => {
      if (isFilling || !currentPage?.form || !isSystemUrl(login.getSystem(), currentPage.url)) return false;
      session.watcher?.stopWatching();
      isConfirmed = true;
      hasSubmittedPassword = false;
      freshUntil = Date.now() + FRESH_LOAD_DURATION_MS;
      void fillForm(currentPage, currentPage.form);
      return true;
    },
  };
}
