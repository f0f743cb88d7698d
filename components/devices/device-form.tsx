import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import { DESK_RANGE } from '@/core/devices/rules';
import { settingsChanges, settingsText } from '@/core/devices/settings-form';
import { useForm } from '@/hooks/use-form';
import { useUnits } from '@/src/store/account/current';
import { changeDevice } from '@/src/store/devices/manage';
import { formatHeight } from '@/src/store/devices/wording';
import { ChipChoice, Field, FormScreen, TextField } from '../ui';

export function DeviceForm({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const unit = units === 'metric' ? 'cm' : 'in';
  const form = useForm(settingsText(device, unit), (typed) =>
    changeDevice(device.id, settingsChanges(device, typed, unit)),
  );
  const isPlug = device.driver === 'switchbot-plug' || device.simulator === 'wallPlug';
  const isLift = ['desk', 'stand', 'mediaWall'].includes(device.type) && !isPlug;
  const limitHint =
    device.type === 'desk'
      ? t('devices.form.deskLimitHint', {
          min: formatHeight(DESK_RANGE.min, units),
          max: formatHeight(DESK_RANGE.max, units),
        })
      : t('devices.form.liftLimitHint');
  const keypadUnits = ([null, 'cm', 'in'] as const).map((value) => ({
    value,
    title: t(`devices.form.${value ?? 'detect'}`),
  }));

  return (
    <FormScreen form={form}>
      <TextField {...form.field('name')} label={t('devices.form.name')} hint={t('devices.form.nameHint')} />
      {isLift && (
        <>
          <TextField {...form.field('minCm')} label={t('devices.form.min', { unit })} inputMode="decimal" />
          <TextField
            {...form.field('maxCm')}
            label={t('devices.form.max', { unit })}
            hint={limitHint}
            inputMode="decimal"
          />
        </>
      )}
      {device.type === 'desk' && (
        <TextField
          {...form.field('correctionCm')}
          label={t('devices.form.correction', { unit })}
          hint={t('devices.form.correctionHint')}
          keyboardType="numbers-and-punctuation"
        />
      )}
      {device.driver === 'jiecang' && (
        <Field label={t('devices.form.keypadUnit')} hint={t('devices.form.keypadHint')}>
          <ChipChoice {...form.field('keypadUnit')} label={t('devices.form.keypadUnit')} options={keypadUnits} />
        </Field>
      )}
      {device.type === 'sensor' && (
        <>
          <TextField
            {...form.field('scaleUser')}
            label={t('devices.form.scaleUser')}
            hint={t('devices.form.scaleUserHint')}
            inputMode="numeric"
          />
          <TextField
            {...form.field('scalePin')}
            label={t('devices.form.scalePin')}
            hint={t('devices.form.scalePinHint')}
            inputMode="numeric"
          />
        </>
      )}
    </FormScreen>
  );
}
