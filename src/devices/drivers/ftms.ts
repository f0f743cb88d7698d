import {
  advertisedMachine,
  decodeEvent,
  decodeResistanceRange,
  decodeSettable,
  decodeSpeedRange,
  encodeSpeed,
  FTMS,
  START,
} from '@/core/devices/codecs/ftms';
import { decodeMachineData, type Machine } from '@/core/devices/codecs/ftms-data';
import type { Driver, DriverContext } from '../driver';
import type { Link } from '../transport';
import { Belt } from './belt';
import { ControlPoint } from './ftms-control';
import { Trainer } from './trainer';

const MACHINES: Machine[] = ['treadmill', 'elliptical', 'bike'];
/** For a machine that takes a setting and does not give its range. */
const USUAL_SPEEDS = { min: 1, max: 6, step: 0.1 };
const USUAL_LEVELS = { min: 1, max: 16 };

const machinesOf = (link: Link): Machine[] => MACHINES.filter((machine) => link.has(FTMS[machine]));

/** A control is offered only where the machine's feature bits allow it. */
async function reportRanges({ channel, report }: DriverContext, machine: Machine): Promise<void> {
  const read = async (uuid: string): Promise<Uint8Array> => (channel.has(uuid) ? channel.read(uuid) : new Uint8Array());
  const settable = decodeSettable(await read(FTMS.feature));
  if (machine === 'treadmill' && settable.speed) {
    report({ speedRange: decodeSpeedRange(await read(FTMS.speedRange)) ?? USUAL_SPEEDS });
  }
  if (machine !== 'treadmill' && settable.resistance) {
    report({ resistanceRange: decodeResistanceRange(await read(FTMS.resistanceRange)) ?? USUAL_LEVELS });
  }
}

export const ftmsDriver: Driver = {
  id: 'ftms',
  services: [FTMS.service],
  guess: ({ serviceData }) => advertisedMachine(serviceData[FTMS.service] ?? new Uint8Array()),
  types: machinesOf,

  async attach(context) {
    const { channel, measure, report, settings } = context;
    const machines = machinesOf(channel);
    const machine = machines.find((type) => type === settings().type) ?? machines[0] ?? 'treadmill';
    const control = new ControlPoint(channel);
    const takesCommands = channel.has(FTMS.control);
    const controller =
      machine === 'treadmill'
        ? new Belt(context, {
            prepare: (errand) => control.claim(errand),
            start: (errand) => control.demand(START, errand),
            setSpeed: (kmh, errand) => control.demand(encodeSpeed(kmh), errand),
            halt: () => control.stop(),
          })
        : new Trainer(context, takesCommands ? control : undefined);

    await channel.subscribe(FTMS[machine], (bytes) => {
      const data = decodeMachineData(machine, bytes);
      controller.observe(data);
      if (data.heartRate) measure({ heartRate: data.heartRate });
    });
    if (channel.has(FTMS.status)) {
      await channel.subscribe(FTMS.status, (bytes) => {
        const kind = decodeEvent(bytes)?.kind;
        if (kind === 'controlLost' || kind === 'reset') control.inControl = false;
        if (kind === 'safetyKey') report({ trouble: 'safetyKey' });
        // Stopped on its own console: a speed sent now could start it again.
        if (kind === 'safetyKey' || kind === 'stopped' || kind === 'paused') {
          if (context.current().running) report({ stopping: true });
        }
      });
    }
    if (takesCommands) {
      await control.listen();
      await reportRanges(context, machine);
    }
    return controller;
  },
};
