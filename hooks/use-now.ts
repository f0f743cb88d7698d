import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/core/time';
import { localDate } from '@/src/utils/format';

/** The phone's time, renewed on each boundary of `everyMs` and on returning to the app. */
export function useNow(everyMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function schedule(): void {
      clearTimeout(timer);
      timer = setTimeout(tick, everyMs - (Date.now() % everyMs));
    }
    function tick(): void {
      setNow(Date.now());
      schedule();
    }
    schedule();
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [everyMs]);
  return now;
}

export function useToday(): string {
  return localDate(useNow());
}
