import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/src/theme';

export function ProgressBar({
  label,
  fraction,
  tone = 'accent',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
