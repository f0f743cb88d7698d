import type { ReactElement } from 'react';

export function TodoView(): ReactElement | null {
  return null;
}
