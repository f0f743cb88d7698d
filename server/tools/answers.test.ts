import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startStandIn, type Member, type StandIn } from '../testing/stand-in';
import { lookUp } from '../voice/knowledge';
import type { Turn } from '../voice/skill';
import { answerStock, answerTraffic, answerWeather, answerWorldClock, weatherBriefing } from './answers';

let office: StandIn;
let member: Member;
const now = '2027-01-06T08:00:00.000Z';
const home = { lat: 52.5, lon: 13.4, name: 'Berlin' };

before(async () => {
  office = await startStandIn();
  member = await office.signIn();
  const updatedAt = new Date().toISOString();
  await member('PUT', '/watch-symbols/MSFT', { id: 'MSFT', updatedAt, symbol: 'MSFT' });
  await member('PUT', '/commute-reminders/c', { id: 'c', updatedAt, label: 'Home', leaveBy: '17:30', lat: 1, lon: 1 });
});
after(() => office.close());

function turn(transcript: string, location: typeof home | null = home): Turn {
  return {
    request: { transcript, now, timeZone: 'Europe/Berlin', location },
    user: member.user,
    services: office.services,
  };
}

function examples(answer: (turn: Turn) => Promise<string | undefined>, cases: [string, RegExp | undefined][]): void {
  for (const [said, expected] of cases) {
    test(said, async () => {
      const reply = await answer(turn(said));
      if (expected) assert.match(reply ?? '', expected);
      else assert.equal(reply, undefined);
    });
  }
}

examples(answerWeather, [
  ["What's the weather like?", /^It's 18 degrees in Berlin\. Today: partly cloudy, a high of 21.*sample weather/],
  ['will it rain in São Paulo tomorrow', /^Tomorrow in S.o Paulo: light rain.*80 percent/],
  ['weather for today in fahrenheit', /64 degrees in Berlin/],
  ['weather in two days', /^\w+day in Berlin: overcast/],
  ['new york weather', /in New York/],
  ['is it going to be cold in the morning', /in Berlin/],
  ['weather in narnia', /don't know a place called narnia/],
]);

examples(answerWorldClock, [
  ['What time is it in Tokyo?', /^It's 5 PM in Tokyo, 8 hours ahead of you/],
  ['time in london ontario right now', /3 AM in London/],
  ['time in london', /8 AM in London, 1 hour behind/],
  ['what time is it in india', /1:30 PM in New Delhi, 4.5 hours/],
  ['time in hawaii', /10 PM on Tuesday in Honolulu/],
  ['what time is it', /^It's 9 AM here\.$/],
  ['time difference between London and Tokyo', /^Tokyo is 9 hours ahead of London/],
  ['what is 6 pm in Tokyo', /^6 PM here is 2 AM the next day in Tokyo\. 6 PM in Tokyo is 10 AM here/],
]);

examples(answerStock, [
  ["What's Apple's stock price?", /^AAPL is at 123.45, up 1.2 percent.*sample/],
  ['how is the S&P doing', /not for market indexes/],
  ['price of n v d a', /^NVDA/],
  ['how are my stocks doing', /^MSFT/],
  ['how is Acme Widgets stock doing', /don't know that company/],
]);

examples(answerTraffic, [
  ['when should I leave', /^Leave by 5:30 PM today for Home\..*Live traffic may be unavailable/],
]);

examples(lookUp, [
  ["What's twelve times two hundred and five?", /^That's 2,460\./],
  ['what is 15% of 80', /^That's 12\./],
  ['20 percent off 50', /40/],
  ['five foot ten in centimetres', /177.8/],
  ["what's tomorrow's date", /January 7/],
  ['who was Marie Curie', /chemist/],
  ['square root of two', /about 1.41/],
  ['two point five plus seventeen', /19.5/],
  ['what is 1 divided by 0', /no answer/],
  ['convert five miles to kilometers', /^5 miles is 8.05 kilometres/],
  ['how many ounces are in a cup', /is 8 fluid ounces/],
  ['how many teaspoons in a tablespoon', /is 3 teaspoons/],
  ['what is minus 40 degrees celsius in fahrenheit', /is minus 40 degrees Fahrenheit/],
  ['convert 3 kilos to miles', /different things/],
  ["what's the date today", /Wednesday, January 6, 2027/],
  ['how many days until Christmas', /353 days until/],
  ['what day is it in ten days', /Saturday, January 16/],
  ['What is the capital of Australia?', /Canberra/],
  ["what's the capital of the united states", /Washington/],
  ['what currency does japan use', /Yen/],
  ['what is the capital of new mexico', undefined],
  ['what does ergonomic mean', /^Ergonomic: /],
  ['what is a treadmill', /^Treadmill: an exercise device/],
  ['how much water should I drink', /NHS/],
  ['who won the game last night', undefined],
  ['what is up', undefined],
]);

test('the briefing leaves out the weather when no place is known', async () => {
  assert.equal(await weatherBriefing(turn('how does my day look', null)), '');
  assert.match(await weatherBriefing(turn('how does my day look')), /18 degrees/);
});
