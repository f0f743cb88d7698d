import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { monthlyChoices, type Pattern } from '@/core/plan/recurrence-pattern';
import { MAX_COUNT, MAX_INTERVAL } from '@/core/plan/recurrence-rule';
import { shiftDate, weekdayOf } from '@/core/time';
import { Card, ChipChoice, Field, MomentField, TextField, WeekdayChips } from '../ui';
import { describeMonthly } from '@/src/utils/event-text';

const ENDINGS = ['never', 'until', 'count'] as const;
const FIRST_COUNT = 10;
const FIRST_LENGTH_DAYS = 90;

interface CountProps {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

function CountField({ label, value, max, onChange }: CountProps): ReactElement {
  const { t } = useTranslation();
  const [typing, setTyping] = useState<string>();
  const isValid = (text: string): boolean => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= max;
  return (
    <TextField
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={typing ?? String(value)}
      error={typing && !isValid(typing) ? t('calendar.repeat.range', { max }) : undefined}
      onChange={(text) => {
        setTyping(text);
        if (isValid(text)) onChange(Number(text));
      }}
      onBlur={() => setTyping(undefined)}
    />
  );
}

interface Props {
  pattern: Pattern;
  date: string;
  onChange(pattern: Pattern): void;
}

export function RepeatDetails({ pattern, date, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { frequency, interval, days, monthlyBy, until, count } = pattern;
  const set = (changes: Partial<Pattern>): void => onChange({ ...pattern, ...changes });
  return (
    <Card>
      <CountField
        label={t(`calendar.repeat.interval.${frequency}`)}
        value={interval}
        max={MAX_INTERVAL}
        onChange={(value) => set({ interval: value })}
      />
      {frequency === 'WEEKLY' && (
        <WeekdayChips value={days.length ? days : [weekdayOf(date)]} onChange={(value) => set({ days: value })} />
      )}
      {frequency === 'MONTHLY' && (
        <ChipChoice
          label={t('calendar.repeat.monthlyBy')}
          options={monthlyChoices(date).map((value) => ({ value, title: describeMonthly(value, date) }))}
          value={monthlyBy}
          onChange={(value) => set({ monthlyBy: value })}
        />
      )}
      <Field label={t('calendar.repeat.ends')}>
        <ChipChoice
          label={t('calendar.repeat.ends')}
          options={ENDINGS.map((value) => ({ value, title: t(`calendar.repeat.endings.${value}`) }))}
          value={(until && 'until') || (count && 'count') || 'never'}
          onChange={(ending) =>
            set({
              until: ending === 'until' ? (until ?? shiftDate(date, FIRST_LENGTH_DAYS)) : undefined,
              count: ending === 'count' ? (count ?? FIRST_COUNT) : undefined,
            })
          }
        />
      </Field>
      {!!until && (
        <MomentField
          mode="date"
          label={t('calendar.repeat.lastDate')}
          value={until}
          onChange={(value) => set({ until: value })}
        />
      )}
      {!!count && (
        <CountField
          label={t('calendar.repeat.times')}
          value={count}
          max={MAX_COUNT}
          onChange={(value) => set({ count: value })}
        />
      )}
    </Card>
  );
}
