import type { Device } from '@/core/devices/models';
import type { Refusal, Wish } from '@/core/devices/rules';
import type { Offer } from '../../devices/connection';
import { t } from '../../i18n';
import { Problem } from '../../utils/errors';
import { currentUnits } from '../account/current';
import { connections } from './state';
import { clampNote } from './wording';

export function offerTo(device: Device, wish: Wish): Offer {
  return connections.get(device.id)?.offer(wish) ?? { refusal: 'offline' };
}

export function explainRefusal(device: Device, refusal: Refusal): string {
  return t(`devices.refusals.${refusal}`, { name: device.name });
}

/** On a device's own screen, the touch is the confirming tap. Returns a note if the wish was clamped. */
export function touchControl(device: Device, wish: Wish): string | undefined {
  const offer = offerTo(device, wish);
  if ('refusal' in offer) throw new Problem(explainRefusal(device, offer.refusal));
  const refusal = offer.confirm();
  if (refusal) throw new Problem(explainRefusal(device, refusal));
  return clampNote(offer, currentUnits());
}

/** Resolves with whether the device was told. */
export async function stopDevice(id: string): Promise<boolean> {
  return (await connections.get(id)?.stop()) ?? false;
}

export async function stopEverything(): Promise<void> {
  await Promise.all([...connections.keys()].map(stopDevice));
}

export async function reconnect(id: string): Promise<void> {
  await connections.get(id)?.connect();
}

export function dismissWarning(id: string): void {
  connections.get(id)?.dismissWarning();
}
