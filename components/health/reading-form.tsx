import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_RULES, READING_KINDS, unitFor } from '@/core/health/kinds';
import type { HealthReading } from '@/core/health/reading';
import { draftOf, type ReadingValues } from '@/core/health/reading-form';
import { unitSymbol } from '@/core/units';
import { useForm } from '@/hooks/use-form';
import { phoneZone } from '@/src/platform/locale';
import { useUnits } from '@/src/store/account/current';
import { formatReading, kindName } from '@/src/store/health/amounts';
import { deleteReading, saveReading, useHistory, takenNow } from '@/src/store/health/readings';
import { formatDayAndTime } from '@/src/utils/format';
import { Button, ChipChoice, FormScreen, MomentField, TextField } from '../ui';

const present = (): { takenAt: string } => ({ takenAt: takenNow() });

export function ReadingForm({ initial, reading }: { initial: ReadingValues; reading?: HealthReading }): ReactElement {
  const { t } = useTranslation();
  const system = useUnits();
  const form = useForm(initial, (values) =>
    saveReading(draftOf(values, reading ?? present(), phoneZone()), reading?.id),
  );
  const { kind, unit, takenAt } = form.values;
  const last = useHistory(kind, 1).data?.find((found) => found.kind === kind && !reading);
  const units = [...new Set(Object.values(KIND_RULES[kind].units))];
  return (
    <FormScreen form={form}>
      {!reading && (
        <ChipChoice
          label={t('health.form.kind')}
          options={READING_KINDS.map((value) => ({ value, title: kindName(value) }))}
          value={kind}
          onChange={(chosen) => form.set({ kind: chosen, unit: unitFor(chosen, system) })}
        />
      )}
      <TextField
        {...form.field('value')}
        label={t('health.form.value', { kind: kindName(kind), unit: unitSymbol(unit) })}
        hint={
          last && t('health.form.last', { amount: formatReading(last, system), when: formatDayAndTime(last.takenAt) })
        }
        inputMode="decimal"
        maxLength={20}
        onSubmitEditing={form.submit}
      />
      {units.length > 1 && (
        <ChipChoice
          label={t('health.form.unit')}
          options={units.map((value) => ({ value, title: unitSymbol(value) }))}
          value={unit}
          onChange={(chosen) => form.set({ unit: chosen })}
        />
      )}
      <MomentField
        mode="date"
        label={t('health.form.date')}
        value={takenAt.date}
        onChange={(date) => date && form.set({ takenAt: { ...takenAt, date } })}
      />
      <MomentField
        mode="time"
        label={t('health.form.time')}
        value={takenAt.time}
        error={form.errors.takenAt}
        onChange={(time) => time && form.set({ takenAt: { ...takenAt, time } })}
      />
      {reading && (
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('health.form.delete')}
          onPress={() => deleteReading(reading).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}
