import { InvalidInput } from '../errors';
import { fromMetric, roundTo, toMetric } from '../units';
import type { Device, DeviceDraft } from './models';

const LENGTHS = ['minCm', 'maxCm', 'correctionCm'] as const;
const COUNTS = ['scaleUser', 'scalePin'] as const;
type LengthUnit = 'cm' | 'in';

/** Numbers as they are typed, in the user's own unit. */
export type SettingsText = Record<(typeof LENGTHS)[number] | (typeof COUNTS)[number], string> &
  Pick<Device, 'name' | 'keypadUnit'>;

export function settingsText(device: Device, unit: LengthUnit): SettingsText {
  const length = (cm: number | null): string => (cm === null ? '' : String(roundTo(fromMetric(cm, unit), 1)));
  return {
    name: device.name,
    keypadUnit: device.keypadUnit,
    minCm: length(device.minCm),
    maxCm: length(device.maxCm),
    correctionCm: length(device.correctionCm || null),
    scaleUser: String(device.scaleUser ?? ''),
    scalePin: String(device.scalePin ?? ''),
  };
}

/** Only what was changed, so that rounding never shifts a limit. Throws `InvalidInput`. */
export function settingsChanges(device: Device, typed: SettingsText, unit: LengthUnit): Partial<DeviceDraft> {
  const before = settingsText(device, unit);
  const changes: Partial<DeviceDraft> = { name: typed.name, keypadUnit: typed.keypadUnit };
  for (const field of [...LENGTHS, ...COUNTS]) {
    const text = typed[field].trim().replace(',', '.');
    if (text === before[field]) continue;
    if (text && !/^[+-]?\d*\.?\d+$/.test(text)) throw new InvalidInput({ [field]: 'Enter a number.' });
    const value = field.endsWith('Cm') ? roundTo(toMetric(Number(text), unit), 2) : Number(text);
    if (field === 'correctionCm') changes[field] = value;
    else changes[field] = text ? value : null;
  }
  return changes;
}
