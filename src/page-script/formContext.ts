import { getAncestors, getDescendants, getOwnText, isDialog, isVisible } from './dom';
import { findFields } from './fields';
import { normalizeText } from './wording';

/** An element with more text than this is the surrounding screen, and no longer describes the form. */
const MAX_CONTEXT_TEXT_LENGTH = 400;

const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6, legend, [role="heading"], [class*="title" i]';

/** The normalized text that describes a form. */
export type FormContext = {
  text: string;
  /** Headings and paragraphs only. */
  headingText: string;
  isWholePage: boolean;
};

/** The visible text in `parent`. Links and buttons are left out: "Change password" may be offered beside a login. */
function getText(parent: Element, isIncluded: (element: Element) => boolean = () => true): string {
  const elements = [parent, ...getDescendants(parent)].filter(
    (element) => getOwnText(element).trim() && !element.closest('a, button, nav') && isIncluded(element),
  );
  const texts = elements.filter(isVisible).map(getOwnText);
  return normalizeText([parent.getAttribute('aria-label'), ...texts].join(' '));
}

export function hasScreenText(element: Element): boolean {
  return getText(element).length > MAX_CONTEXT_TEXT_LENGTH;
}

/** The dialog, card or small page around the form. */
function findContextElement(root: Element): Element {
  const ancestors = getAncestors(root);
  const dialog = [root, ...ancestors].find(isDialog);
  if (dialog) return dialog;

  const fieldCount = findFields(root).length;
  let context = root;
  for (const ancestor of ancestors) {
    if (findFields(ancestor).length > fieldCount) break;
    if (ancestor.localName !== 'form' && hasScreenText(ancestor)) break;
    context = ancestor;
  }
  return context;
}

/** The last heading before a form that has no heading of its own. */
function getPrecedingHeadingText(context: Element): string {
  if (isDialog(context) || context.querySelector(HEADING_SELECTOR)) return '';
  const headings = Array.from(context.ownerDocument.querySelectorAll(HEADING_SELECTOR)).filter(
    (heading) => heading.compareDocumentPosition(context) === heading.DOCUMENT_POSITION_FOLLOWING && isVisible(heading),
  );
  return normalizeText(headings.pop()?.textContent ?? '');
}

export function readFormContext(root: Element): FormContext {
  const context = findContextElement(root);
  return {
    text: `${getPrecedingHeadingText(context)} ${getText(context)}`,
    headingText: getText(context, (element) => element.closest(`${HEADING_SELECTOR}, p`) !== null),
    isWholePage: context.localName === 'body',
  };
}
