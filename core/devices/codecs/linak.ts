import { fromHex, littleEndian, sint, uint } from '../bytes';

const uuid = (short: string): string => `99fa${short}-338a-1024-8a49-009c0215f78a`;

export const LINAK = {
  services: ['0001', '0010', '0020', '0030'].map(uuid),
  control: uuid('0002'),
  fault: uuid('0003'),
  settings: uuid('0011'),
  position: uuid('0021'),
  target: uuid('0031'),
};

/** An Idåsen's lowest height, for a desk that does not give its own. */
export const DEFAULT_BASE_CM = 62;
export const NEEDS_RESET_FAULT = 0x1d;
const FIRST_INVALID_POSITION = 0x8000;

export const LINAK_COMMANDS = {
  up: fromHex('47 00'),
  down: fromHex('46 00'),
  stop: fromHex('ff 00'),
  wake: fromHex('fe 00'),
};
export const ASK_IDENTITY = fromHex('7f 86 00');
export const ASK_BASE = fromHex('7f 81 00');

export function encodeIdentity(id: Uint8Array): Uint8Array {
  return Uint8Array.of(0x7f, 0x86, 0x80, 0x01, ...id);
}

/** A target below the base would wrap round to a huge number, so it becomes the base. */
export function encodeTarget(cm: number, baseCm: number): Uint8Array {
  return Uint8Array.from(littleEndian(Math.min(Math.max(0, (cm - baseCm) * 100), FIRST_INVALID_POSITION - 1), 2));
}

export function decodePosition(bytes: Uint8Array, baseCm: number): { heightCm: number; moving: boolean } | undefined {
  const position = uint(bytes, 0, 2);
  if (position === undefined || position >= FIRST_INVALID_POSITION) return undefined;
  return { heightCm: baseCm + position / 100, moving: !!sint(bytes, 2, 2) };
}

export function decodeFault(bytes: Uint8Array): number | undefined {
  return bytes[0] === 1 ? bytes[2] : undefined;
}

export type LinakSetting =
  | { kind: 'capabilities' | 'baseOffset' | 'storedPosition'; value: number }
  | { kind: 'identity'; accepted: boolean; id: Uint8Array };

/** A reply does not repeat its question, so its length tells what it is. */
export function decodeSetting(bytes: Uint8Array): LinakSetting | undefined {
  const [status, length, first] = bytes;
  if (status !== 1 || length === undefined || first === undefined || bytes.length < length + 2) return undefined;
  if (length === 2) return { kind: 'capabilities', value: first & 7 };
  if (length === 17) return { kind: 'identity', accepted: first === 1, id: bytes.slice(3, 19) };
  const value = uint(bytes, 3, 2);
  if (first !== 1 || value === undefined) return undefined;
  if (length === 3) return { kind: 'baseOffset', value: value / 100 };
  return length === 7 ? { kind: 'storedPosition', value } : undefined;
}
