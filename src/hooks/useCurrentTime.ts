import { useEffect, useReducer } from 'react';
import { usePlatform } from '../context/PlatformContext';

/** Returns the time in milliseconds since the epoch, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = usePlatform();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now().getTime();
}
