import { type CredentialForm, hasEmptyOtherField } from './credentialForm';
import { getAncestors, getAttributeText, getDescendants, getOwnText, isDialog, isVisible } from './dom';
import { findFields, getLabelText, isNamedAsUsername, isSelect } from './fields';
import {
  DEVICE_WORDING,
  LOGIN_ADDRESS,
  LOGIN_WORDING,
  normalizeIdentifier,
  normalizeText,
  OTHER_PURPOSE_WORDING,
} from './wording';

/** `login` may be filled automatically, `possible_login` only on request, and `other` never. */
export type FormPurpose = 'login' | 'possible_login' | 'other';

/** An ancestor with more text than this is the surrounding screen, and no longer describes the form. */
const MAX_CONTEXT_TEXT_LENGTH = 400;

const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6, legend, [role="heading"], [class*="title" i]';

/** The visible text in `parent`. Links and buttons are left out: "Change password" may be offered beside a login. */
function getText(parent: Element, isIncluded: (element: Element) => boolean = () => true): string {
  const elements = [parent, ...getDescendants(parent)].filter(
    (element) => getOwnText(element).trim() && !element.closest('a, button, nav') && isIncluded(element),
  );
  const texts = elements.filter(isVisible).map(getOwnText);
  return normalizeText([parent.getAttribute('aria-label'), ...texts].join(' '));
}

/** The dialog, card or small page around the form. */
function findContext(root: Element): Element {
  const ancestors = getAncestors(root);
  const dialog = [root, ...ancestors].find(isDialog);
  if (dialog) return dialog;

  const fieldCount = findFields(root).length;
  let context = root;
  for (const ancestor of ancestors) {
    if (findFields(ancestor).length > fieldCount) break;
    if (ancestor.localName !== 'form' && getText(ancestor).length > MAX_CONTEXT_TEXT_LENGTH) break;
    context = ancestor;
  }
  return context;
}

/** The last heading before a form that has no heading of its own. */
function getPrecedingHeadingText(context: Element): string {
  if (isDialog(context) || context.querySelector(HEADING_SELECTOR)) return '';
  const headings = Array.from(context.ownerDocument.querySelectorAll(HEADING_SELECTOR)).filter(
    (heading) => heading.compareDocumentPosition(context) === Node.DOCUMENT_POSITION_FOLLOWING && isVisible(heading),
  );
  return normalizeText(headings.pop()?.textContent ?? '');
}

function hasLoginAddress({ root, usernameField, passwordField }: CredentialForm): boolean {
  const { pathname, hash } = root.ownerDocument.location;
  const action = (passwordField ?? usernameField)?.form?.getAttribute('action') ?? '';
  return [pathname, hash, action].some((part) => LOGIN_ADDRESS.test(normalizeIdentifier(part.replace(/\?.*/, ''))));
}

// "Login" in a label or a table cell names the username field, also in user administration.
function hasLoginHeading(context: Element): boolean {
  return LOGIN_WORDING.test(getText(context, (element) => element.closest(`${HEADING_SELECTOR}, p`) !== null));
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
  return link.protocol.startsWith('http') && link.origin !== window.origin;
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
  return !otherFields.every(isSelect) || getText(root).length > MAX_CONTEXT_TEXT_LENGTH;
}

export function classifyForm(form: CredentialForm): FormPurpose {
  if (setsPassword(form) || submitsToOtherOrigin(form) || form.submitControl?.labelKind === 'action') return 'other';

  const context = findContext(form.root);
  const text = `${getPrecedingHeadingText(context)} ${getText(context)}`;
  if (OTHER_PURPOSE_WORDING.test(text)) return 'other';

  const hasLoginWording =
    form.submitControl?.labelKind === 'login' || hasLoginAddress(form) || hasLoginHeading(context);
  if (DEVICE_WORDING.test(text)) return hasLoginWording ? 'possible_login' : 'other';
  // Without login wording, further fields make it a form that edits a record.
  if (hasEmptyOtherField(form) && !hasLoginWording) return 'other';
  if (hasDoubtfulUsernameField(form) || isPartOfScreen(form)) return 'possible_login';
  // An electronic signature has the same attributes, so they count only if the form is the whole page.
  return hasLoginWording || (hasLoginAutocomplete(form) && context.localName === 'body') ? 'login' : 'possible_login';
}
