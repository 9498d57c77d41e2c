import type { SearchRoot } from './dom';
import { MAX_CONTENT_WIDTH, measureOverflow } from './measureOverflow';

/** The width that mobile browsers give to a page without a viewport tag. */
const DESKTOP_WIDTH = 980;
const MAX_SCALE = 5;
const ROUNDING_TOLERANCE_PX = 1;
const RELATIVE_TOLERANCE = 0.03;

type ViewportFitter = {
  /** Whether the page has set a viewport tag since the last `fitContent`. Unlike `fitContent`, it forces no layout. */
  hasPageTag: () => boolean;
  /** Widens the viewport by the current overflow. Returns true if it changed, so the caller measures again. */
  fitContent: (roots: SearchRoot[]) => boolean;
  /** Has the next `fitContent` start again from the narrowest width. */
  resetWidth: () => void;
};

/** The width of the web view in device-independent pixels, at any zoom. */
function getViewWidth(): number {
  return visualViewport ? Math.round(visualViewport.width * visualViewport.scale) : 0;
}

function findViewportTags(): HTMLMetaElement[] {
  return Array.from(document.getElementsByTagName('meta')).filter((tag) => tag.name.toLowerCase() === 'viewport');
}

function formatViewport(layoutWidth: number, viewWidth: number): string {
  const width = layoutWidth === viewWidth ? 'device-width' : layoutWidth;
  const scale = viewWidth / layoutWidth;
  // The default minimum-scale of 0.25 would clip a wide screen.
  return `width=${width}, initial-scale=${scale}, minimum-scale=${scale}, maximum-scale=${MAX_SCALE}, user-scalable=yes`;
}

/** The narrowest layout width for a page that declares `pageViewport`. */
function getBaseWidth(pageViewport: string | null, viewWidth: number): number {
  if (pageViewport === null) return Math.min(viewWidth, DESKTOP_WIDTH);
  return Number(/\bwidth\s*=\s*(\d+)/.exec(pageViewport)?.[1] ?? viewWidth);
}

export function createViewportFitter(): ViewportFitter {
  let pageViewport: string | null = null;
  let appliedViewport = '';
  let viewWidth = 0;
  let layoutWidth = 0;
  let isResetPending = false;
  let lastStep: { layoutWidth: number; overflow: number } | null = null;
  let constantOverflow = 0;

  function applyWidth(width: number): void {
    layoutWidth = width;
    appliedViewport = formatViewport(layoutWidth, viewWidth);
    if (findViewportTags().length === 0) {
      document.head.append(Object.assign(document.createElement('meta'), { name: 'viewport' }));
    }
    for (const tag of findViewportTags()) tag.content = appliedViewport;
  }

  function findPageTag(): HTMLMetaElement | undefined {
    return findViewportTags().find((tag) => tag.content !== appliedViewport);
  }

  function isOutdated(): boolean {
    return Math.abs(getViewWidth() - viewWidth) > viewWidth * RELATIVE_TOLERANCE || findPageTag() !== undefined;
  }

  function isZoomedIn(): boolean {
    return visualViewport !== null && visualViewport.scale > (viewWidth / layoutWidth) * (1 + RELATIVE_TOLERANCE);
  }

  function applyBaseWidth(): void {
    pageViewport = findPageTag()?.content ?? pageViewport;
    viewWidth = getViewWidth();
    isResetPending = false;
    lastStep = null;
    applyWidth(getBaseWidth(pageViewport, viewWidth));
  }

  function widenViewport(overflow: number): boolean {
    const previousStep = lastStep;
    lastStep = null;
    if (previousStep && overflow >= previousStep.overflow) {
      // Content such as `width: 100vw` with padding overflows at every width.
      constantOverflow = previousStep.overflow;
      applyWidth(previousStep.layoutWidth);
      return true;
    }
    if (overflow <= ROUNDING_TOLERANCE_PX || overflow === constantOverflow || layoutWidth >= MAX_CONTENT_WIDTH) {
      return false;
    }
    lastStep = { layoutWidth, overflow };
    applyWidth(Math.min(layoutWidth + overflow, MAX_CONTENT_WIDTH));
    return true;
  }

  return {
    hasPageTag: () => findPageTag() !== undefined,
    resetWidth: () => {
      isResetPending = true;
    },
    fitContent: (roots) => {
      // An SVG document has no head, and a web view without a size has no width.
      if (!document.head || getViewWidth() === 0) return false;
      if (!isOutdated() && isZoomedIn()) return false;
      if (!isOutdated() && !isResetPending) return widenViewport(measureOverflow(roots, pageViewport === null));

      applyBaseWidth();
      return true;
    },
  };
}
