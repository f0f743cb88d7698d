import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fromHex, toHex } from '../bytes';
import * as ftms from './ftms';
import { decodeMachineData } from './ftms-data';
import * as jiecang from './jiecang';
import * as linak from './linak';
import * as sensors from './sensors';
import { decodePower } from './switchbot';
import * as pad from './walkingpad';

const SETTINGS = { seed: 20260115, numRuns: 2000 };

const DECODERS: ((bytes: Uint8Array) => unknown)[] = [
  ...(['treadmill', 'bike', 'elliptical'] as const).map(
    (machine) => (bytes: Uint8Array) => decodeMachineData(machine, bytes),
  ),
  ...[ftms.decodeEvent, ftms.decodeReply, ftms.decodeSettable, ftms.decodeSpeedRange, ftms.decodeResistanceRange],
  ...[linak.decodeFault, linak.decodeSetting, pad.decodePad, decodePower, ftms.advertisedMachine],
  ...[sensors.decodeHeartRate, sensors.decodeTemperature, sensors.decodeWeight, sensors.decodeComposition],
  (bytes) => linak.decodePosition(bytes, 62),
  (bytes) => jiecang.cutFrames(Uint8Array.of(0xf2, 0xf2, ...bytes), jiecang.FROM_DESK),
  (bytes) => jiecang.decodeMessage({ op: (bytes[0] ?? 0) % 32, data: bytes.subarray(1) }),
  (bytes) => pad.decodePad(pad.encodePadFrame(pad.FROM_PAD, [pad.STATUS, ...bytes])),
];

test('no bytes crash a decoder, or make it give a number that is not finite', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) => {
      JSON.stringify(
        DECODERS.map((decode) => decode(bytes)),
        (_key, value) => (assert.ok(typeof value !== 'number' || Number.isFinite(value)), value),
      );
    }),
    SETTINGS,
  );
});

test('Jiecang frames survive being split anywhere', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 0xffff }), { maxLength: 5 }), fc.nat(45), (heights, cut) => {
      const stream = Uint8Array.from(
        heights.flatMap((raw) => [...jiecang.encodeFrame(jiecang.FROM_DESK, 1, [raw >> 8, raw & 0xff, 0x7e])]),
      );
      const first = jiecang.cutFrames(stream.slice(0, cut), jiecang.FROM_DESK);
      const second = jiecang.cutFrames(Uint8Array.of(...first.rest, ...stream.slice(cut)), jiecang.FROM_DESK);
      assert.deepEqual(
        [...first.frames, ...second.frames].map(jiecang.decodeMessage),
        heights.map((raw) => ({ kind: 'height', raw })),
      );
    }),
    SETTINGS,
  );
});

test('commands have the documented bytes', () => {
  assert.equal(toHex(jiecang.encodeGoTo(68.3)), 'f1f11b0202abca7e');
  assert.equal(toHex(ftms.encodeSpeed(3)), '022c01');
  assert.equal(toHex(pad.encodePadSpeed(3)), 'f7a2011ec1fd');
  assert.equal(toHex(linak.encodeTarget(60, 62)), '0000');
  assert.deepEqual(
    ftms.RESISTANCE_FORMS.map((form) => toHex(ftms.encodeResistance(5, form)!)),
    ['043200', '0432', '0405'],
  );
});

test('values that mean "no reading" are left out', () => {
  assert.equal(linak.decodePosition(fromHex('17ff0000'), 62), undefined);
  assert.equal(sensors.decodeTemperature(fromHex('00 ffff7f00')), undefined);
  assert.equal(sensors.decodeWeight(fromHex('00 ffff')), undefined);
  assert.deepEqual(decodeMachineData('treadmill', fromHex('8001 2c01 ffffffffff 00')), { speedKmh: 3 });
});
