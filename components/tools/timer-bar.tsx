import type { ReactElement } from 'react';

export function TimerBar(): ReactElement | null {
  return null;
}
