import { z } from 'zod';
import { MINUTE_MS } from '@/core/time';
import { roughly, type Forecast } from '@/core/tools/weather';
import { Refusal } from '../http/errors';
import type { Settings } from '../settings';
import {
  addressAt,
  getJson,
  notSetUp,
  sharedCache,
  SOURCE_TIMEOUT_MS,
  sourceFailed,
  type WeatherSource,
} from './sources';

const FRESH_MS = 15 * MINUTE_MS;
const CREDIT = 'Weather data by Open-Meteo.com (CC BY 4.0)';

const value = z.number().nullable().default(null);
const series = z.array(z.number().nullable()).default([]);

const current = z.object({
  temperature_2m: value,
  apparent_temperature: value,
  relative_humidity_2m: value,
  weather_code: value,
  wind_speed_10m: value,
  is_day: value,
});
const dailySeries = z.object({
  weather_code: series,
  temperature_2m_max: series,
  temperature_2m_min: series,
  precipitation_probability_max: series,
});
const answer = z.object({ current, daily: dailySeries.extend({ time: z.array(z.iso.date()).min(1) }) });

function toForecast({ current: now, daily }: z.infer<typeof answer>): Forecast {
  return {
    current: {
      temperature: now.temperature_2m,
      feelsLike: now.apparent_temperature,
      humidity: now.relative_humidity_2m,
      wind: now.wind_speed_10m,
      code: now.weather_code,
      isDay: now.is_day !== 0,
    },
    days: daily.time.map((date, index) => ({
      date,
      code: daily.weather_code[index] ?? null,
      high: daily.temperature_2m_max[index] ?? null,
      low: daily.temperature_2m_min[index] ?? null,
      rainChance: daily.precipitation_probability_max[index] ?? null,
    })),
    credit: CREDIT,
    sample: false,
  };
}

/** Reads Open-Meteo's format from the operator's address. */
export function createWeatherSource(
  { WEATHER_URL }: Pick<Settings, 'WEATHER_URL'>,
  timeoutMs = SOURCE_TIMEOUT_MS,
): WeatherSource {
  if (!WEATHER_URL) return notSetUp('Weather is not set up on this server.');
  const cached = sharedCache<Forecast>(FRESH_MS);
  return (place) => {
    const { lat, lon } = roughly(place);
    return cached(`${lat},${lon}`, async () => {
      const url = addressAt(WEATHER_URL, '/v1/forecast', {
        latitude: String(lat),
        longitude: String(lon),
        timezone: 'auto',
        forecast_days: '7',
        current: Object.keys(current.shape).join(),
        daily: Object.keys(dailySeries.shape).join(),
      });
      const { status, body } = await getJson(url, timeoutMs);
      if (status === 400) throw new Refusal(404, 'no_forecast', 'There is no forecast for this place.');
      const parsed = answer.safeParse(Array.isArray(body) ? body[0] : body);
      if (status !== 200 || !parsed.success) throw sourceFailed('weather', status);
      return toForecast(parsed.data);
    });
  };
}
