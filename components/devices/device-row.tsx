import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import { useUnits } from '@/src/store/account/current';
import { useDeviceStatus } from '@/src/store/devices/state';
import { DEVICE_ICONS, mainReading } from '@/src/store/devices/wording';
import { formatDayAndTime } from '@/src/utils/format';
import { Card, Column, Icon, Row, Text } from '../ui';

export function DeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const status = useDeviceStatus(device.id);
  const isConnected = status?.state === 'connected';
  const reading = isConnected ? mainReading(device, status.report, units) : undefined;
  const state = [
    t(`devices.states.${status?.state ?? 'elsewhere'}`),
    device.simulator && t('devices.simulated'),
    !isConnected && device.lastSeen && t('devices.lastSeen', { when: formatDayAndTime(device.lastSeen) }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card
      label={[device.name, state, reading].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Device', { id: device.id })}
    >
      <Row gap="md">
        <Icon name={DEVICE_ICONS[device.type]} size={28} tone={isConnected ? 'accent' : 'muted'} />
        <Column grow gap="none">
          <Text variant="strong">{device.name}</Text>
          <Text variant="caption" tone={isConnected ? 'success' : 'muted'}>
            {state}
          </Text>
        </Column>
        {!!reading && <Text variant="heading">{reading}</Text>}
      </Row>
    </Card>
  );
}
