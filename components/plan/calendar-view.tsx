import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { weekStart } from '@/core/plan/calendar-layout';
import { shiftDate, toInstant, toIso } from '@/core/time';
import { useToday } from '@/hooks/use-now';
import { firstDayOfWeek, phoneZone } from '@/src/platform/locale';
import { CALENDAR_MODES, showCalendarDate, showCalendarMode, useCalendarPlace } from '@/src/store/plan/calendar';
import { openNewEvent } from '@/src/store/plan/event-links';
import { useHasEvents } from '@/src/store/plan/events';
import { space } from '@/src/theme';
import { formatDate } from '@/src/utils/format';
import { Button, Card, Chip, ChipChoice, Column, Icon, IconButton, Press, Row, Text } from '../ui';
import { CalendarAgenda } from './calendar-agenda';
import { CalendarGrid } from './calendar-grid';
import { CalendarMonth } from './calendar-month';

const SWIPE_DISTANCE = 60;
const FIRST_HOUR = '09:00';

function NoEvents({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.empty}>
      <Text variant="strong" center>
        {t('calendar.empty')}
      </Text>
      <Text variant="caption" tone="muted" center>
        {t('calendar.emptyHint')}
      </Text>
      <Button kind="primary" icon="add" title={t('calendar.addFirst')} onPress={onAdd} />
    </Card>
  );
}

export function CalendarView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const mode = useCalendarPlace((place) => place.mode);
  const date = useCalendarPlace((place) => place.date) ?? today;
  const [isPicking, setPicking] = useState(false);
  const isEmpty = useHasEvents().data === false;

  const period = formatDate(date, {
    ...(mode === 'week' ? { month: 'long' } : { weekday: 'short', day: 'numeric', month: 'short' }),
    year: mode === 'week' || date.slice(0, 4) !== today.slice(0, 4) ? 'numeric' : undefined,
  });
  function goTo(next: string): void {
    showCalendarDate(next === today ? undefined : next);
    setPicking(false);
  }
  const step = (direction: number): void => goTo(shiftDate(date, direction * (mode === 'day' ? 1 : 7)));
  const add = (): void => openNewEvent(date === today ? undefined : toIso(toInstant(date, FIRST_HOUR, phoneZone())));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.lg, space.lg])
    .failOffsetY([-space.md, space.md])
    .onEnd(({ translationX }) => Math.abs(translationX) > SWIPE_DISTANCE && step(-Math.sign(translationX)));

  return (
    <>
      <Row gap="xs" style={styles.bar}>
        <Column grow>
          <ChipChoice
            scroll
            label={t('calendar.views.label')}
            options={CALENDAR_MODES.map((value) => ({ value, title: t(`calendar.views.${value}`) }))}
            value={mode}
            onChange={(next) => {
              showCalendarMode(next);
              setPicking(false);
            }}
          />
        </Column>
        <IconButton icon="swap-vertical" tone="muted" label={t('calendar.files.title')} onPress={() => navigation.navigate('CalendarFiles')} />
        <IconButton filled icon="add" label={t('calendar.newEvent')} onPress={add} />
      </Row>
      <Row gap="none" style={styles.bar}>
        <Press label={t('calendar.pickDate', { period })} aria-expanded={isPicking} onPress={() => setPicking(!isPicking)} style={styles.period}>
          <Text variant="heading" style={styles.periodText}>
            {period}
          </Text>
          <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
        </Press>
        <IconButton icon="chevron-back" label={t(`calendar.previous.${mode}`)} onPress={() => step(-1)} />
        <Chip title={t('common.today')} onPress={() => goTo(today)} />
        <IconButton icon="chevron-forward" label={t(`calendar.next.${mode}`)} onPress={() => step(1)} />
      </Row>
      {isPicking ? (
        <CalendarMonth selected={date} today={today} onPick={goTo} />
      ) : (
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.body}>
            {isEmpty && mode !== 'agenda' && <NoEvents onAdd={add} />}
            {mode === 'day' && <CalendarGrid first={date} days={1} today={today} />}
            {mode === 'week' && <CalendarGrid first={weekStart(date, firstDayOfWeek())} days={7} today={today} />}
            {mode === 'agenda' && <CalendarAgenda key={date} date={date} />}
          </View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingTop: space.xs },
  period: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  periodText: { flexShrink: 1 },
  body: { flex: 1 },
  empty: { marginHorizontal: space.md, marginVertical: space.sm },
});
