import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/src/theme';
import { Text } from './text';

/** A figure over its caption. Put several in a `Row`. */
export function Stat({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <View accessible style={styles.block}>
      <Text variant="heading" tone={tone} center>
        {value}
      </Text>
      <Text variant="caption" tone="muted" center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
});
