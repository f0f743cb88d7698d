import type { ReactElement } from 'react';

export function ReminderBar(): ReactElement | null {
  return null;
}
