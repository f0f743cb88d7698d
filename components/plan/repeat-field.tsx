import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREQUENCIES, patternOf, ruleFor, type Pattern } from '@/core/plan/recurrence-pattern';
import { Chip, ChipChoice, Column, Field, Row } from '../ui';
import { RepeatDetails } from './repeat-details';
import { describeRepeat } from '@/src/utils/event-text';

interface Props {
  /** An RFC 5545 rule, or null for no repeat. When `date` changes, pass the rule through `followDate`. */
  value: string | null;
  onChange(rule: string | null): void;
  /** The first date, `YYYY-MM-DD`. */
  date: string;
  error?: string;
}

const PRESETS = ['never', 'DAILY', 'weekdays', ...FREQUENCIES.slice(1)] as const;
type Preset = (typeof PRESETS)[number];

const WORKING_DAYS = [1, 2, 3, 4, 5];

function presetOf(pattern: Pattern | undefined): Preset | undefined {
  return pattern?.days.join() === WORKING_DAYS.join() ? 'weekdays' : pattern?.frequency;
}

export function RepeatField({ value, onChange, date, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const pattern = value ? patternOf(value, date) : undefined;
  const change = (next: Pattern): void => onChange(ruleFor(next, date));

  function choose(preset: Preset | undefined): void {
    if (!preset || preset === 'never') return onChange(null);
    const base = { interval: 1, monthlyBy: 'date', until: pattern?.until, count: pattern?.count } as const;
    if (preset === 'weekdays') return change({ ...base, frequency: 'WEEKLY', days: WORKING_DAYS });
    change({ ...base, frequency: preset, days: [] });
  }

  return (
    <Column>
      <Field label={t('calendar.repeat.label')} hint={value ? describeRepeat(value, date) : undefined} error={error}>
        <ChipChoice<Preset | undefined>
          label={t('calendar.repeat.label')}
          options={PRESETS.map((preset) => ({ value: preset, title: t(`calendar.repeat.presets.${preset}`) }))}
          value={value ? presetOf(pattern) : 'never'}
          onChange={choose}
        />
      </Field>
      {pattern && !isOpen && (
        <Row>
          <Chip icon="options-outline" title={t('calendar.repeat.more')} onPress={() => setOpen(true)} />
        </Row>
      )}
      {pattern && isOpen && <RepeatDetails pattern={pattern} date={date} onChange={change} />}
    </Column>
  );
}
