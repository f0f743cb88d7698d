import type { ReactElement } from 'react';

export function ReminderNotices(): ReactElement | null {
  return null;
}
