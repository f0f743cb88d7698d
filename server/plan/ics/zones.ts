import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { foldText } from '@/core/models/lookup';
import { HOUR_MS, isTimeZone, zoneOffset } from '@/core/time';
import { unescapeText, type Block } from './blocks';
import { agreement, offsetFrom, offsetSamples } from './own-zone';

const MAX_SEARCHES = 200;

const WINDOWS_ZONES = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName.toLowerCase(),
    iana[0],
  ]),
);

/** One zone for each set of rules in use, the best known first. */
const CANDIDATES = [
  ...new Set(['America/New_York', 'America/Chicago', 'America/Denver', 'America/Los_Angeles', 'Europe/Berlin', 'Europe/London', ...WINDOWS_ZONES.values()]),
].filter(isTimeZone);

const isNamedZone = (name: string): boolean => /^[a-z][\w+/-]{1,63}$/i.test(name) && isTimeZone(name);

function byName(name: string): string | undefined {
  // Older Mozilla and libical files put a path before the name.
  const path = name.split('/');
  const tails = [name, path.slice(-3).join('/'), path.slice(-2).join('/')].map((tail) => tail.replaceAll(' ', '_'));
  return WINDOWS_ZONES.get(name.toLowerCase().replace(/ \d$/, '')) ?? tails.find(isNamedZone);
}

function standardOffset(zone: string, year: number): number {
  return Math.min(zoneOffset(Date.UTC(year, 0), zone), zoneOffset(Date.UTC(year, 6), zone));
}

/** Outlook's labels: "(UTC-05:00) Eastern Time (US & Canada)", "(GMT+10:00) Canberra, Melbourne, Sydney". */
function byLabel(label: string, year: number): string | undefined {
  const offset = offsetFrom(label) ?? (/^\(?(UTC|GMT)\b/i.test(label) ? 0 : undefined);
  const words = foldText(label).replace(/^\([^)]*\)\s*/, '');
  const places = words.split(/[,/()]/).map((place) => place.trim());
  const named = [
    ...places.flatMap((place) => WINDOWS_ZONES.get(`${place.replace(/( standard| daylight)? time$/, '')} standard time`) ?? []),
    ...Intl.supportedValuesOf('timeZone').filter((zone) => places.includes(foldText(zone).replace(/.*\//, '').replaceAll('_', ' '))),
  ];
  const fits = (zone: string): boolean => offset === undefined || standardOffset(zone, year) === offset;
  const found = named.find(fits);
  if (found || offset === undefined) return found;
  const hours = offset / HOUR_MS;
  const fixed = `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
  return isTimeZone(fixed) ? fixed : CANDIDATES.find(fits);
}

/** Finds the IANA zone that a file's TZID means. */
export class Zones {
  /** The names that meant nothing, whose times were read on the user's clock. */
  readonly unknown = new Set<string>();
  private readonly definitions: Map<string, Block>;
  private readonly found = new Map<string, string>();
  private searches = 0;

  constructor(
    blocks: Block[],
    readonly user: string,
    private readonly thisYear: number,
  ) {
    const definitions = blocks.filter(({ name }) => name === 'VTIMEZONE');
    this.definitions = new Map(definitions.map((block) => [block.text('TZID').replaceAll('"', ''), block]));
  }

  resolve(tzid: string, year: number): string {
    const name = unescapeText(tzid).replaceAll('"', '').trim().slice(0, 200);
    const key = `${year} ${name}`;
    let zone = this.found.get(key);
    if (!zone) {
      zone = byName(name) ?? this.search(name, year);
      if (!zone) this.unknown.add(name);
      this.found.set(key, (zone ??= this.user));
    }
    return zone;
  }

  private search(name: string, year: number): string | undefined {
    if ((this.searches += 1) > MAX_SEARCHES) return undefined;
    const labelled = byLabel(name, year);
    const definition = this.definitions.get(name);
    const samples = definition ? offsetSamples(definition, year) : [];
    if (!definition || !samples.length) return labelled;
    // Agreeing in the event's year comes first. Agreeing today as well keeps a long series right.
    const current = offsetSamples(definition, this.thisYear);
    let best = { zone: labelled, score: 0 };
    for (const zone of [labelled ?? this.user, this.user, ...CANDIDATES]) {
      const then = agreement(zone, samples);
      const score = then && then * 100 + agreement(zone, current);
      if (score > best.score) best = { zone, score };
      if (score === samples.length * 100 + current.length) break;
    }
    return best.zone;
  }
}
