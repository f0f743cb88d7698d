import type { ReactElement } from 'react';

export function EditorSection(): ReactElement | null {
  return null;
}
