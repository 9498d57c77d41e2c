import { getAncestors, isDialog } from './dom';
import { canHoldUsername, type Field, findFields, isEditable, isNamedAsUsername, isSearchField } from './fields';
import { findSubmitControl, type SubmitControl } from './submitControl';

/** Elements with the structure of a login form. Its purpose is not known yet. */
export type CredentialForm = {
  /** The smallest element that contains the fields and the submit control. */
  root: Element;
  /** Whether the fields are in a <form> or a dialog. */
  hasContainer: boolean;
  usernameField: Field | null;
  passwordField: HTMLInputElement | null;
  submitControl: SubmitControl | null;
  otherFields: Field[];
};

/** The nearest <form> or dialog. */
function findContainer(field: Field): Element | undefined {
  return getAncestors(field).find((ancestor) => ancestor.localName === 'form' || isDialog(ancestor));
}

function findCommonAncestor(field: Field, others: (Element | null | undefined)[]): Element {
  const paths = others.flatMap((element) => (element ? [[element, ...getAncestors(element)]] : []));
  return getAncestors(field).find((ancestor) => paths.every((path) => path.includes(ancestor))) ?? field;
}

/** The fields in `parent` that precede `passwordField` and can hold a username, nearest first. */
function findPrecedingFields(parent: Element, passwordField: Field): Field[] {
  const fields = findFields(parent);
  return fields.slice(0, fields.indexOf(passwordField)).filter(canHoldUsername).reverse();
}

function findUsernameField(passwordField: Field, submitControl: SubmitControl | null): Field | null {
  const container = findContainer(passwordField);
  const scope = findCommonAncestor(passwordField, [submitControl?.element ?? container]);
  const fieldsInScope = findPrecedingFields(scope, passwordField);
  const [nearestField] = findPrecedingFields(container ?? getAncestors(scope)[0] ?? scope, passwordField);

  const namedField = [...fieldsInScope, nearestField].find((field) => field && isNamedAsUsername(field));
  if (namedField) return namedField;

  // An unnamed field could be a setpoint, so it counts only as the single candidate in a delimited form.
  const isUnambiguous = fieldsInScope.length === 1 && scope.localName !== 'body';
  return isUnambiguous ? (fieldsInScope[0] ?? null) : null;
}

/** `lastField` is a password field, or the username field of a form that asks for the password later. */
export function describeCredentialForm(lastField: Field): CredentialForm {
  const submitControl = findSubmitControl(lastField);
  const passwordField = lastField.type === 'password' ? (lastField as HTMLInputElement) : null;
  const usernameField = passwordField ? findUsernameField(passwordField, submitControl) : lastField;
  const root = findCommonAncestor(lastField, [usernameField, submitControl?.element]);
  const container = findContainer(lastField);
  const fields = findFields(findCommonAncestor(lastField, [root, container]));
  // A page-wide <form>, as in ASP.NET, also contains the search field of the page header.
  const otherFields = fields.filter(
    (field) => field !== usernameField && field !== passwordField && !isSearchField(field),
  );

  return { root, hasContainer: container !== undefined, usernameField, passwordField, submitControl, otherFields };
}

export function hasEmptyOtherField({ otherFields }: CredentialForm): boolean {
  return otherFields.some((field) => isEditable(field) && field.value === '');
}
