import { useState, type ReactElement } from 'react';
import { ChipChoice, Field, Slider } from '@/components/ui';
import { attempt } from '@/src/store/feedback';
import { formatMinutes } from './format-minutes';

interface Props {
  label: string;
  value: number;
  range: { min: number; max: number };
  common: number[];
  onChange(minutes: number): unknown;
}

const STEP_MIN = 5;

/** The usual intervals as chips, and any other on a slider. */
export function IntervalField({ label, value, range, common, onChange }: Props): ReactElement {
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? value;

  async function commit(minutes: number): Promise<void> {
    await attempt(() => onChange(minutes));
    setDragged(undefined);
  }

  return (
    <Field label={`${label} ${formatMinutes(shown)}`}>
      <ChipChoice
        label={label}
        options={common.map((minutes) => ({ value: minutes, title: formatMinutes(minutes) }))}
        value={shown}
        onChange={commit}
      />
      <Slider
        {...range}
        label={label}
        value={shown}
        valueText={formatMinutes(shown)}
        step={STEP_MIN}
        onChange={setDragged}
        onCommit={commit}
      />
    </Field>
  );
}
