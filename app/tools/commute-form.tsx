import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CityPicker } from '@/components/tools/city-picker';
import { Destination } from '@/components/tools/destination';
import { Button, Card, Field, FormScreen, Loaded, MomentField, Text, TextField, WeekdayChips } from '@/components/ui';
import type { CommuteReminder } from '@/core/tools/models';
import { useForm } from '@/hooks/use-form';
import { removeCommute, saveCommute, useCommute, type CommuteValues } from '@/src/store/tools/commutes';

const NEW_COMMUTE: CommuteValues = { label: '', leaveBy: '08:00', days: [1, 2, 3, 4, 5], place: null };

function valuesOf({ label, leaveBy, days, lat, lon }: CommuteReminder): CommuteValues {
  return { label, leaveBy, days, place: { lat, lon } };
}

function CommuteForm({ commute }: { commute?: CommuteReminder }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(commute ? valuesOf(commute) : NEW_COMMUTE, (values) => saveCommute(values, commute?.id));
  const { place } = form.values;
  return (
    <FormScreen form={form}>
      <TextField {...form.field('label')} label={t('tools.commute.label')} hint={t('tools.commute.labelHint')} />
      <MomentField {...form.field('leaveBy')} mode="time" label={t('tools.commute.leaveBy')} />
      <Field label={t('tools.commute.days')} error={form.errors.days}>
        <WeekdayChips {...form.field('days')} />
      </Field>
      <Field label={t('tools.commute.city')}>
        {!!form.errors.place && (
          <Text role="alert" variant="caption" tone="danger">
            {form.errors.place}
          </Text>
        )}
        {place ? (
          <Card>
            <Destination {...place} />
            <Button title={t('tools.city.change')} onPress={() => form.set({ place: null })} />
          </Card>
        ) : (
          <CityPicker onPick={({ lat, lon }) => form.set({ place: { lat, lon } })} />
        )}
      </Field>
      {commute && (
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => removeCommute(commute).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}

export function CommuteFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const query = useCommute(route.params?.id ?? null);
  return <Loaded query={query}>{(commute) => <CommuteForm key={commute?.id} commute={commute} />}</Loaded>;
}
