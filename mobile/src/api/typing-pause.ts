import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 400;

/** What a search box held when the typing last paused, so that each key does not cost a request. */
export function useAfterPause(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, typed);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
