import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dateIn, type CalendarEvent } from '@/core/plan/event';
import type { Edited } from '@/core/plan/event-edits';
import { editedFrom, valuesOf, withStart, type EventValues } from '@/core/plan/event-form';
import { patternOf } from '@/core/plan/recurrence-pattern';
import { DAY_MS } from '@/core/time';
import { useForm } from '@/hooks/use-form';
import { phoneZone } from '@/src/platform/locale';
import { useOccurrences } from '@/src/store/plan/events';
import { describeHours, describeReminder } from '@/src/utils/event-text';
import { Banner, Button, ChipChoice, Column, Field, FormScreen, MomentField, Row, SwitchRow, Text, TextField } from '../ui';
import { RepeatField } from './repeat-field';

const REMINDER_CHOICES = [0, 5, 10, 30, 60, 1440];
const OVERLAP_HORIZON_MS = 31 * DAY_MS;

interface MomentRowProps {
  name: 'start' | 'end';
  values: EventValues;
  error?: string;
  onChange(moment: EventValues['start']): void;
}

function MomentRow({ name, values, error, onChange }: MomentRowProps): ReactElement {
  const { t } = useTranslation();
  const { date, time } = values[name];
  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <MomentField mode="date" label={t(`calendar.form.${name}Date`)} value={date} onChange={(next) => onChange({ date: next, time })} />
        </Column>
        {!values.allDay && (
          <Column grow>
            <MomentField mode="time" label={t(`calendar.form.${name}Time`)} value={time} onChange={(next) => onChange({ date, time: next })} />
          </Column>
        )}
      </Row>
      {!!error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

function OverlapNotice({ event, ownId }: { event: Edited; ownId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const [from, to] = [Date.parse(event.start), Date.parse(event.end)];
  const { data = [] } = useOccurrences(from, Math.min(to, from + OVERLAP_HORIZON_MS));
  const others = data.filter(({ allDay, eventId }) => !allDay && eventId !== ownId);
  const [first] = others;
  if (!first || to <= from) return null;
  return <Banner message={t('calendar.form.overlaps', { count: others.length, title: first.title, when: describeHours(first) })} />;
}

interface Props {
  initial: Edited;
  saved?: CalendarEvent;
  /** Resolves false to keep the form open. */
  onSave(event: Edited): Promise<unknown>;
  onDelete?(): Promise<boolean>;
}

export function EventForm({ initial, saved, onSave, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = phoneZone();
  const form = useForm(valuesOf(initial, zone), (values) => onSave(editedFrom(values, initial, zone)));
  const { values, errors } = form;
  const reminders = [...new Set([...REMINDER_CHOICES, initial.reminderMin ?? 0])].sort((a, b) => a - b);
  // A series on day 31, opened on 28 February, is still described by its first date.
  const fitsStart = !values.rrule || patternOf(values.rrule, values.start.date);
  const repeatDate = saved && !fitsStart ? dateIn(saved.start, saved.timeZone ?? zone) : values.start.date;
  const otherZone = saved?.rrule && !values.allDay && saved.timeZone !== zone ? saved.timeZone : null;
  return (
    <FormScreen form={form}>
      <TextField {...form.field('title')} label={t('calendar.form.title')} autoFocus={!initial.title} />
      <SwitchRow {...form.field('allDay')} title={t('calendar.allDay')} icon="sunny-outline" />
      <MomentRow name="start" values={values} error={errors.start} onChange={(start) => form.set(withStart(values, start))} />
      <MomentRow name="end" values={values} error={errors.end} onChange={(end) => form.set({ end })} />
      {!!otherZone && (
        <Text variant="caption" tone="muted">
          {t('calendar.form.zone', { zone: otherZone })}
        </Text>
      )}
      {!values.allDay && !form.busy && !form.finished && <OverlapNotice event={editedFrom(values, initial, zone)} ownId={saved?.id} />}
      <RepeatField {...form.field('rrule')} date={repeatDate} />
      <Field label={t('calendar.reminder.label')} hint={values.allDay ? t('calendar.reminder.allDayHint') : undefined}>
        <ChipChoice
          {...form.field('reminderMin')}
          label={t('calendar.reminder.label')}
          options={[null, ...reminders].map((value) => ({ value, title: describeReminder(value) }))}
        />
      </Field>
      <TextField {...form.field('place')} label={t('calendar.form.place')} />
      <TextField {...form.field('notes')} label={t('calendar.form.notes')} multiline />
      {onDelete && (
        <Button kind="danger" icon="trash-outline" title={t('calendar.form.delete')} onPress={async () => (await onDelete()) && form.finish()} />
      )}
    </FormScreen>
  );
}
