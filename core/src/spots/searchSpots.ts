import type { Spot } from './spot';

interface SearchTerms {
  /** The name and each alias, with separators removed. */
  names: string[];
  /** Each name from every word boundary onwards: "lancesright" and "right". */
  nameSuffixes: string[];
  /** The same for the area and the region, and their words in Indonesian. */
  locationSuffixes: string[];
}

const MIN_SUBSTRING_LENGTH = 3;
/** The catalogue names its areas and regions in English. */
const INDONESIAN_WORDS = new Map([
  ['java', 'jawa'],
  ['sumatra', 'sumatera'],
  ['north', 'utara'],
  ['east', 'timur'],
  ['south', 'selatan'],
  ['west', 'barat'],
]);
const searchTermCache = new WeakMap<Spot, SearchTerms>();

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`´]/g, '')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}

function listSuffixes(text: string): string[] {
  return splitWords(text).map((_, index, words) => words.slice(index).join(''));
}

function getSearchTerms(spot: Spot): SearchTerms {
  let terms = searchTermCache.get(spot);
  if (terms === undefined) {
    const names = [spot.name, ...spot.aliases];
    const locations = [spot.area, spot.region];
    const translations = locations
      .flatMap(splitWords)
      .flatMap((word) => INDONESIAN_WORDS.get(word) ?? []);
    terms = {
      names: names.map((name) => splitWords(name).join('')),
      nameSuffixes: names.flatMap(listSuffixes),
      locationSuffixes: [...locations.flatMap(listSuffixes), ...translations],
    };
    searchTermCache.set(spot, terms);
  }
  return terms;
}

function hasPrefixMatch(terms: readonly string[], prefix: string): boolean {
  return terms.some((term) => term.startsWith(prefix));
}

/** Returns the index of the first criterion that matches, or -1. */
function getMatchRank(spot: Spot, words: readonly string[]): number {
  const { names, nameSuffixes, locationSuffixes } = getSearchTerms(spot);
  const query = words.join('');
  return [
    names.includes(query),
    hasPrefixMatch(names.slice(0, 1), query),
    hasPrefixMatch(nameSuffixes, query),
    hasPrefixMatch(locationSuffixes, query),
    words.every(
      (word) => hasPrefixMatch(nameSuffixes, word) || hasPrefixMatch(locationSuffixes, word),
    ),
    query.length >= MIN_SUBSTRING_LENGTH && names.some((name) => name.includes(query)),
  ].indexOf(true);
}

/**
 * Returns the active spots that match `query` by name, alias, area or region, best match first.
 * Case, accents and punctuation are ignored. A query without a letter or digit matches nothing.
 */
export function searchSpots(spots: readonly Spot[], query: string): Spot[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  return spots
    .map((spot) => ({ spot, rank: spot.active ? getMatchRank(spot, words) : -1 }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ spot }) => spot);
}
