import { getDescendants, getOwnText, isVisible } from './dom';
import { LOGIN_FAILURE_WORDING, normalizeText } from './wording';

const MAX_MESSAGE_LENGTH = 500;

/** A larger page that contains "login failed" is an event list. */
const MAX_FAILURE_PAGE_ELEMENT_COUNT = 200;

const resultsByDocument = new WeakMap<Document, boolean>();

export function countFailureTexts(pageDocument: Document): number {
  return getDescendants(pageDocument.documentElement).filter((element) => {
    const text = getOwnText(element).trim();
    return text.length < MAX_MESSAGE_LENGTH && LOGIN_FAILURE_WORDING.test(normalizeText(text)) && isVisible(element);
  }).length;
}

/** Whether `pageDocument` had a text such as "wrong password" when it was first seen completely parsed. */
export function isFailurePage(pageDocument: Document): boolean {
  if (pageDocument.readyState !== 'loading' && !resultsByDocument.has(pageDocument)) {
    const isSmall = pageDocument.getElementsByTagName('*').length <= MAX_FAILURE_PAGE_ELEMENT_COUNT;
    resultsByDocument.set(pageDocument, isSmall && countFailureTexts(pageDocument) > 0);
  }
  return resultsByDocument.get(pageDocument) ?? false;
}
