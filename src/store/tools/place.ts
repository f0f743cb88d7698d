import { loadCities, nearestCity, searchCities, type City } from '@/core/tools/cities';
import { roughly, type Place } from '@/core/tools/weather';
import { readValue, writeValue } from '../../db/local-values';
import { roughLocation } from '../../platform/location';
import { records } from '../account/current';
import { announceChange } from '../changes';
import { liveQuery } from '../live';

export const PLACE = 'weather-place';
const MAX_RESULTS = 30;

/** The chosen city, or without a name the phone's last rough position. It never prompts and never waits for a fix. */
export async function knownPlace(): Promise<Place | undefined> {
  return (await readValue<Place | null>(records().db, PLACE)) ?? undefined;
}

async function keepPlace(place: Place): Promise<void> {
  await writeValue(records().db, PLACE, place);
  announceChange(PLACE);
}

export function chooseCity(city: City): Promise<void> {
  return keepPlace({ ...roughly(city), name: city.name });
}

/** Asks for permission if need be. False when the phone gives no position. */
export async function followPhone(): Promise<boolean> {
  const place = await roughLocation({ ask: true });
  if (place) await keepPlace(place);
  return place !== undefined;
}

/** Moves a place that follows the phone. It never prompts. */
export async function refreshPosition(): Promise<void> {
  const before = await knownPlace();
  if (!before || before.name) return;
  const place = await roughLocation({ ask: false });
  const hasMoved = place && (place.lat !== before.lat || place.lon !== before.lon);
  if (hasMoved && !(await knownPlace())?.name) await keepPlace(place);
}

export const usePlace = liveQuery([PLACE], knownPlace);

export const useCitySearch = liveQuery([], async (search: string) =>
  searchCities(await loadCities(), search, MAX_RESULTS),
);

export const useNearestCity = liveQuery([], async (lat: number, lon: number) =>
  nearestCity(await loadCities(), lat, lon),
);
