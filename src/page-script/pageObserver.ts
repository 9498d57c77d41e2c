import type { PageReport } from '@/scada/viewer/pageProtocol';

import { findLoginForm, hasSecretField, type LoginForm } from './findLoginForm';
import { startPoller } from './poller';
import { createStructureWatcher } from './structureWatcher';
import { countFailureTexts, startSubmissionMonitor, type SubmissionMonitor } from './submissionMonitor';

const MAX_TITLE_LENGTH = 200;

/** A larger page that contains "login failed" is an event list. */
const MAX_FAILURE_PAGE_ELEMENT_COUNT = 200;

export type PageObserver = {
  inspectPage: () => { report: PageReport; form: LoginForm | null };
  /** Call directly before the click on the submit control of `form`. */
  observeSubmission: (form: LoginForm) => void;
};

function isFailurePage(): boolean {
  return document.getElementsByTagName('*').length <= MAX_FAILURE_PAGE_ELEMENT_COUNT && countFailureTexts(document) > 0;
}

/** Calls `onReport` whenever the report of this document changes. */
export function startPageObserver(onReport: (report: PageReport) => void): PageObserver {
  const documentId = crypto.getRandomValues(new Uint32Array(2)).join('-');
  const structure = createStructureWatcher(addListeners);
  const poller = startPoller(pollPage);
  let interactionCount = 0;
  let hasFailureText: boolean | undefined;
  let submissionMonitor: SubmissionMonitor | null = null;
  let lastReportText = '';

  function inspectPage(): ReturnType<PageObserver['inspectPage']> {
    const isParsed = document.readyState !== 'loading';
    const roots = isParsed ? structure.getSearchRoots() : [];
    const form = findLoginForm(roots);
    if (isParsed) hasFailureText ??= isFailurePage();

    const report: PageReport = {
      documentId,
      url: location.href,
      title: document.title.slice(0, MAX_TITLE_LENGTH),
      readyState: document.readyState,
      interactionCount,
      form: form?.report ?? null,
      hasSecretField: hasSecretField(roots),
      hasFailureText: hasFailureText ?? false,
      submission: submissionMonitor?.getStatus(form !== null) ?? 'none',
    };
    return { report, form };
  }

  function sendChangedReport(): void {
    const { report } = inspectPage();
    const reportText = JSON.stringify(report);
    if (reportText !== lastReportText) onReport(report);
    lastReportText = reportText;
  }

  function pollPage(): void {
    if (structure.updateStructure()) poller.reportActivity();
    sendChangedReport();
  }

  function handleActivity(): void {
    structure.requestScan();
    poller.reportActivity();
  }

  function handleInteraction(event: Event): void {
    if (!event.isTrusted) return;
    interactionCount += 1;
    sendChangedReport();
    handleActivity();
  }

  function handleFrameLoad(event: Event): void {
    if ((event.target as Element).localName?.endsWith('frame')) handleActivity();
  }

  // Adding the same listener again has no effect.
  function addListeners(pageDocument: Document): void {
    pageDocument.defaultView?.addEventListener('pointerdown', handleInteraction, true);
    pageDocument.defaultView?.addEventListener('keydown', handleInteraction, true);
    pageDocument.addEventListener('load', handleFrameLoad, true);
  }

  addListeners(document);
  window.addEventListener('resize', handleActivity);
  document.addEventListener('readystatechange', handleActivity);
  // The timeout lets the page's own load listeners run first.
  window.addEventListener('load', () => setTimeout(pollPage, 0));

  return {
    inspectPage,
    observeSubmission: ({ passwordField }) => {
      if (passwordField) submissionMonitor = startSubmissionMonitor(passwordField.ownerDocument);
      handleActivity();
      sendChangedReport();
    },
  };
}
