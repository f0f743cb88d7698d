import type { ReactElement } from 'react';

export function UnitsOffer(): ReactElement | null {
  return null;
}
