import type { ReactElement } from 'react';

export function MotionBar(): ReactElement | null {
  return null;
}
