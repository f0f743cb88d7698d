import type { ReactElement } from 'react';
import type { PlaceMapProps } from './map-type';

/** react-native-maps has no web version, so the place card stands alone. */
export function PlaceMap(_props: PlaceMapProps): ReactElement | null {
  return null;
}
