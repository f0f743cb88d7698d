import type { IconName } from '@/components/ui';
import type { Posture } from '@/core/health/posture';
import { colors } from '@/src/theme';

export const POSTURE_LOOKS: Record<Posture, { icon: IconName; color: string }> = {
  sitting: { icon: 'laptop-outline', color: colors.warning },
  standing: { icon: 'body-outline', color: colors.accent },
  walking: { icon: 'walk-outline', color: colors.success },
  away: { icon: 'exit-outline', color: colors.outline },
};
