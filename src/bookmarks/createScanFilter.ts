import { getCodeKey } from './codes';

/** Longer than the gaps that autofocus and motion blur leave between two detections of a label in view. */
export const OUT_OF_VIEW_TIMEOUT_MS = 1000;

type ScanFilter = {
  /** Call it for every detection, also while `isPaused`, so that the filter tracks which codes are still in view. */
  acceptDetection: (value: string, options: { isPaused: boolean }) => boolean;
};

/** Reduces the camera's detections to scans: a code is accepted again only after it has been out of view. */
export function createScanFilter(): ScanFilter {
  const lastDetectionTimes = new Map<string, number>();

  return {
    acceptDetection: (value, { isPaused }) => {
      const key = getCodeKey(value);
      const now = performance.now();
      const isRepeated = now - (lastDetectionTimes.get(key) ?? -Infinity) < OUT_OF_VIEW_TIMEOUT_MS;
      const isAccepted = !isRepeated && !isPaused;
      if (isAccepted || isRepeated) lastDetectionTimes.set(key, now);
      return isAccepted;
    },
  };
}
