import {
  ASK_STATUS,
  decodePad,
  encodePadSpeed,
  MANUAL_MODE,
  TOGGLE_BELT,
  WALKINGPAD,
} from '@/core/devices/codecs/walkingpad';
import { DeviceTrouble, type Driver, type Errand } from '../driver';
import { sleep, until } from '../waiting';
import { Belt } from './belt';

const POLL_MS = 750;
const WRITE_GAP_MS = 300;
const MODE_CHANGE_MS = 1500;
const REPLY_MS = 3000;

export const walkingPadDriver: Driver = {
  id: 'walkingpad',
  services: [WALKINGPAD.service],
  guess: ({ name, services }) =>
    services.includes(WALKINGPAD.service) || /walkingpad/i.test(name ?? '') ? 'treadmill' : undefined,
  types: (link) => (link.has(WALKINGPAD.notify) && link.has(WALKINGPAD.write) ? ['treadmill'] : []),

  async attach(context) {
    const { channel, current, report } = context;
    let commandAt = 0;

    /** The pad drops a command that follows another closely. A newer one ends this errand, so only the latest goes. */
    async function send(bytes: Uint8Array, errand: Errand): Promise<void> {
      commandAt = Date.now();
      await sleep(WRITE_GAP_MS);
      await errand.write(WALKINGPAD.write, bytes);
      commandAt = Date.now();
    }

    const belt = new Belt(context, {
      async prepare(errand) {
        await send(MANUAL_MODE, errand);
        await sleep(MODE_CHANGE_MS);
      },
      start: (errand) => send(TOGGLE_BELT, errand),
      setSpeed: (kmh, errand) => send(encodePadSpeed(kmh), errand),
      halt: () => channel.write(WALKINGPAD.write, encodePadSpeed(0)),
    });

    await channel.subscribe(WALKINGPAD.notify, (bytes) => {
      const message = decodePad(bytes);
      if (message?.kind !== 'status') return;
      const { kind: _kind, countingDown, ...data } = message;
      belt.observe(data, countingDown);
    });

    async function poll(): Promise<void> {
      while (channel.isOpen) {
        if (Date.now() - commandAt > WRITE_GAP_MS)
          await channel.write(WALKINGPAD.write, ASK_STATUS).catch(() => undefined);
        await sleep(POLL_MS);
      }
    }

    void poll();
    if (!(await until(() => current().speedKmh !== undefined, REPLY_MS))) throw new DeviceTrouble('noAnswer');
    report({ speedRange: { min: 0.5, max: 6, step: 0.1 } });
    return belt;
  },
};
