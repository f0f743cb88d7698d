import type { ReactElement } from 'react';

export function TodaysTodos(): ReactElement | null {
  return null;
}
