import type { ReadingKind } from '@/core/health/kinds';
import { colors } from '@/src/theme';
import type { IconName } from '../ui';

const TAPE = { icon: 'body', color: colors.teal } as const;

export const KIND_LOOK: Record<ReadingKind, { icon: IconName; color: string }> = {
  heartRate: { icon: 'heart', color: colors.dangerText },
  temperature: { icon: 'thermometer', color: colors.warning },
  weight: { icon: 'scale', color: colors.accent },
  sittingMin: { icon: 'laptop', color: colors.violet },
  activeMin: { icon: 'walk', color: colors.success },
  water: { icon: 'water', color: colors.accent },
  standingMin: { icon: 'man', color: colors.teal },
  height: TAPE,
  waist: TAPE,
  hip: TAPE,
  chest: TAPE,
  bodyFat: TAPE,
};
