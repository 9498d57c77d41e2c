import { findSearchRoots, getDocuments, type SearchRoot } from './dom';
import { createViewportFitter } from './viewportFitter';

const MIN_SCAN_INTERVAL_MS = 100;
/** A scan forces a layout, so it waits this long at most for a page that is still adding elements. */
const MAX_SCAN_DELAY_MS = 1000;
const MAX_SCAN_INTERVAL_MS = 10_000;
const BACKOFF_FACTOR = 4;

type StructureWatcher = {
  getSearchRoots: () => SearchRoot[];
  /** Scans the page if a scan is due. Returns true if the viewport changed. */
  updateStructure: () => boolean;
  /** Returns to short scan intervals. */
  requestScan: () => void;
};

function countElements(roots: SearchRoot[]): number {
  return getDocuments(roots).reduce((count, root) => count + root.getElementsByTagName('*').length, 0);
}

/**
 * Runs the work that visits every element: finding frames and shadow roots, and fitting the viewport.
 * The interval between scans grows while the number of elements stays the same.
 */
export function createStructureWatcher(onDocumentFound: (pageDocument: Document) => void): StructureWatcher {
  const fitter = createViewportFitter();
  let roots: SearchRoot[] = [document];
  let url = location.href;
  let elementCount = 0;
  let changeTime = 0;
  let scanTime = 0;
  let scanIntervalMs = 0;

  function requestScan(): void {
    scanIntervalMs = Math.min(scanIntervalMs, MIN_SCAN_INTERVAL_MS);
  }

  function detectChanges(): void {
    const currentElementCount = countElements(roots);
    if (url !== location.href) fitter.resetWidth();
    if (elementCount !== currentElementCount) changeTime = Date.now();
    if (url !== location.href || elementCount !== currentElementCount || fitter.hasPageTag()) requestScan();
    url = location.href;
    elementCount = currentElementCount;
  }

  return {
    getSearchRoots: () => roots,
    requestScan,
    updateStructure: () => {
      if (document.readyState === 'loading') return false;
      detectChanges();
      const isChanging = Date.now() - changeTime < MIN_SCAN_INTERVAL_MS;
      if (Date.now() - scanTime < (isChanging ? MAX_SCAN_DELAY_MS : scanIntervalMs)) return false;

      roots = findSearchRoots(document);
      for (const root of roots) onDocumentFound(root.ownerDocument ?? root);
      const hasViewportChanged = fitter.fitContent(roots);
      scanTime = Date.now();
      scanIntervalMs = hasViewportChanged
        ? 0
        : Math.min(Math.max(BACKOFF_FACTOR * scanIntervalMs, MIN_SCAN_INTERVAL_MS), MAX_SCAN_INTERVAL_MS);
      return hasViewportChanged;
    },
  };
}
