import type { Forecast } from '@/core/tools/weather';
import { ApiError } from '../../api/client';
import { account } from '../account/current';
import { liveQuery } from '../live';
import { refreshPosition } from './place';

export function isNotSetUp(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_configured';
}

/** A new `period` loads it again. */
export const useForecast = liveQuery([], async (lat: number, lon: number, _period: number) => {
  // The forecast for the last position is shown meanwhile, and stays if there is no new one.
  refreshPosition().catch(() => undefined);
  return (await account().api.get<Forecast>('/weather', { params: { lat, lon } })).data;
});
