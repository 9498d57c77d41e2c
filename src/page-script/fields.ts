import { getAncestors, getAttributeText, getDescendants, isVisible } from './dom';
import { NAME_WORDING, normalizeIdentifier, ONE_TIME_CODE_WORDING, SEARCH_WORDING, USERNAME_WORDING } from './wording';

export type Field = HTMLInputElement | HTMLSelectElement;

const NON_TEXT_TYPES = ['hidden', 'checkbox', 'radio', 'submit', 'button', 'image', 'reset'];
const USERNAME_TYPES = ['text', 'email', 'select-one'];
const DESCRIPTIVE_ATTRIBUTES = ['type', 'name', 'id', 'autocomplete', 'placeholder', 'aria-label', 'formcontrolname'];

/** The visible fields in `parent` that hold text or a selection, in document order. */
export function findFields(parent: Element): Field[] {
  return getDescendants(parent)
    .filter((element): element is Field => element.matches('input, select, textarea'))
    .filter((field) => !NON_TEXT_TYPES.includes(field.type) && isVisible(field));
}

export function isSelect(field: Field): field is HTMLSelectElement {
  return field.localName === 'select';
}

export function isEditable(field: Field): boolean {
  return !field.disabled && !field.hasAttribute('readonly');
}

/** The text of the field's <label>, or else the text directly before the field or one of its wrappers. */
export function getLabelText(field: Field): string {
  const label = field.labels?.[0];
  if (label) return label.textContent;

  for (const element of [field, ...getAncestors(field).slice(0, 2)]) {
    for (let node = element.previousSibling; node; node = node.previousSibling) {
      if (/^(H\d|LEGEND|INPUT|SELECT|BUTTON)$/.test(node.nodeName)) return '';
      const text = node.nodeType === node.COMMENT_NODE ? '' : node.textContent?.trim();
      if (text) return text;
    }
  }
  return '';
}

function getDescription(field: Field): string {
  return normalizeIdentifier(`${getAttributeText(field, DESCRIPTIVE_ATTRIBUTES)} ${getLabelText(field)}`);
}

export function canHoldUsername(field: Field): boolean {
  return USERNAME_TYPES.includes(field.type) && field.inputMode !== 'decimal';
}

/** True for "User" or "Account", and false for "Recipe name" or "Operator". */
export function isNamedAsAccount(field: Field): boolean {
  return USERNAME_WORDING.test(getDescription(field));
}

export function isNamedAsUsername(field: Field): boolean {
  return canHoldUsername(field) && (isNamedAsAccount(field) || NAME_WORDING.test(getDescription(field)));
}

export function isSearchField(field: Field): boolean {
  return SEARCH_WORDING.test(getDescription(field));
}

export function isOneTimeCodeField(field: Field): boolean {
  return ONE_TIME_CODE_WORDING.test(getDescription(field));
}
