import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceReport } from '@/core/devices/report';
import type { Workout } from '@/core/devices/workout';
import { useUnits } from '@/src/store/account/current';
import { stopDevice } from '@/src/store/devices/control';
import { useWorkout } from '@/src/store/devices/state';
import { formatDistance } from '@/src/store/devices/wording';
import { formatNumber, formatStopwatch } from '@/src/utils/format';
import { Banner, Button, Card, Column, IconButton, Row, Stat, Text } from '../ui';
import type { PanelProps } from './lift-panel';

function LiveStats({ workout, report }: { workout: Workout; report: DeviceReport }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const extras = [
    ['heartRate', report.heartRate],
    ['steps', report.steps === undefined ? undefined : workout.steps],
    ['cadence', report.cadenceRpm],
    ['power', report.powerW],
  ] as const;
  return (
    <>
      <Row>
        <Stat label={t('devices.workout.time')} value={formatStopwatch((workout.seenAt - workout.startedAt) / 1000)} />
        <Stat label={t('devices.workout.distance')} value={formatDistance(workout.distanceM, units)} />
        {report.calories !== undefined && (
          <Stat label={t('devices.workout.calories')} value={formatNumber(workout.calories, 0)} />
        )}
      </Row>
      <Row>
        {extras.map(
          ([name, value]) =>
            value !== undefined && (
              <Stat key={name} label={t(`devices.workout.${name}`)} value={formatNumber(value, 0)} />
            ),
        )}
      </Row>
    </>
  );
}

export function WorkoutPanel({ device, report, onWish }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const workout = useWorkout(device.id);
  const isBelt = device.type === 'treadmill';
  const isActive = report.running || report.moving;
  const takesCommands = !isBelt || !!report.speedRange;
  const canStep = isBelt ? report.speedRange && report.running && !report.stopping : report.resistanceRange;
  return (
    <>
      {workout && <LiveStats workout={workout} report={report} />}
      {canStep && (
        <Card>
          <Row>
            <IconButton
              filled
              icon="remove"
              label={t(isBelt ? 'devices.workout.slower' : 'devices.workout.easier')}
              onPress={() => onWish({ action: 'slower' })}
            />
            <Column grow gap="none">
              <Text variant="label" tone="muted" center>
                {t(isBelt ? 'devices.workout.speed' : 'devices.workout.resistance')}
              </Text>
              {!isBelt && report.resistance !== undefined && (
                <Text variant="heading" center>
                  {t('devices.units.level', { value: formatNumber(report.resistance) })}
                </Text>
              )}
            </Column>
            <IconButton
              filled
              icon="add"
              label={t(isBelt ? 'devices.workout.faster' : 'devices.workout.harder')}
              onPress={() => onWish({ action: 'faster' })}
            />
          </Row>
        </Card>
      )}
      {!takesCommands && <Banner tone="accent" message={t('devices.workout.readOnly')} />}
      {/* It never waits on an earlier tap, so Stop can be pressed again. */}
      {isActive && (
        <Button kind="danger" icon="stop" title={t('devices.stop')} onPress={() => void stopDevice(device.id)} />
      )}
      {!isActive && takesCommands && (
        <>
          {isBelt && (
            <Text variant="caption" tone="muted" center>
              {t('devices.workout.startHint')}
            </Text>
          )}
          <Button
            kind="primary"
            icon="play"
            title={t('devices.workout.start')}
            onPress={() => onWish({ action: 'start' })}
          />
        </>
      )}
    </>
  );
}
