import {
  cleanText,
  getNameKey,
  indexTerms,
  listTerms,
  splitWords,
} from './text-keys.js';

export interface RankBelt {
  id: string;
  name: string;
  maxStripes: number;
}

export interface ParsedRank {
  /** The belt part of the cell, without the stripes. Empty when the cell names no belt. */
  beltText: string;
  /** Undefined when no single belt of the gym matches `beltText`. */
  belt: RankBelt | undefined;
  stripes: number | undefined;
}

const COLORS_BY_WORD = indexTerms([
  ['white', listTerms('white, blanco, blanca, branca, branco')],
  ['gray', listTerms('gray, grey, gris, cinza')],
  ['yellow', listTerms('yellow, amarillo, amarilla, amarela, amarelo')],
  ['orange', listTerms('orange, naranja, laranja')],
  ['green', listTerms('green, verde')],
  ['blue', listTerms('blue, azul')],
  ['purple', listTerms('purple, morado, morada, púrpura, roxa, roxo')],
  ['brown', listTerms('brown, marrón, café, marrom')],
  ['red', listTerms('red, rojo, roja, vermelha, vermelho')],
  ['black', listTerms('black, negro, negra, preta, preto')],
]);
const BELT_WORDS = new Set(listTerms('belt, cinturon, cinta, cinto, faixa'));
const CONJUNCTIONS = new Set(listTerms('and, with, w, y, con, e, com'));
const UNRANKED_KEYS = new Set(
  listTerms('unranked, none, no, no rank, sin, sin rango, sem, sem graduacao'),
);
const COUNTS_BY_WORD = indexTerms([
  [0, listTerms('no, zero, sin, sem')],
  [1, listTerms('one, first, un, una, um')],
  [2, listTerms('two, second, dos, dois')],
  [3, listTerms('three, third, tres')],
  [4, listTerms('four, fourth, cuatro, quatro')],
]);

const STRIPE_WORD = '(?:stripe|degree|grado|raya|franja|grau|listra)s?';
const COUNT = `\\d{1,2}|${[...COUNTS_BY_WORD.keys()].join('|')}|três`;
const STRIPES_PATTERN = new RegExp(
  `\\b(${COUNT})(?:st|nd|rd|th|er|[oº°])?[ .-]*${STRIPE_WORD}\\b|\\b${STRIPE_WORD}[ :]*(\\d{1,2})\\b`,
  'gi',
);
const TRAILING_COUNT_PATTERN = /^(.*\D)([0-4])\)?$/;
const EDGE_SEPARATORS = /^[ ,;:/|–—-]+|[ ,;:/|–—-]+$/g;

/** Equal for "Gray-White", "grey/white belt" and "Faixa cinza e branca". */
export function getBeltKey(text: string): string {
  return splitWords(text)
    .filter(word => !BELT_WORDS.has(word) && !CONJUNCTIONS.has(word))
    .map(word => COLORS_BY_WORD.get(word) ?? word)
    .join(' ');
}

export function looksLikeRank(text: string): boolean {
  return splitWords(text).some(
    word => COLORS_BY_WORD.has(word) || BELT_WORDS.has(word) || word === 'kyu',
  );
}

/** Splits "Blue Belt - 2 stripes". A number with no word for a stripe, as in "8th Kyu", stays. */
export function splitStripes(text: string): {
  beltText: string;
  stripes: number | undefined;
} {
  const [match, ...otherMatches] = text.matchAll(STRIPES_PATTERN);
  if (!match || otherMatches.length > 0) {
    return { beltText: text, stripes: undefined };
  }
  const count = match[1] ?? match[2] ?? '';
  const remainder = text.replace(STRIPES_PATTERN, '').replace(/\( *\)/, '');
  return {
    beltText: cleanText(remainder).replace(EDGE_SEPARATORS, ''),
    stripes: COUNTS_BY_WORD.get(getNameKey(count)) ?? Number(count),
  };
}

/** Returns a parser of rank cells for one ladder. */
export function createRankParser(
  belts: RankBelt[],
): (text: string) => ParsedRank {
  const keyedBelts = belts.map(belt => ({
    belt,
    nameKey: getNameKey(belt.name),
    beltKey: getBeltKey(belt.name),
  }));

  /** Tries the closest spelling first, since "White" and "White Belt" can both be on a ladder. */
  function findBelt(text: string): RankBelt | undefined {
    const nameKey = getNameKey(text);
    const beltKey = getBeltKey(text);
    const matches = [
      keyedBelts.filter(entry => entry.belt.name === text),
      keyedBelts.filter(entry => entry.nameKey === nameKey),
      keyedBelts.filter(entry => beltKey !== '' && entry.beltKey === beltKey),
    ].find(entries => entries.length === 1);
    return matches?.[0]?.belt;
  }

  function parseRank(text: string): ParsedRank {
    const namedBelt = findBelt(text);
    if (namedBelt) {
      return { beltText: text, belt: namedBelt, stripes: undefined };
    }

    const [, prefix = '', digit] = TRAILING_COUNT_PATTERN.exec(text) ?? [];
    const prefixBelt = findBelt(prefix);
    if (prefixBelt && Number(digit) <= prefixBelt.maxStripes) {
      return { beltText: prefix, belt: prefixBelt, stripes: Number(digit) };
    }

    const { beltText, stripes } = splitStripes(text);
    return UNRANKED_KEYS.has(getBeltKey(beltText))
      ? { beltText: '', belt: undefined, stripes }
      : { beltText, belt: findBelt(beltText), stripes };
  }

  // A roster repeats a few dozen spellings thousands of times.
  const ranksByText = new Map<string, ParsedRank>();
  return text => {
    const rank = ranksByText.get(text) ?? parseRank(text);
    ranksByText.set(text, rank);
    return rank;
  };
}
