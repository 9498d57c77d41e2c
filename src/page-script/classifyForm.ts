import { isLoginUrl } from '@/scada/login/isLoginUrl';

import { type CredentialForm, hasEmptyOtherField } from './credentialForm';
import { getAttributeText } from './dom';
import { getLabelText, isNamedAsAccount, isNamedAsUsername, isSelect } from './fields';
import { type FormContext, hasScreenText, readFormContext } from './formContext';
import {
  DEVICE_WORDING,
  LOGIN_ADDRESS,
  LOGIN_NOTE_WORDING,
  LOGIN_WORDING,
  normalizeIdentifier,
  OTHER_PURPOSE_WORDING,
  removeWording,
  UNRELATED_LOGIN_WORDING,
} from './wording';

/** `login` may be filled automatically, `possible_login` only on request, and `other` never. */
type FormPurpose = 'login' | 'possible_login' | 'other';

/** Whether the main frame has a login address that is not below a device, as "/cameras/3/login" is. */
function isSystemLoginPage(): boolean {
  const route = normalizeIdentifier(location.pathname + location.hash.replace(/\?.*/, ''));
  const singularRoute = route.replace(/(s|\d+)\b/g, '');
  return isLoginUrl(location.href) && !DEVICE_WORDING.test(`${route} ${singularRoute}`);
}

function hasLoginAddress({ root, usernameField, passwordField }: CredentialForm): boolean {
  const { pathname, hash } = root.ownerDocument.location;
  const action = (passwordField ?? usernameField)?.form?.getAttribute('action') ?? '';
  return [pathname, hash, action].some((part) => LOGIN_ADDRESS.test(normalizeIdentifier(part.replace(/\?.*/, ''))));
}

// "Login" in a label or a table cell names the username field, also in user administration.
function hasLoginHeading({ headingText }: FormContext): boolean {
  return LOGIN_WORDING.test(removeWording(headingText, UNRELATED_LOGIN_WORDING));
}

function hasLoginAutocomplete({ usernameField, passwordField }: CredentialForm): boolean {
  const tokens = [usernameField, passwordField].map((field) => field && getAttributeText(field, ['autocomplete']));
  return /\b(username|email)\b.*\bcurrent-password\b/.test(tokens.join(' '));
}

function setsPassword({ passwordField, otherFields, submitControl }: CredentialForm): boolean {
  if (otherFields.some((field) => field.type === 'password')) return true;
  // Some login forms use new-password to turn off the browser's password manager.
  return passwordField?.autocomplete === 'new-password' && submitControl?.labelKind !== 'login';
}

function submitsToOtherOrigin({ root, usernameField, passwordField, submitControl }: CredentialForm): boolean {
  const action =
    submitControl?.element.getAttribute('formaction') ?? (passwordField ?? usernameField)?.form?.getAttribute('action');
  const link = root.ownerDocument.createElement('a');
  link.href = action ?? '';
  return link.protocol.startsWith('http') && link.origin !== location.origin;
}

/** True if the field taken for the username has a label or a value that suggests something else. */
function hasDoubtfulUsernameField({ usernameField: field }: CredentialForm): boolean {
  if (!field || isNamedAsUsername(field)) return false;
  return getLabelText(field) !== '' || (!isSelect(field) && field.value !== '');
}

/** True if no <form> or dialog separates the elements from other fields and text, so they may be unrelated. */
function isPartOfScreen({ root, hasContainer, otherFields, usernameField, passwordField }: CredentialForm): boolean {
  if (hasContainer) return false;
  const isSingleField = !usernameField || !passwordField;
  if (isSingleField && root.localName === 'body') return true;
  return !otherFields.every(isSelect) || hasScreenText(root);
}

/** True for a text field of a screen, such as "Recipe name", that precedes the Login button of a navigation bar. */
function isScreenField({ root, usernameField, passwordField }: CredentialForm): boolean {
  return !passwordField && usernameField !== null && (!isNamedAsAccount(usernameField) || hasScreenText(root));
}

export function classifyForm(form: CredentialForm): FormPurpose {
  if (setsPassword(form) || submitsToOtherOrigin(form) || form.submitControl?.labelKind === 'action') return 'other';

  const context = readFormContext(form.root);
  const hasLoginControl = form.submitControl?.labelKind === 'login';
  const text = hasLoginControl ? removeWording(context.text, LOGIN_NOTE_WORDING) : context.text;
  if (OTHER_PURPOSE_WORDING.test(text)) return 'other';

  const hasLoginWording =
    (hasLoginControl && !isScreenField(form)) || hasLoginAddress(form) || hasLoginHeading(context);
  // On the system's login page, "gateway" or "controller" is the name of the product.
  const namesDevice = DEVICE_WORDING.test(text) && !(hasLoginControl && isSystemLoginPage());
  if (namesDevice) return hasLoginWording ? 'possible_login' : 'other';
  // Without login wording, further fields make it a form that edits a record.
  if (hasEmptyOtherField(form) && !hasLoginWording) return 'other';
  if (hasDoubtfulUsernameField(form) || isPartOfScreen(form)) return 'possible_login';
  // An electronic signature has the same attributes, so they count only if the form is the whole page.
  return hasLoginWording || (hasLoginAutocomplete(form) && context.isWholePage) ? 'login' : 'possible_login';
}
