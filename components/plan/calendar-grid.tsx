import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { datesFrom, layOutDay, midnight, overlapping, type Block } from '@/core/plan/calendar-layout';
import { occurrenceKey } from '@/core/plan/occurrence';
import { shiftDate, toInstant, toIso } from '@/core/time';
import { useNow } from '@/hooks/use-now';
import { phoneZone } from '@/src/platform/locale';
import { openNewEvent } from '@/src/store/plan/event-links';
import { useOccurrences } from '@/src/store/plan/events';
import { colors, radius, space } from '@/src/theme';
import { formatClock, formatDay } from '@/src/utils/format';
import { ErrorState, Press, Text } from '../ui';
import { CalendarBlock } from './calendar-block';
import { CalendarDayHead } from './calendar-day-head';

const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
const GUTTER = 52;
const WORK_STARTS_HOUR = 8;
const DAY = { hourHeight: 88, lineHeight: 20, room: { lanes: 4, allDay: 2 } };
const WEEK = { hourHeight: 56, lineHeight: 14, room: { lanes: 2, allDay: 1 } };

function Slots({ date, height }: { date: string; height: number }): ReactElement[] {
  const { t } = useTranslation();
  const day = formatDay(date);
  return HOURS.map((time) => (
    <Press
      key={time}
      label={t('calendar.slot', { day, time: formatClock(time) })}
      onPress={() => openNewEvent(toIso(toInstant(date, time, phoneZone())))}
      style={[styles.slot, { height }]}
    />
  ));
}

function NowLine({ hourHeight }: { hourHeight: number }): ReactElement {
  const now = new Date(useNow());
  return (
    <View style={[styles.now, { top: (now.getHours() + now.getMinutes() / 60) * hourHeight }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

function HourLabels({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden style={styles.gutter}>
      {HOURS.map((time) => (
        <Text key={time} variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={[styles.hour, { height }]}>
          {formatClock(time).replace(/:00(?=\s)/, '')}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  first: string;
  days: 1 | 7;
  today: string;
}

export function CalendarGrid({ first, days, today }: Props): ReactElement {
  const zone = phoneZone();
  const narrow = days > 1;
  const { hourHeight, lineHeight, room } = narrow ? WEEK : DAY;
  const query = useOccurrences(midnight(first, zone), midnight(shiftDate(first, days), zone));
  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;

  const occurrences = query.data ?? [];
  const flagged = overlapping(occurrences);
  const layouts = datesFrom(first, days).map((date) => layOutDay(date, occurrences, zone, room));

  function scrollToFirstHour(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const hour = layouts.some(({ date }) => date === today) ? new Date().getHours() - 1 : WORK_STARTS_HOUR;
    scroller.current?.scrollTo({ y: Math.max(0, hour) * hourHeight, animated: false });
  }

  function renderBlock({ occurrence, top, bottom, lane, lanes }: Block): ReactElement {
    const height = ((bottom - top) / 60) * hourHeight;
    const share = 100 / lanes;
    return (
      <CalendarBlock
        key={occurrenceKey(occurrence)}
        occurrence={occurrence}
        overlaps={flagged.has(occurrence)}
        narrow={narrow}
        lines={Math.max(1, Math.floor((height - space.xs) / lineHeight))}
        style={[styles.block, { top: (top / 60) * hourHeight, height, left: `${lane * share}%`, width: `${share}%` }]}
      />
    );
  }

  return (
    <>
      <View style={styles.head}>
        {layouts.map((day) => (
          <CalendarDayHead key={day.date} day={day} isToday={day.date === today} narrow={narrow} />
        ))}
      </View>
      <ScrollView ref={scroller} onContentSizeChange={scrollToFirstHour} aria-busy={query.status === 'loading'}>
        <View style={styles.days}>
          <HourLabels height={hourHeight} />
          {layouts.map(({ date, blocks }) => (
            <View key={date} style={styles.day}>
              <Slots date={date} height={hourHeight} />
              {blocks.map(renderBlock)}
              {date === today && <NowLine hourHeight={hourHeight} />}
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', paddingLeft: GUTTER, paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  days: { flexDirection: 'row', userSelect: 'none' },
  gutter: { width: GUTTER },
  hour: { paddingTop: 2, paddingRight: 6, textAlign: 'right', fontSize: 12 },
  day: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  slot: { minWidth: 0, borderBottomWidth: 1, borderColor: colors.border },
  block: { position: 'absolute', minHeight: 0 },
  now: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.danger, pointerEvents: 'none' },
  nowDot: { width: 10, height: 10, marginLeft: -5, marginTop: -4, borderRadius: radius.pill, backgroundColor: colors.danger },
});
