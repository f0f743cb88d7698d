import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, space } from '@/src/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the space that is left, and lets its text wrap. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>): { gap: number } => ({ gap: gap === 'none' ? 0 : space[gap] });

export function Column({ gap = 'sm', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gapOf(gap), grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <View {...rest} style={[styles.row, gapOf(gap), grow && styles.grow, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
