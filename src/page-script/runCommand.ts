import type { FillCommand, FillResult, PageCommand } from '@/scada/viewer/pageProtocol';

import { fillLoginForm, waitUntilEnabled } from './fillLoginForm';
import type { LoginForm } from './findLoginForm';
import type { PageObserver } from './pageObserver';
import { checkContact, requestAuthentication } from './requests';
import { isEnabled } from './submitControl';

/** The login form, if the page is still in the state on which the app decided. */
function findExpectedForm(observer: PageObserver, command: FillCommand): LoginForm | null {
  const { report, form } = observer.inspectPage();
  const isUnchanged =
    report.documentId === command.documentId &&
    report.interactionCount === command.interactionCount &&
    report.form?.formId === command.form.formId &&
    report.form.step === command.form.step;
  return isUnchanged ? form : null;
}

async function runFillCommand(
  observer: PageObserver,
  command: FillCommand,
  sendResult: (result: FillResult) => void,
): Promise<void> {
  const form = findExpectedForm(observer, command);
  if (form?.report.isRecognized !== command.form.isRecognized) return sendResult('form_changed');
  if (!fillLoginForm(form, command.credentials)) return sendResult('username_unavailable');
  if (!command.form.canSubmit || !form.submitControl) return sendResult('filled');

  await waitUntilEnabled(form.submitControl);
  // Filling can reveal a further field or replace the submit control.
  const filledForm = findExpectedForm(observer, command);
  const submitControl = filledForm?.report.canSubmit ? filledForm.submitControl : null;
  if (!submitControl || !isEnabled(submitControl)) return sendResult('filled');

  // The result is sent first, because the click can unload the document.
  observer.observeSubmission(form);
  sendResult('submitted');
  return submitControl.element.click();
}

export async function runCommand(
  observer: PageObserver,
  command: PageCommand,
  sendResult: (result: unknown) => void,
): Promise<void> {
  switch (command.name) {
    case 'fill_form':
      return runFillCommand(observer, command, sendResult);
    case 'request_authentication':
      return sendResult(await requestAuthentication(command.url, command.credentials));
    case 'check_contact':
      return sendResult(await checkContact(command.url));
  }
}
