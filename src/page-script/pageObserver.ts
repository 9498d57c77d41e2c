import type { PageReport } from '@/scada/viewer/pageProtocol';

import { getDocuments } from './dom';
import { isFailurePage } from './failureText';
import { findLoginForm, hasSecretField, type LoginForm } from './findLoginForm';
import { startPoller } from './poller';
import { createStructureWatcher } from './structureWatcher';
import { startSubmissionMonitor, type SubmissionMonitor } from './submissionMonitor';

const MAX_TITLE_LENGTH = 200;

// A screen reader activates a control with mouse events only.
const INTERACTION_EVENT_TYPES = ['pointerdown', 'mousedown', 'keydown'];

export type PageObserver = {
  inspectPage: () => { report: PageReport; form: LoginForm | null };
  /** Call directly before the click on the submit control of `form`. */
  observeSubmission: (form: LoginForm) => void;
};

/** Calls `onReport` whenever the report of this document changes. */
export function startPageObserver(onReport: (report: PageReport) => void): PageObserver {
  const documentId = crypto.getRandomValues(new Uint32Array(2)).join('-');
  const structure = createStructureWatcher(addListeners);
  const poller = startPoller(pollPage);
  let interactionCount = 0;
  let submissionMonitor: SubmissionMonitor | null = null;
  let lastReportText = '';

  function inspectPage(): ReturnType<PageObserver['inspectPage']> {
    const roots = document.readyState === 'loading' ? [] : structure.getSearchRoots();
    const form = findLoginForm(roots);

    const report: PageReport = {
      documentId,
      url: location.href,
      title: document.title.slice(0, MAX_TITLE_LENGTH),
      readyState: document.readyState,
      interactionCount,
      form: form?.report ?? null,
      hasSecretField: hasSecretField(roots),
      hasFailureText: getDocuments(roots).some(isFailurePage),
      submission: submissionMonitor?.getStatus(form?.report) ?? 'none',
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
    for (const type of INTERACTION_EVENT_TYPES)
      pageDocument.defaultView?.addEventListener(type, handleInteraction, true);
    pageDocument.addEventListener('load', handleFrameLoad, true);
  }

  addListeners(document);
  window.addEventListener('resize', handleActivity);
  document.addEventListener('readystatechange', handleActivity);
  // The timeout lets the page's own load listeners run first.
  window.addEventListener('load', () => setTimeout(pollPage, 0));

  return {
    inspectPage,
    observeSubmission: ({ passwordField, report }) => {
      if (passwordField) submissionMonitor = startSubmissionMonitor(passwordField, report);
      handleActivity();
      sendChangedReport();
    },
  };
}
