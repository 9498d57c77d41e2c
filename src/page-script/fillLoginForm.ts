import type { Credentials } from '@/scada/viewer/pageProtocol';

import { type Field, isEditable, isSelect } from './fields';
import type { LoginForm } from './findLoginForm';
import { isEnabled, type SubmitControl } from './submitControl';

const ENABLE_TIMEOUT_MS = 1500;
const ENABLE_POLL_INTERVAL_MS = 20;

function setFieldValue(field: Field, value: string): void {
  // React intercepts `value` on the element, and ignores an input event unless the prototype's setter was used.
  Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
  field.dispatchEvent(new Event('input', { bubbles: true, composed: true }));
  field.dispatchEvent(new Event('change', { bubbles: true }));
}

function isSameUsername(text: string, username: string): boolean {
  return text.trim().toLowerCase() === username.toLowerCase();
}

function selectUsername(field: HTMLSelectElement, username: string): boolean {
  const option = Array.from(field.options).find(
    ({ value, text }) => isSameUsername(value, username) || isSameUsername(text, username),
  );
  if (option) setFieldValue(field, option.value);
  return option !== undefined;
}

function fillUsername(field: Field, username: string): boolean {
  // An empty field is read-only until it has focus, to turn off the browser's autofill.
  if (!isEditable(field) && field.value !== '') return isSameUsername(field.value, username);
  if (isSelect(field)) return selectUsername(field, username);
  setFieldValue(field, username);
  return true;
}

/** Returns false, without writing the password, if the form is fixed to other users. */
export function fillLoginForm({ usernameField, passwordField }: LoginForm, credentials: Credentials): boolean {
  if (usernameField && !fillUsername(usernameField, credentials.username)) return false;
  if (passwordField) setFieldValue(passwordField, credentials.password);
  return true;
}

function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}

/** Frameworks take over the values, and enable the submit control, in a later task than the input event. */
export async function waitUntilEnabled(submitControl: SubmitControl): Promise<void> {
  const deadline = Date.now() + ENABLE_TIMEOUT_MS;
  await waitForTimeout(0);
  while (submitControl.element.isConnected && !isEnabled(submitControl) && Date.now() < deadline) {
    await waitForTimeout(ENABLE_POLL_INTERVAL_MS);
  }
}
