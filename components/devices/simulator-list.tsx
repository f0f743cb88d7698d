import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeave } from '@/hooks/use-leave';
import { SIMULATOR_KINDS, SIMULATORS } from '@/src/devices/simulators';
import { addSimulated } from '@/src/store/devices/manage';
import { DEVICE_ICONS } from '@/src/store/devices/wording';
import { Card, ListRow, Section } from '../ui';

export function SimulatorList(): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  return (
    <Section title={t('devices.simulatedTitle')} icon="flask">
      <Card list>
        {SIMULATOR_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={DEVICE_ICONS[SIMULATORS[kind].type]}
            title={t(`devices.simulators.${kind}.name`)}
            subtitle={t(`devices.simulators.${kind}.hint`)}
            onPress={() => addSimulated(kind).then(leave)}
          />
        ))}
      </Card>
    </Section>
  );
}
