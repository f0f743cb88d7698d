import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followDesk, type DeskTrack } from './posture-desk';

function postures(...heights: number[]) {
  let track: DeskTrack | undefined;
  return heights.flatMap((cm) => {
    const next = followDesk(track, cm);
    track = next.track;
    return next.posture ? [`${next.posture} ${cm}`] : [];
  });
}

test('a rise of 20 cm is a stand, in one move or several', () => {
  assert.deepEqual(postures(72, 91.9), []);
  assert.deepEqual(postures(72.1, 92.1), ['standing 92.1']);
  assert.deepEqual(postures(72, 77, 82, 87, 92), ['standing 92']);
  assert.deepEqual(postures(72, 82, 72, 82), []);
});

test('coming back down is sitting, but trimming a standing height is not', () => {
  assert.deepEqual(postures(72, 92, 75), ['standing 92', 'sitting 75']);
  assert.deepEqual(postures(110, 72), ['sitting 72']);
  assert.deepEqual(postures(72, 125, 104), ['standing 125']);
});
