import type { ReactElement } from 'react';

export function CalendarView(): ReactElement | null {
  return null;
}
