// Elements of a frame have other constructors, so this script never uses instanceof.
// It also avoids the globals Node and origin, which legacy pages declare for themselves.

export type SearchRoot = Document | ShadowRoot;

const DIALOG_SELECTOR = 'dialog, [role="dialog"], [role="alertdialog"], [aria-modal="true"], .modal, .dialog';

/** `root`, and the documents of same-origin frames and the open shadow roots below it. */
export function findSearchRoots(root: SearchRoot): SearchRoot[] {
  const roots = [root];
  for (const element of root.querySelectorAll('*')) {
    if (element.shadowRoot) roots.push(...findSearchRoots(element.shadowRoot));
  }
  for (const frame of root.querySelectorAll<HTMLIFrameElement>('iframe, frame')) {
    if (frame.contentDocument && hasOwnOrigin(frame.contentDocument) && isVisible(frame)) {
      roots.push(...findSearchRoots(frame.contentDocument));
    }
  }
  return roots;
}

// document.domain can make a frame of another origin accessible.
function hasOwnOrigin(frameDocument: Document): boolean {
  const { origin, protocol } = frameDocument.location;
  return origin === location.origin || protocol === 'about:';
}

/** The documents among `roots` that are still displayed. */
export function getDocuments(roots: SearchRoot[]): Document[] {
  return roots.filter((root): root is Document => 'defaultView' in root && root.defaultView !== null);
}

export function queryElements<Match extends Element>(roots: readonly ParentNode[], selector: string): Match[] {
  return roots.flatMap((root) => Array.from(root.querySelectorAll<Match>(selector)));
}

/** The descendants of `parent` in document order, including those in open shadow roots. */
export function getDescendants(parent: Element): Element[] {
  const children = [...(parent.shadowRoot?.children ?? []), ...parent.children];
  return children.flatMap((child) => [child, ...getDescendants(child)]);
}

/** The ancestors of `element` up to the body, nearest first, across shadow boundaries. */
export function getAncestors(element: Element): Element[] {
  const parent: Element | undefined = element.parentElement ?? (element.getRootNode() as ShadowRoot).host;
  return parent && parent.localName !== 'html' ? [parent, ...getAncestors(parent)] : [];
}

export function isDialog(element: Element): boolean {
  return element.matches(DIALOG_SELECTOR);
}

export function isVisible(element: Element): boolean {
  const { width, height, right } = element.getBoundingClientRect();
  const scrollX = element.ownerDocument.defaultView?.scrollX ?? 0;
  return width > 1 && height > 1 && right + scrollX > 0 && getComputedStyle(element).visibility === 'visible';
}

export function isTransparent(element: Element): boolean {
  return [element, ...getAncestors(element)].some((ancestor) => getComputedStyle(ancestor).opacity === '0');
}

/** The text that is directly inside `element`, without that of its child elements. */
export function getOwnText(element: Element): string {
  const textNodes = Array.from(element.childNodes).filter((node) => node.nodeType === node.TEXT_NODE);
  return textNodes.map((node) => node.textContent).join(' ');
}

export function getAttributeText(element: Element, attributeNames: string[]): string {
  return attributeNames.map((name) => element.getAttribute(name) ?? '').join(' ');
}
