import { loadCities, placeKey, type City } from '@/core/tools/cities';
import { countryNamed } from '../voice/knowledge/countries';

const OTHER_NAMES = new Map([
  ['nyc', 'new york'],
  ['new york city', 'new york'],
  ['la', 'los angeles'],
  ['sf', 'san francisco'],
  ['vegas', 'las vegas'],
  ['dc', 'washington dc'],
  ['washington', 'washington dc'],
  ['bangalore', 'bengaluru'],
  ['bombay', 'mumbai'],
  ['kiev', 'kyiv'],
  ['saigon', 'ho chi minh city'],
  ['england', 'london'],
  ['scotland', 'edinburgh'],
  ['wales', 'cardiff'],
  ['eastern', 'new york'],
  ['central', 'chicago'],
  ['mountain', 'denver'],
  ['pacific', 'los angeles'],
  ['east coast', 'new york'],
  ['west coast', 'los angeles'],
]);

const MAX_NAME_WORDS = 5;
const LEAD_IN = /\b(?:in|for|at|of|to|near|about|on|zone is)(?: the)? (?=(.+))/g;
const BEFORE_TOPIC = /((?:\w+ ){1,3})(?:weather|forecast|time|temperature)\b/;
const NOT_A_PLACE =
  /^(?:\d|(?:a|an|my|me|us|our|this|that|here|there|home|work|town|now|today|tonight|tomorrow|next|coming|rest|week|weekend|\w*day|morning|afternoon|evening|night|noon|moment|celsius|fahrenheit|degrees|outside|office|area|forecast|weather|rain|store|one|two|three|four|five|six|seven)s?\b)/;

async function cityNamed(cities: City[], said: string): Promise<City | undefined> {
  const key = OTHER_NAMES.get(said) ?? said;
  const country = await countryNamed(key);
  if (country) {
    const inside = cities.filter((city) => city.countryCode === country.iso2);
    const capital = inside.find((city) => city.key === placeKey(country.capital)) ?? inside[0];
    if (capital) return capital;
  }
  // The list is largest first, so the state of Florida wins over the town of that name.
  return cities.find(
    (city) =>
      city.key === key ||
      (key.startsWith(`${city.key} `) && city.within.includes(`${key.slice(city.key.length)} `)) ||
      (city.within.startsWith(` ${key} `) && placeKey(city.region) === key),
  );
}

/** A country stands for its capital, and a state for its largest city. `unknown` is a name that is not in the list. */
export async function spokenPlace(transcript: string): Promise<{ city?: City; unknown?: string }> {
  const said = placeKey(transcript);
  const names = [...said.matchAll(LEAD_IN)]
    .map(([, rest = '']) => rest)
    .filter((rest) => !NOT_A_PLACE.test(rest))
    .flatMap((rest) => {
      const words = rest.split(' ').slice(0, MAX_NAME_WORDS);
      return words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
    });
  const leading = BEFORE_TOPIC.exec(said)?.[1]?.trim().split(' ') ?? [];
  names.push(
    ...leading
      .map((_, from) => leading.slice(from).join(' '))
      .filter((name) => !/^(the|what|whats|nice|current|local)$/.test(name)),
  );
  const cities = names.length ? await loadCities() : [];
  for (const name of names) {
    const city = await cityNamed(cities, name);
    if (city) return { city };
  }
  const named = /\bin (?!the\b)(.+?)(?: (?:today|tomorrow|right now|now|please|this|on|next)\b.*)?$/.exec(said)?.[1];
  return named && !NOT_A_PLACE.test(named) ? { unknown: named } : {};
}
