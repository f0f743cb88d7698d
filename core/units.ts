export const UNITS = ['bpm', 'C', 'F', 'kg', 'lb', 'cm', 'in', '%', 'ml', 'floz', 'min'] as const;
export type Unit = (typeof UNITS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const KM_PER_MILE = 1.609344;

const IMPERIAL: Partial<Record<Unit, { scale: number; zero: number }>> = {
  F: { scale: 5 / 9, zero: 32 },
  lb: { scale: 0.45359237, zero: 0 },
  in: { scale: 2.54, zero: 0 },
  floz: { scale: 29.5735295625, zero: 0 },
};

export function toMetric(value: number, unit: Unit): number {
  const imperial = IMPERIAL[unit];
  return imperial ? (value - imperial.zero) * imperial.scale : value;
}

export function fromMetric(value: number, unit: Unit): number {
  const imperial = IMPERIAL[unit];
  return imperial ? value / imperial.scale + imperial.zero : value;
}

export function unitSymbol(unit: Unit): string {
  if (unit === 'floz') return 'fl oz';
  return unit === 'C' || unit === 'F' ? `°${unit}` : unit;
}

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
