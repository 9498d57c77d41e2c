import type { PageChannel } from '../viewer/pageChannel';
import { fillResultSchema, type LoginFormReport, type PageReport } from '../viewer/pageProtocol';
import type { LoginNotice } from '../viewer/viewerState';
import type { SubmissionPermit } from './submissionGate';
import type { SystemLogin } from './systemLogins';

type SubmitFormResult =
  | { type: 'password_submitted'; permit: SubmissionPermit }
  | { type: 'username_submitted' }
  | { type: 'form_changed' }
  | { type: 'not_submitted'; notice: LoginNotice };

type SubmitFormOptions = {
  channel: PageChannel;
  login: SystemLogin;
  page: PageReport;
  form: LoginFormReport;
  isConfirmed: boolean;
  signal: AbortSignal;
};

const UNSUBMITTED_RESULTS = {
  form_changed: { type: 'form_changed' },
  filled: { type: 'not_submitted', notice: 'input_required' },
  username_unavailable: { type: 'not_submitted', notice: 'username_unavailable' },
  no_answer: { type: 'not_submitted', notice: 'outcome_unknown' },
} as const;

/** Sends the credentials that `form` asks for to the page. The password is sent only with a permit. */
export async function submitForm(options: SubmitFormOptions): Promise<SubmitFormResult> {
  const { channel, login, page, form, isConfirmed, signal } = options;

  async function fillForm(password: string): Promise<keyof typeof UNSUBMITTED_RESULTS | 'submitted'> {
    const { documentId, interactionCount } = page;
    const credentials = { username: login.getSystem().username, password };
    const command = { name: 'fill_form', documentId, interactionCount, form, credentials } as const;
    return (await channel.runCommand(command, fillResultSchema)) ?? 'no_answer';
  }

  if (form.step === 'username') {
    const fillResult = await fillForm('');
    return fillResult === 'submitted' ? { type: 'username_submitted' } : UNSUBMITTED_RESULTS[fillResult];
  }

  const passwordResult = await login.readPassword();
  if (passwordResult.status === 'password_missing') return { type: 'not_submitted', notice: 'password_missing' };
  if (passwordResult.status !== 'success') return { type: 'not_submitted', notice: 'confirmation_required' };

  const permit = await login.requestPermit(isConfirmed, signal);
  if (typeof permit === 'string') return { type: 'not_submitted', notice: permit };

  const fillResult = await fillForm(passwordResult.password);
  if (fillResult === 'submitted') return { type: 'password_submitted', permit };
  permit.recordOutcome(fillResult === 'no_answer' ? 'unknown' : 'not_submitted');
  return UNSUBMITTED_RESULTS[fillResult];
}
