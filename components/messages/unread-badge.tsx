import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius } from '@/src/theme';
import { Text } from '../ui';

/** Decoration: the control beside it says the count. */
export function UnreadBadge({ count }: { count: number }): ReactElement | null {
  if (!count) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" tone="onBright" center style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  count: { fontFamily: fonts.bold },
});
