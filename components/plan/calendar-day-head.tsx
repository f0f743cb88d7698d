import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DayLayout } from '@/core/plan/calendar-layout';
import { occurrenceKey } from '@/core/plan/occurrence';
import { weekdayOf } from '@/core/time';
import { showCalendarDate, showCalendarMode, type CalendarMode } from '@/src/store/plan/calendar';
import { colors, radius } from '@/src/theme';
import { formatDate, formatDay, formatWeekday } from '@/src/utils/format';
import { Column, Press, Text } from '../ui';
import { CalendarBlock } from './calendar-block';

interface Props {
  day: DayLayout;
  isToday: boolean;
  narrow: boolean;
}

/** What stays above a day's hours: its name in a week, its all-day events, and the count of those without room. */
export function CalendarDayHead({ day: { date, allDay, hidden }, isToday, narrow }: Props): ReactElement {
  const { t } = useTranslation();
  function show(mode: CalendarMode): void {
    showCalendarDate(date);
    showCalendarMode(mode);
  }
  return (
    <Column grow gap="none" style={styles.head}>
      {narrow && (
        <Press label={formatDate(date, { dateStyle: 'full' })} onPress={() => show('day')} style={[styles.cell, isToday && styles.today]}>
          <Text variant="caption" tone={isToday ? 'accent' : 'muted'} numberOfLines={1}>
            {formatWeekday(weekdayOf(date))}
          </Text>
          <Text variant="strong" tone={isToday ? 'accent' : 'text'}>
            {Number(date.slice(8))}
          </Text>
        </Press>
      )}
      {allDay.map((occurrence) => (
        <CalendarBlock key={occurrenceKey(occurrence)} occurrence={occurrence} narrow={narrow} lines={narrow ? 2 : 1} />
      ))}
      {hidden > 0 && (
        <Press label={t('calendar.moreLabel', { count: hidden, day: formatDay(date) })} onPress={() => show('agenda')} style={styles.cell}>
          <Text variant="label" tone="accent">
            {narrow ? t('calendar.more', { count: hidden }) : t('calendar.moreInAgenda', { count: hidden })}
          </Text>
        </Press>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: 1 },
  cell: { minWidth: 0, alignItems: 'center', borderRadius: radius.md },
  today: { backgroundColor: colors.accentSoft },
});
