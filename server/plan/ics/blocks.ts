import ICAL from 'ical.js';

/** Splits a file into blocks by itself, because the library refuses a whole file for one bad line. */

export interface Property {
  params: Partial<Record<string, string>>;
  value: string;
}

/** An item that cannot be imported. Its message is for the user. */
export class Unreadable extends Error {}

/** With no known types the library leaves each value as written, so dates without `VALUE=DATE` survive. */
const UNTYPED = { value: {}, param: {}, property: {} } as unknown as Parameters<typeof ICAL.parse.property>[1];
const MAX_PARAMS_LENGTH = 2000;

function parseLine(name: string, line: string): Property {
  if (line[name.length] === ':') return { params: {}, value: line.slice(name.length + 1) };
  // Some Exchange versions close a zone's quote after the value.
  const repaired = line.replace(/="([^"]*):(\d{8}(?:T\d{6}Z?)?)"\s*$/, '="$1":$2');
  const isText = /^(SUMMARY|DESCRIPTION|LOCATION)$/.test(name);
  const colon = isText ? (/^(?:[^":]|"[^"]*")*:/.exec(line.slice(0, MAX_PARAMS_LENGTH))?.[0].length ?? 0) - 1 : -1;
  if (colon > 0) return { params: {}, value: line.slice(colon + 1) };
  // A zone such as (UTC+01:00) may lack the quotes that its colon needs.
  const bare = /;TZID=([^";]*:[^";]*):(\d{8}[\dTZ,]*)\s*$/i.exec(repaired.slice(0, MAX_PARAMS_LENGTH));
  if (bare?.[2] && line.length <= MAX_PARAMS_LENGTH) return { params: { tzid: bare[1] }, value: bare[2] };
  try {
    const [, params, , value] = ICAL.parse.property(repaired, UNTYPED) as [string, Property['params'], string, unknown];
    return { params, value: String(value) };
  } catch {
    throw new Unreadable(`Its ${name} line cannot be read.`);
  }
}

export function unescapeText(value: string): string {
  return value.replace(/\\([\\;,:"nN])/g, (_, letter: string) => (letter.toLowerCase() === 'n' ? '\n' : letter));
}

export class Block {
  readonly children: Block[] = [];
  readonly lines = new Map<string, string[]>();
  isClosed = false;

  constructor(readonly name: string) {}

  all(name: string): Property[] {
    return (this.lines.get(name) ?? []).map((line) => parseLine(name, line));
  }

  first(name: string): Property | undefined {
    const line = this.lines.get(name)?.[0];
    return line === undefined ? undefined : parseLine(name, line);
  }

  /** Empty where the property is missing or broken. */
  text(name: string): string {
    try {
      return unescapeText(this.first(name)?.value ?? '')
        .replace(/[\0\ud800-\udfff]/gu, '')
        .trim();
    } catch {
      return '';
    }
  }
}

const FOLD = /(?:\r\n?|\n)[ \t]/g;

function unfolded(file: Buffer): string {
  const mark = file.subarray(0, 2).toString('hex');
  if (mark === 'fffe' || mark === 'feff')
    return new TextDecoder(mark === 'fffe' ? 'utf-16le' : 'utf-16be').decode(file).replace(FOLD, '');
  // A fold may fall inside a character, so bytes are joined before they are decoded.
  const bytes = Buffer.from(file.toString('latin1').replace(FOLD, ''), 'latin1');
  const text = new TextDecoder().decode(bytes);
  const isLegacy = text.includes('\ufffd') && !/[^\0-\x7f\ufffd]/.test(text);
  return isLegacy ? new TextDecoder('windows-1252').decode(bytes) : text;
}

const TOP_LEVEL = new Set(['VEVENT', 'VTODO', 'VJOURNAL', 'VFREEBUSY', 'VTIMEZONE']);

/** What every calendar in the file holds, or undefined if it is no calendar. */
export function readBlocks(file: Buffer): Block[] | undefined {
  const blocks: Block[] = [];
  let open: Block[] = [];
  let isCalendar = false;
  for (const line of unfolded(file).split(/\r\n?|\n/)) {
    const name = /^[\w-]{1,50}(?=[:;])/.exec(line)?.[0].toUpperCase();
    if (!name) continue;
    const current = open.at(-1);
    if (name !== 'BEGIN' && name !== 'END') {
      if (!current?.lines.get(name)?.push(line)) current?.lines.set(name, [line]);
      continue;
    }
    const kind = line.slice(name.length + 1, 60).trim().toUpperCase();
    if (kind === 'VCALENDAR' || TOP_LEVEL.has(kind)) {
      if (open[0]) open[0].isClosed = true;
      isCalendar = true;
      open = [];
    }
    if (kind === 'VCALENDAR') continue;
    if (name === 'BEGIN') {
      const block = new Block(kind);
      (open.at(-1)?.children ?? blocks).push(block);
      open.push(block);
    } else if (open.at(-1)?.name === kind) open.pop();
  }
  return isCalendar ? blocks : undefined;
}
