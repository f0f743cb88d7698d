import type { ReactElement } from 'react';

export function WeatherCard(): ReactElement | null {
  return null;
}
