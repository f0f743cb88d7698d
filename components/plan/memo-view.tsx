import type { ReactElement } from 'react';

export function MemoView(): ReactElement | null {
  return null;
}
