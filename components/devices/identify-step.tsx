import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import { useLeave } from '@/hooks/use-leave';
import type { DeviceStatus } from '@/src/devices/connection';
import { useUnits } from '@/src/store/account/current';
import { bareSettings, dropCandidate, keepCandidate } from '@/src/store/devices/discovery';
import { mainReading } from '@/src/store/devices/wording';
import { Banner, Button, Card, Loading, Section, Text } from '../ui';

interface Props {
  name: string | null;
  status: DeviceStatus;
  /** The saved device that is being paired on this phone, if any. */
  repairing?: Device;
}

/** Many desks obey anyone in range, so the user watches the reading before saving one. */
export function IdentifyStep({ name, status, repairing }: Props): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  const units = useUnits();
  const types = (status.found?.types ?? []).filter((type) => !repairing || type === repairing.type);
  return (
    <Section title={t('devices.identify.title')}>
      <Card>
        <Text variant="strong" center>
          {name ?? t('devices.scan.unnamed')}
        </Text>
        {status.state === 'connecting' && <Loading />}
        {status.state === 'connected' && (
          <>
            <Text variant="display" center>
              {mainReading(bareSettings(), status.report, units) ?? '–'}
            </Text>
            <Text tone="muted" center>
              {t(types.length ? 'devices.identify.hint' : 'devices.identify.wrongType')}
            </Text>
          </>
        )}
      </Card>
      {status.state === 'offline' && <Banner message={t('devices.identify.unreachable')} />}
      {status.state === 'connected' &&
        types.map((type, index) => (
          <Button
            key={type}
            kind={index ? 'secondary' : 'primary'}
            title={t('devices.identify.keep', { noun: t(`devices.nouns.${type}`) })}
            onPress={() => keepCandidate(type, repairing?.id).then(leave)}
          />
        ))}
      <Button kind="quiet" title={t('devices.identify.back')} onPress={dropCandidate} />
    </Section>
  );
}
