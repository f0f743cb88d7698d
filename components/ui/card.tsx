import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/src/theme';
import { Press } from './press';

type Props = {
  children: ReactNode;
  /** For rows that bring their own height. */
  list?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({ onPress(): unknown; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ children, list, style, onPress, label }: Props): ReactElement {
  const look = [styles.card, list && styles.list, style];
  return onPress ? (
    <Press label={label} onPress={onPress} style={look}>
      {children}
    </Press>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  list: { gap: 0, paddingVertical: space.xs },
});
