import { queryElements, type SearchRoot } from './dom';

/** Wider content is a drawing surface to pan across, and not a screen to fit. */
export const MAX_CONTENT_WIDTH = 4200;

// A smaller scroll container is a tab strip, a toolbar or a side panel.
const MIN_CONTAINER_HEIGHT = 200;
const MIN_CONTAINER_WIDTH_FRACTION = 0.3;

function hasWiderDescendant(element: Element): boolean {
  return queryElements([element], '*').some((child) => child.getBoundingClientRect().width > element.clientWidth);
}

function getContainerOverflow(element: Element, minWidth: number, isDesktopPage: boolean): number {
  if (element.childElementCount === 0) return 0;

  const { clientWidth, scrollWidth } = element;
  if (clientWidth < minWidth || scrollWidth <= clientWidth || scrollWidth > MAX_CONTENT_WIDTH) return 0;
  if (element === element.ownerDocument.scrollingElement) return scrollWidth - clientWidth;
  if (element.clientHeight < MIN_CONTAINER_HEIGHT) return 0;

  const { overflowX, visibility } = getComputedStyle(element);
  if (overflowX === 'visible' || visibility !== 'visible') return 0;
  // Responsive pages clip drawers that are moved out of view. Only an element wider than its container is content.
  const hidesContent = overflowX === 'auto' || overflowX === 'scroll' || isDesktopPage || hasWiderDescendant(element);
  return hidesContent ? scrollWidth - clientWidth : 0;
}

/** `scrollWidth` leaves out fixed elements, and in quirks mode everything that the root element clips. */
function measurePositionedWidth(): number {
  const rightEdges = queryElements([document], 'body > *').map((child) => child.getBoundingClientRect().right);
  return Math.round(Math.max(0, ...rightEdges.filter((right) => right <= MAX_CONTENT_WIDTH)));
}

/**
 * The number of CSS pixels by which the layout viewport is too narrow for the page or a container in it.
 * `isDesktopPage` is true without a viewport tag. At a phone's width, a sidebar can leave little of its main area.
 */
export function measureOverflow(roots: SearchRoot[], isDesktopPage: boolean): number {
  const { clientWidth: layoutWidth, scrollWidth } = document.scrollingElement ?? document.documentElement;
  const minContainerWidth = isDesktopPage ? 1 : layoutWidth * MIN_CONTAINER_WIDTH_FRACTION;
  let overflow = Math.max(scrollWidth, isDesktopPage ? measurePositionedWidth() : 0) - layoutWidth;
  for (const element of queryElements(roots, '*')) {
    overflow = Math.max(overflow, getContainerOverflow(element, minContainerWidth, isDesktopPage));
  }
  return overflow;
}
