import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Device } from '@/core/devices/models';
import type { DeviceReport } from '@/core/devices/report';
import { heightOf, percentOf, presetsOf, travelOf, type Wish } from '@/core/devices/rules';
import { useUnits } from '@/src/store/account/current';
import { explainRefusal } from '@/src/store/devices/control';
import { changeDevice } from '@/src/store/devices/manage';
import { formatAmount } from '@/src/store/devices/wording';
import { ask } from '@/src/store/feedback';
import { Banner, Card, IconButton, Row, Column, Section, Slider, Text } from '../ui';

export interface PanelProps {
  device: Device;
  report: DeviceReport;
  onWish(wish: Wish): unknown;
}

/** A desk is set by height, and a stand or a wall by percent of its travel. */
export function LiftPanel({ device, report, onWish }: PanelProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const [dragged, setDragged] = useState<number>();
  const travel = travelOf(device, report);
  const height = heightOf(device, report);
  if (height === undefined) return null;
  if (!travel) return <Banner message={explainRefusal(device, 'needsRange')} />;

  const isDesk = device.type === 'desk';
  const show = (value: number): string => formatAmount(isDesk ? 'cm' : 'percent', value, units);
  const here = isDesk ? Math.round(height) : percentOf(height, travel);
  const scale = isDesk ? { min: Math.ceil(travel.min), max: Math.floor(travel.max) } : { min: 0, max: 100 };
  const names = t(isDesk ? 'devices.lift.desk' : 'devices.lift.other', { returnObjects: true });
  const presets = presetsOf(device);
  const nudge = units === 'metric' ? 1 : 2.54;

  async function savePreset(): Promise<void> {
    const choices = names.map((label, value) => ({ label, value }));
    const slot = await ask({ title: t('devices.lift.whichPreset', { value: show(here) }), choices });
    if (slot === undefined) return;
    await changeDevice(device.id, { presets: presets.map((value, index) => (index === slot ? here : value)) });
  }

  return (
    <>
      <Card>
        <Text variant="label" tone={dragged === undefined ? 'muted' : 'accent'} center>
          {dragged === undefined
            ? `${show(scale.min)} – ${show(scale.max)}`
            : t('devices.lift.target', { value: show(dragged) })}
        </Text>
        <Row>
          <IconButton
            icon="arrow-down"
            label={t('devices.lift.lower')}
            onPress={() => onWish({ action: 'lower', value: nudge })}
          />
          <Column grow>
            <Slider
              {...scale}
              label={t(isDesk ? 'devices.lift.height' : 'devices.lift.position')}
              step={1}
              value={dragged ?? here}
              valueText={show(dragged ?? here)}
              onChange={setDragged}
              onCommit={(value) => {
                setDragged(undefined);
                onWish({ action: isDesk ? 'setHeight' : 'setPosition', value });
              }}
            />
          </Column>
          <IconButton
            icon="arrow-up"
            label={t('devices.lift.raise')}
            onPress={() => onWish({ action: 'raise', value: nudge })}
          />
        </Row>
      </Card>
      <Section
        title={t('devices.lift.presets')}
        action={{ title: t('devices.lift.saveHere'), label: t('devices.lift.savePreset'), onPress: savePreset }}
      >
        <Row>
          {presets.map((value, index) => (
            <Card
              key={index}
              label={`${names[index]}, ${show(value)}`}
              onPress={() => onWish({ action: 'preset', value: index + 1 })}
              style={styles.preset}
            >
              <Text variant="label" tone="muted" center>
                {names[index]}
              </Text>
              <Text variant="strong" center>
                {show(value)}
              </Text>
            </Card>
          ))}
        </Row>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  preset: { flex: 1 },
});
