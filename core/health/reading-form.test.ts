import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseFields } from '../models/model';
import { parseAmount, parseDecimal } from './decimal';
import { checkMeasurement, healthReadingModel, type HealthReading } from './reading';
import { draftOf, valuesOf } from './reading-form';

const ZONE = 'Europe/Berlin';
const takenAt = '2025-10-26T01:30:27.000Z';
const saved: HealthReading = {
  id: 'a',
  userId: 'u',
  updatedAt: takenAt,
  kind: 'weight',
  value: 151,
  unit: 'lb',
  takenAt,
  source: 'manual',
  deviceId: null,
};

test('a comma or a point marks the decimals, and nothing is half read', () => {
  assert.deepEqual([parseAmount('1,500', 'water'), parseAmount('78,350', 'weight')], [1500, 78.35]);
  for (const text of ['93,5', '93.5', ' 93,50 ', '٩٣٫٥']) assert.equal(parseDecimal(text), 93.5);
  for (const text of ['', '93,5,1', '9 3', '93kg', '1e2', '0x50']) assert.ok(Number.isNaN(parseDecimal(text)), text);
});

test('151 lb opened and saved untouched is the same reading, even in a repeated hour', () => {
  assert.deepEqual(draftOf(valuesOf(saved, ZONE), saved, ZONE), saved);
});

test('a time in the future is refused', () => {
  const draft = draftOf({ ...valuesOf(saved, ZONE), takenAt: { date: '2025-10-27', time: '08:00' } }, saved, ZONE);
  assert.throws(() => parseFields(healthReadingModel, draft, Date.parse(takenAt)), /in the future/);
});

test('limits are worded in the unit that was entered', () => {
  assert.equal(checkMeasurement({ kind: 'temperature', value: 107.6, unit: 'F' }), undefined);
  assert.deepEqual(checkMeasurement({ kind: 'temperature', value: 108, unit: 'F' }), {
    value: 'Temperature must be from 93.2 to 107.6 °F.',
  });
});
