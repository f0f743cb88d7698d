import type { ReactElement } from 'react';

export function NextEvents(): ReactElement | null {
  return null;
}
