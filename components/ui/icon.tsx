import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { tones, type Tone } from '@/src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 22, tone = 'text' }: { name: IconName; size?: number; tone?: Tone }): ReactElement {
  return <Ionicons name={name} size={size} color={tones[tone]} aria-hidden />;
}
