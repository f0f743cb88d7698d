import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isStopRequest } from './stop';

test('a plain call to stop is known without the server', () => {
  for (const words of ['Stop!', 'stop, stop, stop', 'Please stop the treadmill now.'])
    assert.ok(isStopRequest(words), words);
});

test('other talk of stopping is left to the server', () => {
  for (const words of ["don't stop", 'stop the alarm', 'add task stop by the bank', 'stopwatch'])
    assert.ok(!isStopRequest(words), words);
});
