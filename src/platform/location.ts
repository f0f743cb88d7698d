import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { MINUTE_MS } from '@/core/time';
import { roughly, type Place } from '@/core/tools/weather';

const FIX_WAIT_MS = 10_000;
const RECENT_MS = 30 * MINUTE_MS;

async function position(): Promise<Place> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
  return roughly({ lat: coords.latitude, lon: coords.longitude });
}

/** Undefined when permission is refused, location is off, or no fix comes in time. Only `ask` may prompt. */
export async function roughLocation({ ask }: { ask: boolean }): Promise<Place | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await (ask ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    if (!granted) return undefined;
    const timeUp = new Promise<undefined>((resolve) => (timer = setTimeout(resolve, FIX_WAIT_MS, undefined)));
    return await Promise.race([position(), timeUp]);
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
