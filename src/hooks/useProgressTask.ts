import { useEffect, useRef, useState } from 'react';

import type { ReportProgress } from '@/utils/progress';

import { useSingleFlight } from './useSingleFlight';

/** `signal` is aborted when the component unmounts. */
type Task = (reportProgress: ReportProgress, signal: AbortSignal) => Promise<void>;

type ProgressTask = {
  /** The fraction that the running task last reported, or null if there is none. */
  progress: number | null;
  /** Does nothing while another task is running, so that a double tap starts one task. */
  runTask: (task: Task) => Promise<void>;
};

export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    // A resolved promise would continue in a microtask, before React renders or handles a touch.
    return new Promise((resolve) => setTimeout(resolve));
  }

  async function runTask(task: Task): Promise<void> {
    abortController.current = new AbortController();
    try {
      await task(reportProgress, abortController.current.signal);
    } finally {
      setProgress(null);
    }
  }

  return { progress, runTask: useSingleFlight(runTask) };
}
