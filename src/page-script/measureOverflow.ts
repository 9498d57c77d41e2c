import { queryElements, type SearchRoot } from './dom';

/** Wider content is a drawing surface to pan across, and not a screen to fit. */
export const MAX_CONTENT_WIDTH = 4200;

// A smaller scroll container is a tab strip, a toolbar or a side panel.
const MIN_CONTAINER_HEIGHT = 200;
const MIN_CONTAINER_WIDTH_FRACTION = 0.3;

function getContainerOverflow(element: Element, layoutWidth: number): number {
  const { clientWidth } = element;
  if (clientWidth < layoutWidth * MIN_CONTAINER_WIDTH_FRACTION) return 0;

  const { scrollWidth, clientHeight } = element;
  if (scrollWidth <= clientWidth || scrollWidth > MAX_CONTENT_WIDTH) return 0;
  if (element === element.ownerDocument.scrollingElement) return scrollWidth - clientWidth;

  const { overflowX, visibility } = getComputedStyle(element);
  if (overflowX === 'visible' || visibility !== 'visible' || clientHeight < MIN_CONTAINER_HEIGHT) return 0;
  if (overflowX === 'auto' || overflowX === 'scroll') return scrollWidth - clientWidth;

  // Responsive pages clip drawers that are moved out of view. Only a child wider than its container is content.
  const hasWideChild = Array.from(element.children).some((child) => child.getBoundingClientRect().width > clientWidth);
  return hasWideChild ? scrollWidth - clientWidth : 0;
}

/** The number of CSS pixels by which the layout viewport is too narrow for the page or a container in it. */
export function measureOverflow(roots: SearchRoot[]): number {
  const { clientWidth: layoutWidth, scrollWidth } = document.scrollingElement ?? document.documentElement;
  let overflow = scrollWidth - layoutWidth;
  for (const element of queryElements(roots, '*')) {
    overflow = Math.max(overflow, getContainerOverflow(element, layoutWidth));
  }
  return overflow;
}
