import {
  cutFrames,
  decodeMessage,
  encodeCommand,
  encodeGoTo,
  FROM_DESK,
  heightInCm,
  JIECANG_PORTS,
  type KeypadUnit,
} from '@/core/devices/codecs/jiecang';
import { DeviceTrouble, type Driver } from '../driver';
import type { Link } from '../transport';
import { sleep, until } from '../waiting';
import { LIFT_TYPES, liftController } from './lift';

const REPLY_MS = 3000;
const WAKES = 3;
const WAKE_GAP_MS = 100;

function portOf(link: Link): (typeof JIECANG_PORTS)[number] | undefined {
  return JIECANG_PORTS.find(({ write, notify }) => link.has(write) && link.has(notify));
}

export const jiecangDriver: Driver = {
  id: 'jiecang',
  services: JIECANG_PORTS.map(({ service }) => service),
  guess: ({ services }) => (JIECANG_PORTS.some(({ service }) => services.includes(service)) ? 'desk' : undefined),
  types: (link) => (portOf(link) ? LIFT_TYPES : []),

  async attach(context) {
    const { channel, current, report, settings } = context;
    const port = portOf(channel);
    if (!port) throw new DeviceTrouble('noAnswer');
    let stream: Uint8Array = new Uint8Array();
    let unit: KeypadUnit | undefined;
    let raw: number | undefined;

    await channel.subscribe(port.notify, (bytes) => {
      const { frames, rest } = cutFrames(Uint8Array.of(...stream, ...bytes), FROM_DESK);
      stream = rest;
      for (const message of frames.map(decodeMessage)) {
        if (message?.kind === 'height') raw = message.raw;
        if (message?.kind === 'unit') unit = message.value;
        if (message?.kind === 'fault' || message?.kind === 'needsReset') report({ trouble: message.kind });
        if (message?.kind === 'range' && message.value[0] < message.value[1]) {
          report({ lowestCm: message.value[0], highestCm: message.value[1] });
        }
      }
      if (raw !== undefined) report({ heightCm: heightInCm(raw, settings().keypadUnit ?? unit) });
    });

    async function wake(write: Link['write']): Promise<void> {
      for (let count = 0; port && count < WAKES; count++) {
        await write(port.write, encodeCommand('wake'));
        await sleep(WAKE_GAP_MS);
      }
    }

    await wake((characteristic, bytes) => channel.write(characteristic, bytes));
    await channel.write(port.write, encodeCommand('range'));
    await channel.write(port.write, encodeCommand('status'));
    // Only a valid frame proves that this is a desk.
    if (!(await until(() => current().heightCm !== undefined, REPLY_MS))) throw new DeviceTrouble('noAnswer');

    return liftController(context, {
      startMs: 4500,
      async prepare(errand) {
        // Reversing in mid-travel faults some desks, so the stop goes first.
        await errand.write(port.write, encodeCommand('stop'));
        await wake(errand.write);
      },
      // Repeated, because a desk in hold-to-move mode only nudges on each one.
      sendTarget: (cm, errand) => errand.write(port.write, encodeGoTo(cm)),
      halt: () => channel.write(port.write, encodeCommand('stop')),
    });
  },
};
