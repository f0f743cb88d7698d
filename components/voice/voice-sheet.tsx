import type { ReactElement } from 'react';

export function VoiceSheet(): ReactElement | null {
  return null;
}
