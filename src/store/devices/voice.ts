import type { Device } from '@/core/devices/models';
import type { Allowed, Wish } from '@/core/devices/rules';
import { foldText } from '@/core/models/lookup';
import type { DeviceRequest } from '@/core/voice/intents';
import { OFFER_LIFE_MS, type Offer } from '../../devices/connection';
import { t } from '../../i18n';
import { Problem } from '../../utils/errors';
import { currentUnits } from '../account/current';
import type { ConfirmChip, Resolution, VoiceActions } from '../voice/action';
import { explainRefusal, offerTo, stopDevice } from './control';
import { allDevices, usePaired } from './state';
import { clampNote, DEVICE_ICONS, formatAmount } from './wording';

function matching(devices: Device[], { device: type, deviceName }: DeviceRequest): Device[] {
  const ofType = devices.filter((device) => (type ? device.type === type : device.type !== 'sensor'));
  if (!deviceName) return ofType;
  const said = foldText(deviceName);
  const exact = ofType.filter((device) => foldText(device.name) === said);
  const partial = ofType.filter((device) => foldText(device.name).includes(said));
  return [exact, partial].find((found) => found.length) ?? ofType;
}

function describe(name: string, { command, amount }: Allowed, form: 'ask' | 'doing'): string {
  if (command.kind === 'power') return t(`devices.voice.${form}.${command.on ? 'on' : 'off'}`, { name });
  if (!amount) return t(`devices.voice.${form}.start`, { name });
  return t(`devices.voice.${form}.set`, { name, value: formatAmount(amount.unit, amount.value, currentUnits()) });
}

function chipFor(device: Device, offer: Exclude<Offer, { refusal: unknown }>, byName: boolean): ConfirmChip {
  const name = byName ? device.name : t(`devices.types.${device.type}`);
  return {
    icon: DEVICE_ICONS[device.type],
    label: describe(name, offer, 'ask'),
    details: byName ? undefined : [device.name],
    note: clampNote(offer, currentUnits()),
    lifeMs: OFFER_LIFE_MS,
    async confirm() {
      const refusal = offer.confirm();
      if (refusal) throw new Problem(explainRefusal(device, refusal));
      return { said: describe(name, offer, 'doing') };
    },
  };
}

/** It waits on nothing, and stops every device of the type, whichever name was heard. */
async function stop({ device: type }: DeviceRequest): Promise<Resolution> {
  const targets = Object.values(usePaired.getState()).filter(({ device }) =>
    type ? device.type === type : device.type !== 'sensor',
  );
  const told = await Promise.all(targets.map(({ device }) => stopDevice(device.id)));
  const missed = targets.find(
    ({ status }, index) => !told[index] && (type || status.lostInMotion || status.report.moving),
  );
  if (missed) return { chips: [], say: t('devices.voice.notStopped', { name: missed.device.name }) };
  return { chips: [], say: t(told.includes(true) ? 'devices.voice.stopping' : 'devices.voice.nothingToStop') };
}

async function propose(request: DeviceRequest, wish: Wish): Promise<Resolution> {
  const devices = matching(await allDevices(), request);
  const offers = devices.map((device) => ({ device, offer: offerTo(device, wish) }));
  // A wall's plug and its lift are two devices, and only one of them fits any wish.
  const fitting = offers.filter(({ offer }) => !('refusal' in offer && offer.refusal === 'unsupported'));
  const chips = fitting.flatMap(({ device, offer }) =>
    'refusal' in offer ? [] : [chipFor(device, offer, fitting.length > 1)],
  );
  if (chips.length > 1) return { chips, say: t('devices.voice.which') };
  if (chips[0]) return { chips, say: [chips[0].note, chips[0].label].filter(Boolean).join(' ') };
  const first = fitting[0] ?? offers[0];
  if (first && 'refusal' in first.offer) return { chips, say: explainRefusal(first.device, first.offer.refusal) };
  return { chips, say: t('devices.voice.none', { type: t(`devices.nouns.${request.device ?? 'device'}`) }) };
}

export const deviceActions: VoiceActions<'deviceControl'> = {
  deviceControl: (request) =>
    request.action === 'stop' ? stop(request) : propose(request, { action: request.action, value: request.value }),
};
