import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { AudioCategory, AudioItem } from './models';
import { parseDuration, pickAudio } from './rules';

const item = (title: string, category: AudioCategory, updatedAt: string) =>
  ({ title, category, updatedAt }) as AudioItem;
const library = [
  item('Old news', 'news', '1'),
  item('Markets', 'financeTech', '2'),
  item('New news', 'news', '3'),
  item('Café tales', 'kids', '4'),
];

test('"the news" is the newest subscribed item, or else the newest news', () => {
  assert.equal(pickAudio({ category: 'news' }, library, ['financeTech'])?.title, 'Markets');
  assert.equal(pickAudio({ category: 'news' }, library, [])?.title, 'New news');
  assert.equal(pickAudio({ category: 'news' }, library.slice(3), []), undefined);
});

test('a named category or title is never swapped for another', () => {
  assert.equal(pickAudio({ title: 'cafe' }, library, ['news'])?.title, 'Café tales');
  assert.equal(pickAudio({ title: 'jazz' }, library, ['news']), undefined);
  assert.equal(pickAudio({ category: 'audiobook' }, library, ['news']), undefined);
});

test('a duration is minutes, or ends in seconds', () => {
  assert.deepEqual(['45', ' 4:30', '1:04:05', '4:75', '', '-3'].map(parseDuration), [2700, 270, 3845, NaN, NaN, NaN]);
});
