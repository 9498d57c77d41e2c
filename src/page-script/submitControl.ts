import { getAncestors, getAttributeText, getDescendants, getOwnText, isDialog, isVisible } from './dom';
import type { Field } from './fields';
import { ACTION_LABEL, LOGIN_WORDING, NEUTRAL_LABEL, normalizeText, SECONDARY_LABEL } from './wording';

const BUTTON_SELECTOR = 'button, input[type="submit"], input[type="button"], input[type="image"], [role="button"]';
const STYLED_BUTTON_SELECTOR = 'a, [onclick], [tabindex], [class*="btn" i], [class*="button" i], [class*="submit" i]';
const LINK_SELECTOR = 'a[href]:not([href=""]):not([href="#"]):not([href^="javascript:"])';
const ICON_SELECTOR = 'i, mat-icon, [class*="material-icons"], [class*="material-symbols"]';

type LabelKind = 'login' | 'neutral' | 'action' | 'secondary' | 'unknown';

export type SubmitControl = { element: HTMLElement; labelKind: LabelKind };

/** Icon fonts draw a text such as "lock_open" as a glyph, so an icon counts only without other text. */
function getCaption(element: Element): string {
  if (element.matches('input, img')) return normalizeText(getAttributeText(element, ['value', 'alt']));
  // A button inside a web component receives its text through a slot of the host.
  const source = element.querySelector('slot') ? (element.getRootNode() as ShadowRoot).host : element;
  const parts = [source, ...source.querySelectorAll('*')].filter((part) => !part.matches(ICON_SELECTOR));
  return normalizeText(parts.map(getOwnText).join(' ')) || normalizeText(source.textContent);
}

function getLabel(element: Element): string {
  return getCaption(element) || normalizeText(getAttributeText(element, ['aria-label', 'title']));
}

function getLabelKind(label: string): LabelKind {
  if (SECONDARY_LABEL.test(label)) return 'secondary';
  if (ACTION_LABEL.test(label)) return 'action';
  if (LOGIN_WORDING.test(label)) return 'login';
  return NEUTRAL_LABEL.test(label) ? 'neutral' : 'unknown';
}

function isStyledAsButton(element: Element): boolean {
  if (element.childElementCount > 0 || element.closest(`${BUTTON_SELECTOR}, ${LINK_SELECTOR}, label`)) return false;
  return element.matches(STYLED_BUTTON_SELECTOR) || getComputedStyle(element).cursor === 'pointer';
}

/** The controls in `parent` that follow `field` and could submit it. */
function findCandidates(parent: Element, field: Field): SubmitControl[] {
  const descendants = getDescendants(parent) as HTMLElement[];
  return descendants.slice(descendants.indexOf(field) + 1).flatMap((element) => {
    const isButton = element.matches(BUTTON_SELECTOR);
    if (!(isButton || isStyledAsButton(element)) || !isVisible(element)) return [];

    const labelKind = getLabelKind(getLabel(element));
    const isCandidate = isButton ? labelKind !== 'secondary' : labelKind === 'login' || labelKind === 'neutral';
    return isCandidate ? [{ element, labelKind }] : [];
  });
}

function belongsToOtherForm({ element }: SubmitControl, field: Field): boolean {
  const form = element.closest('form');
  return form !== null && form !== field.form;
}

/** Searches outward from `field`, the last field of a form, and never beyond its dialog. */
export function findSubmitControl(field: Field): SubmitControl | null {
  const ancestors = getAncestors(field);
  const isInDialog = ancestors.some(isDialog);
  let isOutsideForm = false;

  for (const ancestor of ancestors) {
    const candidates = findCandidates(ancestor, field).filter((control) => !belongsToOtherForm(control, field));
    const control =
      candidates.find(({ labelKind }) => labelKind !== 'unknown') ??
      candidates.find(({ element }) => element.matches('[type="submit"], [type="image"]'));
    // An "OK" beyond the <form> may operate the plant.
    if (control) return isOutsideForm && !isInDialog && control.labelKind === 'neutral' ? null : control;

    const [onlyControl, ...otherControls] = candidates.filter(({ element }) => normalizeText(element.textContent));
    if (onlyControl) return isOutsideForm || otherControls.length > 0 ? null : onlyControl;
    if (isDialog(ancestor)) break;
    isOutsideForm ||= ancestor.localName === 'form';
  }
  return null;
}

export function isEnabled({ element }: SubmitControl): boolean {
  return !element.matches(':disabled, [aria-disabled="true"], .disabled');
}
