import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, FormScreen, Loaded, MomentField, TextField, WeekdayChips } from '@/components/ui';
import type { Alarm } from '@/core/tools/models';
import { useForm } from '@/hooks/use-form';
import { removeAlarm, saveAlarm, useAlarm } from '@/src/store/tools/alarms';
import { localDate } from '@/src/utils/format';

/** An alarm to edit, or the values of a new one. `days` is a digit for each weekday. */
type Params = Partial<Record<'id' | 'time' | 'days' | 'label' | 'date', string>>;

function AlarmForm({ alarm, params }: { alarm?: Alarm; params: Params }): ReactElement {
  const { t } = useTranslation();
  const date = alarm?.date ?? params.date;
  const form = useForm(
    {
      time: alarm?.time ?? params.time ?? '07:00',
      repeatDays: alarm?.repeatDays ?? [...(params.days ?? '')].map(Number),
      label: alarm?.label ?? params.label ?? '',
      date: date && date >= localDate() ? date : null,
    },
    (values) => saveAlarm(values, alarm?.id),
  );
  return (
    <FormScreen form={form}>
      <MomentField {...form.field('time')} mode="time" label={t('tools.alarms.time')} />
      <Field label={t('tools.alarms.repeat')} error={form.errors.repeatDays}>
        <WeekdayChips {...form.field('repeatDays')} />
      </Field>
      {!form.values.repeatDays.length && (
        <MomentField
          {...form.field('date')}
          mode="date"
          label={t('tools.alarms.date')}
          hint={t('tools.alarms.dateHint')}
          onClear={() => form.set({ date: null })}
        />
      )}
      <TextField {...form.field('label')} label={t('tools.alarms.label')} onSubmitEditing={form.submit} />
      {alarm && (
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => removeAlarm(alarm).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}

export function AlarmFormScreen({ route: { params = {} } }: StaticScreenProps<Params | undefined>): ReactElement {
  const query = useAlarm(params.id ?? null);
  return (
    <Loaded query={query}>
      {(alarm) => <AlarmForm key={alarm?.id ?? JSON.stringify(params)} alarm={alarm} params={params} />}
    </Loaded>
  );
}
