import {
  ASK_BASE,
  ASK_IDENTITY,
  decodeFault,
  decodePosition,
  decodeSetting,
  DEFAULT_BASE_CM,
  encodeIdentity,
  encodeTarget,
  LINAK,
  LINAK_COMMANDS,
  NEEDS_RESET_FAULT,
  type LinakSetting,
} from '@/core/devices/codecs/linak';
import type { Channel } from '../channel';
import type { Driver } from '../driver';
import { until } from '../waiting';
import { LIFT_TYPES, liftController } from './lift';

const REPLY_MS = 1000;

type Ask = (question: Uint8Array) => Promise<LinakSetting | undefined>;

/** A stock Idåsen may stay silent here, which is no failure. */
async function openSettings(channel: Channel): Promise<Ask> {
  if (!channel.has(LINAK.settings)) return async () => undefined;
  const replies: Uint8Array[] = [];
  await channel.subscribe(LINAK.settings, (bytes) => replies.push(bytes));
  return async (question) => {
    replies.length = 0;
    await channel.write(LINAK.settings, question);
    await until(() => replies.length, REPLY_MS);
    return replies[0] && decodeSetting(replies[0]);
  };
}

export const linakDriver: Driver = {
  id: 'linak',
  services: LINAK.services,
  guess: ({ services }) => (services.some((service) => LINAK.services.includes(service)) ? 'desk' : undefined),
  types: (link) => (link.has(LINAK.position) && link.has(LINAK.target) ? LIFT_TYPES : []),

  async attach(context) {
    const { channel, report } = context;
    const ask = await openSettings(channel);

    // DPG1 panels ignore moves until their own id is written back, and forget it after idling.
    async function introduce(): Promise<boolean> {
      const identity = await ask(ASK_IDENTITY);
      if (identity?.kind !== 'identity') return false;
      if (!identity.accepted) await ask(encodeIdentity(identity.id));
      return true;
    }

    const wantsIdentity = await introduce();
    const base = await ask(ASK_BASE);
    const baseCm = base?.kind === 'baseOffset' ? base.value : DEFAULT_BASE_CM;

    function onPosition(bytes: Uint8Array): void {
      const position = decodePosition(bytes, baseCm);
      report(position ? { heightCm: position.heightCm } : { heightCm: undefined, trouble: 'needsReset' });
    }
    const refresh = async (): Promise<void> => onPosition(await channel.read(LINAK.position));

    await channel.subscribe(LINAK.position, onPosition);
    if (channel.has(LINAK.fault)) {
      await channel.subscribe(LINAK.fault, (bytes) => {
        const code = decodeFault(bytes);
        if (code !== undefined) report({ trouble: code === NEEDS_RESET_FAULT ? 'needsReset' : 'fault' });
      });
    }
    await channel.write(LINAK.control, LINAK_COMMANDS.wake);
    report({ lowestCm: baseCm });
    await refresh();

    return liftController(context, {
      startMs: 2000,
      async prepare(errand) {
        await errand.write(LINAK.control, LINAK_COMMANDS.wake);
        await errand.write(LINAK.control, LINAK_COMMANDS.stop);
        if (wantsIdentity) await introduce();
      },
      sendTarget: (cm, errand) => errand.write(LINAK.target, encodeTarget(cm, baseCm)),
      halt: () => channel.write(LINAK.control, LINAK_COMMANDS.stop),
      refresh,
    });
  },
};
