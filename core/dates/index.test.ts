import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDatePhrase } from '.';

const WEDNESDAY_10_AM = Date.parse('2027-01-06T10:00:00-05:00');
const find = (text: string): ReturnType<typeof findDatePhrase> =>
  findDatePhrase(text, WEDNESDAY_10_AM, 'America/New_York');

const PHRASES = {
  tomorrow: '2027-01-07',
  'on the eighteenth': '2027-01-18',
  'next Friday': '2027-01-15',
  'by the end of the month': '2027-01-31',
  'in three business days': '2027-01-11',
  'two days before Easter': '2027-03-26',
  'on the last Monday of May': '2027-05-31',
  'on February twenty-ninth': '2028-02-29',
  'at quarter to five': '2027-01-06 16:45',
  'at six oh five p.m.': '2027-01-06 18:05',
  'at 9 a.m.': '2027-01-07 09:00',
  'tonight at midnight': '2027-01-07 00:00',
  'in an hour and a half': '2027-01-06 11:30',
  'Friday from eleven to 1 pm': '2027-01-08 11:00 13:00',
  'due 3/4 at 2pm for 45 minutes': '2027-03-04 14:00 14:45',
};

for (const [phrase, meaning] of Object.entries(PHRASES)) {
  test(`reads "${phrase}"`, () => {
    const lead = 'Pay twenty-one İzmir bills ';
    const { index, length, date, time, endTime } = find(lead + phrase) ?? assert.fail('No phrase was found.');
    assert.equal([date, time, endTime].filter(Boolean).join(' '), meaning);
    assert.deepEqual([index, length], [lead.length, phrase.length]);
  });
}

test('finds no date in words that only resemble one', () => {
  for (const text of [
    'exercise 1D',
    'book room 2H',
    'read chapter 7',
    'fix the second bug',
    'email May',
    'buy sun cream',
    'look at 3 flats',
    'buy Christmas cards',
    'pay on February 30',
    'prepare the 1:1',
  ]) {
    assert.equal(find(text), undefined, text);
  }
});

test('hours are real hours across a clock change', () => {
  const phrase = findDatePhrase('in twelve hours', Date.parse('2027-03-13T21:15:00-05:00'), 'America/New_York');
  assert.deepEqual([phrase?.date, phrase?.time], ['2027-03-14', '10:15']);
});
