export interface PlaceMapProps {
  lat: number;
  lon: number;
  label: string;
}
