import type { ICountryData } from 'countries-list';
import { placeKey } from '@/core/tools/cities';

const TOPIC =
  /\b(capital|currency|money|languages?|speak|continent|(?:calling|dialing|dialling|country|phone) code|where is)\b/;
const list = new Intl.ListFormat('en');

let byName: Promise<Map<string, ICountryData>> | undefined;

export async function countryNamed(key: string): Promise<ICountryData | undefined> {
  byName ??= import('countries-list').then(
    ({ getCountryDataList }) =>
      new Map(
        getCountryDataList().flatMap((country) =>
          [country.name, ...(country.alias ?? [])].map((name) => [placeKey(name), country] as const),
        ),
      ),
  );
  return (await byName).get(key);
}

/** The whole name must follow a joining word, so that New Mexico is not taken for Mexico. */
async function countryIn(question: string): Promise<ICountryData | undefined> {
  const said = placeKey(question.replace(/'s\b/g, ''));
  for (const [, rest = ''] of said.matchAll(/(?:^|\b(?:of|in|is|does|for) )(?:the )?(?=(\w.*))/g)) {
    const name = rest.replace(/(?: (?:capital|city|currency|languages?|use|speak|in|on|located|called|is))+$/, '');
    const country = await countryNamed(name);
    if (country) return country;
  }
  return undefined;
}

function displayNames(type: 'currency' | 'language', codes: string[]): string {
  const names = new Intl.DisplayNames('en', { type });
  return list.format(codes.map((code) => names.of(code) ?? code));
}

export async function countryFact(question: string): Promise<string | undefined> {
  const topic = TOPIC.exec(question)?.[1];
  if (!topic) return undefined;
  const { continents, getCountryDataList } = await import('countries-list');
  const country = await countryIn(question);
  if (!country) {
    const city = /(?:is (.+) the capital of$|^(.+) is the capital of (?:what|which))/.exec(question)?.slice(1).join('');
    const owner = city && getCountryDataList().find(({ capital }) => placeKey(capital) === placeKey(city));
    return owner ? `${owner.capital} is the capital of ${owner.name}.` : undefined;
  }
  const { name, capital, currency, languages, continent, phone } = country;
  if (topic === 'capital') return capital ? `The capital of ${name} is ${capital.replace(/\.$/, '')}.` : undefined;
  if (/currency|money/.test(topic))
    return currency.length ? `${name} uses the ${displayNames('currency', currency.slice(0, 1))}.` : undefined;
  if (/language|speak/.test(topic))
    return languages.length ? `In ${name} they speak ${displayNames('language', languages)}.` : undefined;
  if (topic.endsWith('code')) return `The calling code of ${name} is plus ${phone[0]}.`;
  return `${name} is in ${list.format((country.continents ?? [continent]).map((code) => continents[code]))}.`;
}
