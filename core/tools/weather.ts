import { z } from 'zod';
import { KM_PER_MILE, fromMetric, roundTo, type UnitSystem } from '../units';

export interface Place {
  lat: number;
  lon: number;
  name?: string;
}

const reading = z.number().nullable();

/** In °C and km/h. The source may leave out any value. */
export const forecastSchema = z.object({
  current: z.object({
    temperature: reading,
    feelsLike: reading,
    humidity: reading,
    wind: reading,
    code: reading,
    isDay: z.boolean(),
  }),
  /** The first is today at the place. */
  days: z.array(z.object({ date: z.string(), code: reading, high: reading, low: reading, rainChance: reading })),
  credit: z.string(),
  /** True for the fixed values of tests and the demo. */
  sample: z.boolean(),
});
export type Forecast = z.infer<typeof forecastSchema>;
export type ForecastDay = Forecast['days'][number];

const WMO_CODES = {
  clear: [0],
  mainlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  lightRain: [61],
  rain: [63],
  heavyRain: [65],
  snow: [71, 73, 75, 77],
  showers: [80, 81, 82],
  snowShowers: [85, 86],
  thunderstorms: [95, 96, 99],
};
export type Sky = keyof typeof WMO_CODES;

export function skyOf(code: number | null): Sky | undefined {
  return (Object.keys(WMO_CODES) as Sky[]).find((sky) => code !== null && WMO_CODES[sky].includes(code));
}

/** To about a kilometre: enough for a forecast, and not enough to find a home. */
export function roughly({ lat, lon }: Place): Place {
  return { lat: roundTo(lat, 2), lon: roundTo(lon, 2) };
}

export function wholeDegrees(celsius: number, units: UnitSystem): number {
  // Adding zero turns -0 into 0.
  return Math.round(units === 'imperial' ? fromMetric(celsius, 'F') : celsius) + 0;
}

export function wholeSpeed(kmPerHour: number, units: UnitSystem): number {
  return Math.round(units === 'imperial' ? kmPerHour / KM_PER_MILE : kmPerHour);
}
