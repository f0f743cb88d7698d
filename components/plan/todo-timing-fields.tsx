import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { followDate } from '@/core/plan/recurrence-pattern';
import { REPEAT_FROM } from '@/core/plan/todo';
import type { TodoValues } from '@/core/plan/todo-form';
import { MORNING } from '@/core/plan/todo-schedule';
import { HOUR_MS, shiftDate } from '@/core/time';
import type { Form } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { localDate, localTime } from '@/src/utils/format';
import { ChipChoice, Column, Field, MomentField, Row, SwitchRow, Text } from '../ui';
import { RepeatField } from './repeat-field';

/** The due date, the repeat and the reminder. */
export function TodoTimingFields({ form }: { form: Form<TodoValues> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = localDate(now);
  const { dueOn, dueTime, remindOn, remindTime, rrule } = form.values;
  const hasPassed = (date: string, time: string | null): boolean => `${date} ${time}` <= `${today} ${localTime(now)}`;

  function setDueDate(date: string | null): void {
    // The repeat, and a reminder on the due date, follow it.
    form.set({
      dueOn: date,
      rrule: rrule && followDate(rrule, dueOn ?? today, date ?? today),
      ...(date && remindOn && remindOn === dueOn && { remindOn: date }),
    });
  }

  function setReminded(on: boolean): void {
    if (!on) return form.set({ remindOn: null, remindTime: null });
    const time = dueTime ?? MORNING;
    if (dueOn && !hasPassed(dueOn, time)) return form.set({ remindOn: dueOn, remindTime: time });
    form.set({ remindOn: localDate(now + HOUR_MS), remindTime: localTime(now + HOUR_MS) });
  }

  return (
    <>
      <Column gap="xs">
        <MomentField
          {...form.field('dueOn')}
          mode="date"
          label={t('todos.form.dueDate')}
          onChange={setDueDate}
          onClear={() => form.set({ dueOn: null, dueTime: null })}
        />
        <ChipChoice
          label={t('todos.period')}
          options={[
            { value: today, title: t('common.today') },
            { value: shiftDate(today, 1), title: t('common.tomorrow') },
            { value: shiftDate(today, 7), title: t('todos.form.nextWeek') },
          ]}
          value={dueOn}
          onChange={setDueDate}
        />
      </Column>
      {!!dueOn && (
        <MomentField
          {...form.field('dueTime')}
          mode="time"
          label={t('todos.form.dueTime')}
          onClear={() => form.set({ dueTime: null })}
        />
      )}
      <RepeatField
        {...form.field('rrule')}
        date={dueOn ?? today}
        onChange={(rule) => form.set({ rrule: rule, dueOn: rule ? (dueOn ?? today) : dueOn })}
      />
      {!!rrule && (
        <Field label={t('todos.form.repeatFrom')}>
          <ChipChoice
            {...form.field('repeatFrom')}
            label={t('todos.form.repeatFrom')}
            options={REPEAT_FROM.map((value) => ({ value, title: t(`todos.form.from.${value}`) }))}
          />
        </Field>
      )}
      <Column gap="xs">
        <SwitchRow
          icon="notifications-outline"
          title={t('todos.form.remind')}
          value={!!remindOn}
          onChange={setReminded}
        />
        {!!remindOn && (
          <Row>
            <Column grow>
              <MomentField {...form.field('remindOn')} mode="date" label={t('todos.form.remindDate')} />
            </Column>
            <Column grow>
              <MomentField {...form.field('remindTime')} mode="time" label={t('todos.form.remindTime')} />
            </Column>
          </Row>
        )}
        {!!remindOn && hasPassed(remindOn, remindTime) && (
          <Text variant="caption" tone="warning">
            {t('todos.form.reminderPassed')}
          </Text>
        )}
      </Column>
    </>
  );
}
