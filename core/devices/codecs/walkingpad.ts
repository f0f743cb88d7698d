import { byteSum, sigUuid, uintBE } from '../bytes';

export const WALKINGPAD = { service: sigUuid('fe00'), notify: sigUuid('fe01'), write: sigUuid('fe02') };

export const TO_PAD = 0xf7;
export const FROM_PAD = 0xf8;
export const STATUS = 0xa2;
const STORED_RUN = 0xa7;
const END = 0xfd;

export function encodePadFrame(start: number, body: number[]): Uint8Array {
  return Uint8Array.of(start, ...body, byteSum(body), END);
}

export function isPadFrame(bytes: Uint8Array, start: number): boolean {
  return bytes[0] === start && bytes.at(-1) === END && bytes.at(-2) === byteSum(bytes.subarray(1, -2));
}

export const ASK_STATUS = encodePadFrame(TO_PAD, [STATUS, 0, 0]);
export const MANUAL_MODE = encodePadFrame(TO_PAD, [STATUS, 2, 1]);
/** It also stops a running belt, so it is sent once and only to a stopped one. */
export const TOGGLE_BELT = encodePadFrame(TO_PAD, [STATUS, 4, 1]);

/** Zero is the stop. */
export function encodePadSpeed(kmh: number): Uint8Array {
  return encodePadFrame(TO_PAD, [STATUS, 1, Math.round(kmh * 10)]);
}

interface Totals {
  elapsedSec: number;
  distanceM: number;
  steps: number;
}

export type PadMessage = Totals & ({ kind: 'status'; speedKmh: number; countingDown: boolean } | { kind: 'storedRun' });

export function decodePad(bytes: Uint8Array): PadMessage | undefined {
  if (bytes.length < 19 || !isPadFrame(bytes, FROM_PAD)) return undefined;
  const [, type, state = 0, speed = 0] = bytes;
  const counter = (offset: number): number => uintBE(bytes, offset, 3) ?? 0;
  const totals = (at: number): Totals => ({
    elapsedSec: counter(at),
    distanceM: counter(at + 3) * 10,
    steps: counter(at + 6),
  });
  if (type === STORED_RUN) return { kind: 'storedRun', ...totals(8) };
  if (type !== STATUS) return undefined;
  return { kind: 'status', speedKmh: speed / 10, countingDown: state >= 6 && state <= 9, ...totals(5) };
}
