import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { uses24HourClock } from '@/src/platform/locale';
import { colors } from '@/src/theme';
import { formatClock, formatDay, localDate, localTime } from '@/src/utils/format';
import { inputStyles } from './field';
import type { MomentInputProps } from './moment-input-type';
import { Press } from './press';
import { Text } from './text';

export function MomentInput({ mode, label, value, invalid, onChange }: MomentInputProps): ReactElement {
  const { t } = useTranslation();
  const isDate = mode === 'date';
  const date = value ? parseISO(isDate ? value : `${localDate()}T${value}`) : new Date();
  const pick = (picked: Date): void => onChange(isDate ? localDate(picked) : localTime(picked));
  const picker = { mode, value: date, onValueChange: (_event: unknown, picked: Date) => pick(picked) };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={styles.compact}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          aria-label={label}
        />
      </View>
    );
  }
  const shown = value ? (isDate ? formatDay : formatClock)(value) : t('common.choose');
  return (
    <Press
      label={`${label}, ${shown}`}
      onPress={() =>
        Platform.OS === 'ios' ? pick(date) : DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock() })
      }
      style={[inputStyles.box, invalid && inputStyles.invalid]}
    >
      <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: 48, alignItems: 'flex-start', justifyContent: 'center' },
});
