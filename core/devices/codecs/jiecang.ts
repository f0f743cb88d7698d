import { bigEndian, byteSum, sigUuid, uintBE } from '../bytes';

export const JIECANG_PORTS = (
  [
    ['fe60', 'fe61', 'fe62'],
    ['ff12', 'ff01', 'ff02'],
    ['ff00', 'ff01', 'ff02'],
    ['00ff', '01ff', '02ff'],
  ] as const
).map(([service, write, notify]) => ({ service: sigUuid(service), write: sigUuid(write), notify: sigUuid(notify) }));

export const TO_DESK = 0xf1;
export const FROM_DESK = 0xf2;
const END = 0x7e;
const LONGEST_DATA = 16;
/** No desk stands under 55 cm, so a smaller number is in tenths of an inch. */
const SMALLEST_METRIC_HEIGHT = 550;

/** The only commands ever sent. Several others change a desk's calibration or safety settings. */
export const JIECANG_OPS = { wake: 0x00, status: 0x07, range: 0x0c, goTo: 0x1b, stop: 0x2b } as const;

export type KeypadUnit = 'cm' | 'in';

export interface Frame {
  op: number;
  data: Uint8Array;
}

export function encodeFrame(start: number, op: number, data: number[] = []): Uint8Array {
  const body = [op, data.length, ...data];
  return Uint8Array.of(start, start, ...body, byteSum(body), END);
}

export function encodeCommand(name: Exclude<keyof typeof JIECANG_OPS, 'goTo'>): Uint8Array {
  return encodeFrame(TO_DESK, JIECANG_OPS[name]);
}

/** Always millimetres, whatever the keypad shows. */
export function encodeGoTo(cm: number): Uint8Array {
  return encodeFrame(TO_DESK, JIECANG_OPS.goTo, bigEndian(Math.max(0, cm * 10), 2));
}

/** Frames arrive split or joined. `rest` goes in front of the next notification. */
export function cutFrames(stream: Uint8Array, start: number): { frames: Frame[]; rejected: number; rest: Uint8Array } {
  const frames: Frame[] = [];
  let rejected = 0;
  let at = 0;
  while (at + 4 <= stream.length) {
    const [first, second, op = 0, length = 0] = stream.subarray(at, at + 4);
    const sumAt = at + 4 + length;
    if (first !== start || second !== start || length > LONGEST_DATA) at++;
    else if (sumAt + 2 > stream.length) break;
    else if (stream[sumAt] === byteSum(stream.subarray(at + 2, sumAt)) && stream[sumAt + 1] === END) {
      frames.push({ op, data: stream.slice(at + 4, sumAt) });
      at = sumAt + 2;
    } else {
      rejected++;
      at++;
    }
  }
  return { frames, rejected, rest: stream.slice(at) };
}

export function heightInCm(raw: number, unit?: KeypadUnit | null): number {
  const inInches = unit ? unit === 'in' : raw < SMALLEST_METRIC_HEIGHT;
  return inInches ? raw * 0.254 : raw / 10;
}

export type JiecangMessage =
  | { kind: 'height'; raw: number }
  | { kind: 'range'; value: [min: number, max: number] }
  | { kind: 'unit'; value: KeypadUnit }
  | { kind: 'moveToEcho' | 'fault'; value: number }
  | { kind: 'needsReset' };

export function decodeMessage({ op, data }: Frame): JiecangMessage | undefined {
  const [first, second] = [uintBE(data, 0, 2), uintBE(data, 2, 2)];
  if (op === 0x04) return { kind: 'needsReset' };
  if (op === 0x02 && data[0]) return { kind: 'fault', value: data[0] };
  if (op === 0x0e && data.length) return { kind: 'unit', value: data[0] ? 'in' : 'cm' };
  if (first === undefined) return undefined;
  if (op === 0x01) return { kind: 'height', raw: first };
  if (op === 0x1b) return { kind: 'moveToEcho', value: first / 10 };
  if (op === 0x07 && second !== undefined) return { kind: 'range', value: [second / 10, first / 10] };
  return undefined;
}
