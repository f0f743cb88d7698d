import type { ReactElement } from 'react';

export function TipCard(): ReactElement | null {
  return null;
}
