import { shiftDate, toIso } from '@/core/time';
import type { QuoteSource, WeatherSource } from '../tools/sources';

/** WMO code, high, low and chance of rain. */
const WEEK = [
  [2, 21, 12, 10],
  [61, 17, 11, 80],
  [3, 18, 10, 30],
  [0, 22, 12, 0],
  [1, 24, 14, 5],
  [80, 19, 13, 60],
  [2, 20, 11, 15],
] as const;

export const sampleWeather: WeatherSource = async () => ({
  current: { temperature: 18, feelsLike: 17, humidity: 60, wind: 12, code: 2, isDay: true },
  days: WEEK.map(([code, high, low, rainChance], index) => ({
    date: shiftDate(toIso(Date.now()).slice(0, 10), index),
    code,
    high,
    low,
    rainChance,
  })),
  credit: 'Sample weather, not a real forecast',
  sample: true,
});

export const sampleQuotes: QuoteSource = async (symbol) => ({
  symbol,
  price: 123.45,
  changePct: 1.2,
  quotedAt: toIso(Date.now()),
  credit: 'Sample quotes, not real prices',
  sample: true,
});
