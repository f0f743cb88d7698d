import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { datesFrom, weekStart } from '@/core/plan/calendar-layout';
import { weekdayOf } from '@/core/time';
import { firstDayOfWeek } from '@/src/platform/locale';
import { useBusyDates } from '@/src/store/plan/calendar';
import { colors, radius, space } from '@/src/theme';
import { formatDate, formatWeekday, localDate } from '@/src/utils/format';
import { Card, IconButton, Press, Row, Screen, Text } from '../ui';

const DAYS_SHOWN = 42;

interface Props {
  selected: string;
  today: string;
  onPick(date: string): void;
}

export function CalendarMonth({ selected, today, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(`${selected.slice(0, 8)}01`);
  const first = weekStart(month, firstDayOfWeek());
  const busy = useBusyDates(first, DAYS_SHOWN).data;
  const step = (months: number): void => setMonth(localDate(addMonths(parseISO(month), months)));
  return (
    <Screen>
      <Card style={styles.card}>
        <Row>
          <IconButton icon="chevron-back" label={t('calendar.previous.month')} onPress={() => step(-1)} />
          <Text variant="strong" role="heading" center style={styles.title}>
            {formatDate(month, { month: 'long', year: 'numeric' })}
          </Text>
          <IconButton icon="chevron-forward" label={t('calendar.next.month')} onPress={() => step(1)} />
        </Row>
        <View style={styles.grid}>
          {datesFrom(first, 7).map((date) => (
            <Text key={date} variant="caption" tone="muted" center aria-hidden style={styles.cell}>
              {formatWeekday(weekdayOf(date), 'narrow')}
            </Text>
          ))}
          {datesFrom(first, DAYS_SHOWN).map((date) => {
            const day = formatDate(date, { dateStyle: 'full' });
            const plainTone = date.slice(0, 7) === month.slice(0, 7) ? 'text' : 'muted';
            return (
              <Press
                key={date}
                label={busy?.has(date) ? t('calendar.busyDay', { day }) : day}
                onPress={() => onPick(date)}
                style={[styles.cell, styles.day, date === selected && styles.selected]}
              >
                <Text variant={date === today ? 'strong' : 'body'} tone={date === today ? 'accent' : plainTone}>
                  {Number(date.slice(8))}
                </Text>
                <View style={[styles.mark, busy?.has(date) && styles.busy]} />
              </Press>
            );
          })}
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, paddingVertical: space.xs },
  day: { alignItems: 'center', minHeight: 48, gap: 2, borderRadius: radius.lg },
  selected: { backgroundColor: colors.accentSoft },
  mark: { width: 5, height: 5, borderRadius: radius.pill },
  busy: { backgroundColor: colors.accent },
});
