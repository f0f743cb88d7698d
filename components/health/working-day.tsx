import type { ReactElement } from 'react';

export function WorkingDay(): ReactElement | null {
  return null;
}
