import { useRef } from 'react';

/** Returns `action` in a form that ignores calls while an earlier one is pending, so a double tap runs it once. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isPending = useRef(false);

  return async (...args) => {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await action(...args);
    } finally {
      isPending.current = false;
    }
  };
}
