import { readFileSync } from 'node:fs';
import { fromHex, toHex, uint, uintBE } from '../core/devices/bytes';
import * as ftms from '../core/devices/codecs/ftms';
import { decodeMachineData } from '../core/devices/codecs/ftms-data';
import * as jiecang from '../core/devices/codecs/jiecang';
import * as linak from '../core/devices/codecs/linak';
import * as sensors from '../core/devices/codecs/sensors';
import * as pad from '../core/devices/codecs/walkingpad';

/** Runs captured packets through the codecs. A write passes only if our encoder makes the same bytes. */

interface Row {
  characteristic: string;
  direction: 'write' | 'notify';
  protocol: string;
  hex: string;
  expect: Record<string, unknown>;
}

type Decode = (bytes: Uint8Array) => object | undefined;
type Encoding = [command: string, bytes: Uint8Array | undefined, value?: number];

const TOLERANCE = 0.0101;
const BASE = linak.DEFAULT_BASE_CM;
const named = <Message extends { kind: string }>(message?: Message): object | undefined =>
  message && { ...message, command: message.kind };
const sensor =
  (decode: Decode): Decode =>
  (bytes) =>
    decode(bytes) ?? { command: 'noReading' };

function encodings({ protocol, characteristic }: Row, bytes: Uint8Array): Encoding[] {
  if (protocol === 'jiecang') {
    const cm = (uintBE(bytes, 4, 2) ?? 0) / 10;
    const plain = (['wake', 'status', 'range', 'stop'] as const).map((name): Encoding => [
      name,
      jiecang.encodeCommand(name),
    ]);
    return [...plain, ['moveTo', jiecang.encodeGoTo(cm), cm]];
  }
  if (protocol === 'linak') {
    const cm = BASE + (uint(bytes, 0, 2) ?? 0) / 100;
    return characteristic === '99fa0031'
      ? [['moveTo', linak.encodeTarget(cm, BASE), cm]]
      : Object.entries(linak.LINAK_COMMANDS);
  }
  if (protocol === 'walkingpad') {
    const kmh = (bytes[3] ?? 0) / 10;
    return [
      ['start', pad.TOGGLE_BELT],
      ['stop', pad.encodePadSpeed(0)],
      ['setSpeed', pad.encodePadSpeed(kmh), kmh],
    ];
  }
  const raw = uint(bytes, 1, 2) ?? bytes[1] ?? 0;
  return [
    ['requestControl', ftms.REQUEST_CONTROL],
    ['start', ftms.START],
    ['stop', ftms.STOP],
    ['setSpeed', ftms.encodeSpeed(raw / 100), raw / 100],
    ...ftms.RESISTANCE_FORMS.map((form): Encoding => {
      const level = form === 'whole' ? raw : raw / 10;
      return ['setResistance', ftms.encodeResistance(level, form), level];
    }),
  ];
}

function decodeJiecang(bytes: Uint8Array): object {
  const { frames, rejected } = jiecang.cutFrames(bytes, jiecang.FROM_DESK);
  const parts = frames
    .map(jiecang.decodeMessage)
    .map((message) => (message?.kind === 'height' ? { heightCm: jiecang.heightInCm(message.raw) } : named(message)));
  return Object.assign(rejected ? { command: 'badChecksum' } : {}, ...parts);
}

const DECODERS: Record<string, Decode> = {
  '2acd': (bytes) => decodeMachineData('treadmill', bytes),
  '2ad2': (bytes) => decodeMachineData('bike', bytes),
  '2ace': (bytes) => decodeMachineData('elliptical', bytes),
  '2ada': (bytes) => named(ftms.decodeEvent(bytes)),
  '2ad9': (bytes) => {
    const reply = ftms.decodeReply(bytes);
    const [name] = Object.entries(ftms.FTMS_OPS).find(([, op]) => op === reply?.op) ?? [];
    return { command: `${name}Result`, value: reply?.result };
  },
  '99fa0021': (bytes) => linak.decodePosition(bytes, BASE) ?? { command: 'positionInvalid' },
  '99fa0011': (bytes) => named(linak.decodeSetting(bytes)),
  '99fa0003': (bytes) => ({ command: 'fault', value: linak.decodeFault(bytes) }),
  fe01: (bytes) => named(pad.decodePad(bytes)),
  '2a37': sensor(sensors.decodeHeartRate),
  '2a1c': sensor(sensors.decodeTemperature),
  '2a9d': sensor(sensors.decodeWeight),
  '2a9c': sensor(sensors.decodeComposition),
};

function agrees(expected: unknown, actual: unknown): boolean {
  if (typeof expected === 'number') return typeof actual === 'number' && Math.abs(expected - actual) <= TOLERANCE;
  if (typeof expected !== 'object' || expected === null) return expected === actual;
  return Object.entries(expected).every(([key, value]) =>
    agrees(value, (actual as Record<string, unknown> | undefined)?.[key]),
  );
}

function readings(row: Row): unknown[] {
  const bytes = fromHex(row.hex);
  if (row.direction !== 'write')
    return [(row.protocol === 'jiecang' ? decodeJiecang : DECODERS[row.characteristic])?.(bytes)];
  return encodings(row, bytes)
    .filter(([, encoded]) => encoded && toHex(encoded) === toHex(bytes))
    .map(([command, , value]) => ({ command, value }));
}

function failure(line: string): string | undefined {
  try {
    const row: Row = JSON.parse(line);
    const got = readings(row);
    if (got.some((reading) => agrees(row.expect, reading))) return undefined;
    return `${row.protocol} ${row.hex}: expected ${JSON.stringify(row.expect)}, got ${JSON.stringify(got)}`;
  } catch (error) {
    return String(error);
  }
}

function readRows(path: string | undefined): string[] {
  try {
    return readFileSync(path ?? '', 'utf8')
      .split('\n')
      .filter((line) => line.trim());
  } catch {
    console.error('Give a file that can be read: npm run check:packets -- <packets.jsonl>');
    process.exit(2);
  }
}

const failures = readRows(process.argv[2]).map(failure);
failures.forEach((message, index) => message && console.error(`Row ${index + 1}: ${message}`));
const passed = failures.filter((message) => !message).length;
console.log(`${passed} passed, ${failures.length - passed} failed`);
process.exitCode = passed && passed === failures.length ? 0 : 1;
