import type { LoginFormReport } from '@/scada/viewer/pageProtocol';

import { classifyForm } from './classifyForm';
import { type CredentialForm, describeCredentialForm, hasEmptyOtherField } from './credentialForm';
import { isTransparent, isVisible, queryElements, type SearchRoot } from './dom';
import { type Field, isNamedAsUsername, isOneTimeCodeField } from './fields';

export type LoginForm = CredentialForm & { report: LoginFormReport };

/** A page with more text fields than this is not a step of a login, so its fields are not examined. */
const MAX_STEP_FIELD_COUNT = 8;

const TEXT_FIELD_SELECTOR = 'select, input:not([type="hidden"]):not([type="checkbox"]):not([type="radio"])';
const CAPTCHA_SELECTOR = '[class*="captcha" i], iframe[src*="captcha" i], [data-sitekey]';

const formIds = new WeakMap<Field, number>();
let nextFormId = 1;

function getFormId(lastField: Field): number {
  const formId = formIds.get(lastField) ?? nextFormId++;
  formIds.set(lastField, formId);
  return formId;
}

// A closed dialog can stay in the page with an opacity of 0.
function findPasswordFields(roots: SearchRoot[]): Field[] {
  return queryElements<Field>(roots, 'input[type="password"]').filter(
    (field) => isVisible(field) && !isTransparent(field),
  );
}

function findStepFields(roots: SearchRoot[], isMatch: (field: Field) => boolean): Field[] {
  const fields = queryElements<Field>(roots, TEXT_FIELD_SELECTOR);
  return fields.length > MAX_STEP_FIELD_COUNT ? [] : fields.filter(isMatch).filter(isVisible);
}

function getStep({ usernameField, passwordField }: CredentialForm): LoginFormReport['step'] {
  if (!passwordField) return 'username';
  return usernameField ? 'both' : 'password';
}

function canSubmit(form: CredentialForm): boolean {
  const hasCaptcha = queryElements([form.root], CAPTCHA_SELECTOR).some(isVisible);
  return form.submitControl !== null && !hasEmptyOtherField(form) && !hasCaptcha;
}

function toLoginForm(lastField: Field): LoginForm | null {
  const form = describeCredentialForm(lastField);
  const purpose = classifyForm(form);
  const report = {
    formId: getFormId(lastField),
    step: getStep(form),
    isRecognized: purpose === 'login',
    canSubmit: canSubmit(form),
  };
  // Without a password field, only clear evidence distinguishes a login from a filter or a note.
  const isLogin = report.step === 'username' ? report.isRecognized && report.canSubmit : purpose !== 'other';
  return isLogin ? { ...form, report } : null;
}

/** Of several forms, a recognized one is preferred, and then the last one, because dialogs stack in document order. */
export function findLoginForm(roots: SearchRoot[]): LoginForm | null {
  const passwordFields = findPasswordFields(roots);
  const lastFields = passwordFields.length > 0 ? passwordFields : findStepFields(roots, isNamedAsUsername);
  const forms = lastFields.flatMap((field) => toLoginForm(field) ?? []).reverse();
  return forms.find((form) => form.report.isRecognized) ?? forms[0] ?? null;
}

export function hasSecretField(roots: SearchRoot[]): boolean {
  return findPasswordFields(roots).length > 0 || findStepFields(roots, isOneTimeCodeField).length > 0;
}
