import { useEffect, useState } from 'react';

/** Tells whether `delayMs` has passed since the component mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
  return hasElapsed;
}
