import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/src/theme';
import type { ChoiceProps } from './chip';
import { Press } from './press';
import { Text } from './text';

/** Switches between the views of one screen. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(({ value: option, title }) => (
        <Press
          key={title}
          role="tab"
          label={title}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text variant="label" tone={option === value ? 'accent' : 'muted'} center>
            {title}
          </Text>
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.lg, backgroundColor: colors.card },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.lg, borderWidth: 1, borderColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
});
