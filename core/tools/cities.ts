import { foldText } from '../models/lookup';

export interface City {
  name: string;
  region: string;
  country: string;
  countryCode: string;
  lat: number;
  lon: number;
  timeZone: string;
  /** The folded name. */
  key: string;
  /** The folded region, state code and country, each word after a space. */
  within: string;
}

export function placeKey(name: string): string {
  return foldText(name)
    .replace(/['’.]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}

let loading: Promise<City[]> | undefined;

async function readCities(): Promise<City[]> {
  const { cityMapping } = (await import('city-timezones')).default;
  return cityMapping
    .filter((row) => row.timezone)
    .sort((a, b) => b.pop - a.pop)
    .map((row) => ({
      name: row.city,
      region: row.province ?? '',
      country: row.country,
      countryCode: row.iso2,
      lat: row.lat,
      lon: row.lng,
      timeZone: row.timezone,
      key: placeKey(row.city_ascii),
      within: ` ${placeKey(`${row.province ?? ''} ${row.state_ansi ?? ''} ${row.country} ${row.iso3}`)} `,
    }));
}

/** Largest first. The list is over a megabyte, so it is read on first use. */
export function loadCities(): Promise<City[]> {
  loading ??= readCities().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

/** Whole names first, then names that begin so, then matches in the region or country. */
export function searchCities(cities: City[], search: string, limit: number): City[] {
  const key = placeKey(search);
  if (!key) return search.trim() ? [] : cities.slice(0, limit);
  const words = key.split(' ');
  const rank = (city: City): number => (city.key === key ? 0 : city.key.startsWith(key) ? 1 : 2);
  return cities
    .filter((city) => words.every((word) => ` ${city.key}${city.within}`.includes(` ${word}`)))
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, limit);
}

export function nearestCity(cities: City[], lat: number, lon: number): City | undefined {
  const squeeze = Math.cos((lat * Math.PI) / 180);
  const distance = (city: City): number => Math.hypot(city.lat - lat, (city.lon - lon) * squeeze);
  return cities.reduce<City | undefined>(
    (best, city) => (!best || distance(city) < distance(best) ? city : best),
    undefined,
  );
}
