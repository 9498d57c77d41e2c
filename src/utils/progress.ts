/** Receives a fraction from 0 to 1. A long operation awaits it, which lets the interface render. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** For one step of an operation, which covers the fractions from `start` to `end`. */
export function scaleProgress(reportProgress: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
