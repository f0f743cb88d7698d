import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { firstDayOfWeek } from '@/src/platform/locale';
import { colors, space } from '@/src/theme';
import { formatWeekday } from '@/src/utils/format';
import { Icon, type IconName } from './icon';
import { Press } from './press';
import { Text } from './text';

interface ChipProps {
  title: string;
  label?: string;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  onPress(): unknown;
}

export function Chip({
  title,
  label = title,
  icon,
  selected = false,
  role = 'button',
  ...rest
}: ChipProps): ReactElement {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Press
      {...rest}
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} style={styles.target}>
          {title}
        </Text>
      </View>
    </Press>
  );
}

export interface Option<Value> {
  value: Value;
  title: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

/** One of several. It wraps, unless `scroll` keeps it to one line. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {options.map(({ value: option, ...look }) => (
        <Chip key={look.title} {...look} role="radio" selected={option === value} onPress={() => onChange(option)} />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

/** 0 is Sunday. */
export function WeekdayChips({
  value,
  onChange,
}: {
  value: number[];
  onChange(days: number[]): unknown;
}): ReactElement {
  const days = Array.from({ length: 7 }, (_, index) => (firstDayOfWeek() + index) % 7);
  return (
    <View style={[styles.group, styles.wrap]}>
      {days.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          title={formatWeekday(day)}
          label={formatWeekday(day, 'long')}
          selected={value.includes(day)}
          onPress={() =>
            onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day].sort())
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0 },
});
