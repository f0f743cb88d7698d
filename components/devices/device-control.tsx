import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import type { DeviceReport } from '@/core/devices/report';
import type { Wish } from '@/core/devices/rules';
import { useUnits } from '@/src/store/account/current';
import { touchControl } from '@/src/store/devices/control';
import { useDeviceStatus } from '@/src/store/devices/state';
import { mainReading } from '@/src/store/devices/wording';
import { attempt } from '@/src/store/feedback';
import { Banner, Card, Column, SwitchRow, Text } from '../ui';
import { LiftPanel, type PanelProps } from './lift-panel';
import { SessionHistory } from './session-history';
import { Unreachable } from './unreachable';
import { WorkoutPanel } from './workout-panel';

const isMachine = ({ type }: Device): boolean => type === 'treadmill' || type === 'bike' || type === 'elliptical';

function activityOf(
  device: Device,
  { stopping, running, moving }: DeviceReport,
): `workout.${'stopping' | 'running' | 'starting'}` | 'lift.moving' | undefined {
  if (!isMachine(device)) return moving ? 'lift.moving' : undefined;
  if (stopping) return 'workout.stopping';
  if (running) return 'workout.running';
  return moving ? 'workout.starting' : undefined;
}

function Panel(props: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { device, report, onWish } = props;
  if (isMachine(device)) return <WorkoutPanel {...props} />;
  if (device.type === 'sensor') {
    return (
      <Text tone="muted" center>
        {report.trouble === 'whoseReading'
          ? t('devices.lastUser', { user: report.scaleUser })
          : t('devices.sensorHint')}
      </Text>
    );
  }
  if (report.powered === undefined) return <LiftPanel {...props} />;
  return (
    <Card list>
      <SwitchRow
        icon="power"
        title={t('devices.power')}
        value={report.powered}
        onChange={(on) => onWish({ action: on ? 'powerOn' : 'powerOff' })}
      />
    </Card>
  );
}

/** Every figure here is what the device reports, never what it was asked. */
export function DeviceControl({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const status = useDeviceStatus(device.id);
  const [note, setNote] = useState<string>();
  const onWish = (wish: Wish): void => void attempt(() => setNote(touchControl(device, wish)));
  const report = status?.state === 'connected' ? status.report : undefined;
  const activity = report && activityOf(device, report);
  const state = activity ? t(`devices.${activity}`) : t(`devices.states.${status?.state ?? 'elsewhere'}`);

  return (
    <>
      <Column gap="none">
        <Text variant="display" center>
          {(report && mainReading(device, report, units)) ?? '–'}
        </Text>
        <Text variant="label" tone={report ? 'success' : 'muted'} center>
          {device.simulator ? `${state} · ${t('devices.simulated')}` : state}
        </Text>
      </Column>
      {report ? (
        <Panel device={device} report={report} onWish={onWish} />
      ) : (
        <Unreachable device={device} isPaired={!!status} />
      )}
      {report?.trouble && <Banner tone="danger" message={t(`devices.troubles.${report.trouble}`)} />}
      {!!note && <Banner tone="accent" message={note} />}
      {isMachine(device) && <SessionHistory deviceId={device.id} />}
    </>
  );
}
