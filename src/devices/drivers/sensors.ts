import {
  decodeComposition,
  decodeHeartRate,
  decodeTemperature,
  decodeWeight,
  encodeConsent,
  isConsentRefused,
  SENSOR_SERVICES,
  SENSORS,
  UNKNOWN_USER,
  USER_DATA_SERVICE,
  type SensorPacket,
} from '@/core/devices/codecs/sensors';
import type { Driver } from '../driver';

/** A composition packet this soon after a weight belongs to it. */
const SAME_WEIGHING_MS = 10_000;
const MEASUREMENTS = [SENSORS.heartRate, SENSORS.temperature, SENSORS.weight, SENSORS.composition];

export const sensorDriver: Driver = {
  id: 'health-sensor',
  services: [...SENSOR_SERVICES, USER_DATA_SERVICE],
  guess: ({ services }) => (services.some((service) => SENSOR_SERVICES.includes(service)) ? 'sensor' : undefined),
  types: (link) => (MEASUREMENTS.some((uuid) => link.has(uuid)) ? ['sensor'] : []),

  async attach({ channel, measure, report, settings }) {
    let weighing: { packet?: SensorPacket; at: number } | undefined;

    function accept(packet: SensorPacket | undefined): void {
      if (!packet) return;
      const { user, takenAt, ...data } = packet;
      const mine = settings().scaleUser ?? UNKNOWN_USER;
      if (user !== undefined && user !== mine) return report({ trouble: 'whoseReading', scaleUser: user });
      report({ ...data, trouble: undefined });
      measure({ ...data, takenAt });
    }

    function onWeight(bytes: Uint8Array): void {
      weighing = { packet: decodeWeight(bytes), at: Date.now() };
      accept(weighing.packet);
    }

    function onComposition(bytes: Uint8Array): void {
      const packet = decodeComposition(bytes);
      const weight = weighing && Date.now() - weighing.at < SAME_WEIGHING_MS ? weighing.packet : undefined;
      // With no weight before it and no number of its own, it could be anyone's.
      if (!packet || (!weight && packet.user === undefined && channel.has(SENSORS.weight))) return;
      accept({ ...packet, user: packet.user ?? weight?.user, takenAt: packet.takenAt ?? weight?.takenAt });
    }

    const listeners: [string, (bytes: Uint8Array) => void][] = [
      [SENSORS.heartRate, (bytes) => accept(decodeHeartRate(bytes))],
      [SENSORS.temperature, (bytes) => accept(decodeTemperature(bytes))],
      [SENSORS.composition, onComposition],
      [SENSORS.weight, onWeight],
    ];
    for (const [uuid, listener] of listeners) if (channel.has(uuid)) await channel.subscribe(uuid, listener);

    const { scaleUser, scalePin } = settings();
    if (channel.has(SENSORS.userControl) && typeof scaleUser === 'number' && typeof scalePin === 'number') {
      await channel.subscribe(
        SENSORS.userControl,
        (bytes) => isConsentRefused(bytes) && report({ trouble: 'refused' }),
      );
      await channel.write(SENSORS.userControl, encodeConsent(scaleUser, scalePin));
    }
    return {};
  },
};
