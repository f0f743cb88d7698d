import Papa from 'papaparse';
import type { Unit } from '../units';
import type { HealthReading } from './reading';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** The reply of `/import/health`. */
export interface HealthImport {
  changes: { resource: string; record: HealthReading }[];
  skipped: { what: string; why: string }[];
  /** The user's own units, where the file named none. */
  assumedUnits: Unit[];
}

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function readingsToCsv(readings: HealthReading[]): string {
  const fields = ['takenAt', 'kind', 'value', 'unit', 'source', 'id'] as const;
  const data = readings.map((reading) => fields.map((field) => reading[field]));
  return `${Papa.unparse({ fields: [...fields], data }, { escapeFormulae: true })}\r\n`;
}
