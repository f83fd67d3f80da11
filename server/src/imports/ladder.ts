import { createFileError } from './import-errors.js';
import { MAX_UNKNOWN_RANK_COUNT } from './import-limits.js';
import type { RankMapping, UnknownRank } from './import-schemas.js';
import {
  createRankParser,
  getBeltKey,
  type ParsedRank,
  type RankBelt,
} from './parse-rank.js';
import { shortenText } from './text-keys.js';

export interface Ladder {
  firstBelt: RankBelt;
  beltsById: Map<string, RankBelt>;
  /** Applies the rank mappings that staff chose. */
  parseRank(text: string): ParsedRank;
  /** Lists the ranks in `texts` that match no belt by name, the most frequent first. */
  listUnknownRanks(texts: string[]): UnknownRank[];
}

/** One mapping covers every spelling of a rank. Text with no word, such as "?", is its own key. */
function getMappingKey(text: string): string {
  return getBeltKey(shortenText(text)) || shortenText(text);
}

/** `belts` is in ladder order. */
export function createLadder(
  belts: RankBelt[],
  mappings: RankMapping[],
): Ladder {
  const [firstBelt] = belts;
  if (!firstBelt) {
    throw createFileError('ladder_empty');
  }
  const beltsById = new Map(belts.map(belt => [belt.id, belt]));
  const mappedBelts = new Map(
    mappings.map(({ text, beltId }) => [
      getMappingKey(text),
      beltsById.get(beltId),
    ]),
  );
  const parseNamedRank = createRankParser(belts);

  function parseRank(text: string): ParsedRank {
    const rank = parseNamedRank(text);
    return rank.belt || rank.beltText === ''
      ? rank
      : { ...rank, belt: mappedBelts.get(getMappingKey(rank.beltText)) };
  }

  function listUnknownRanks(texts: string[]): UnknownRank[] {
    const ranksByKey = new Map<string, UnknownRank>();
    for (const { belt, beltText } of texts.map(parseNamedRank)) {
      if (belt || beltText === '') {
        continue;
      }
      const key = getMappingKey(beltText);
      const rank = ranksByKey.get(key) ?? {
        text: shortenText(beltText),
        rowCount: 0,
        beltId: mappedBelts.get(key)?.id ?? null,
      };
      ranksByKey.set(key, { ...rank, rowCount: rank.rowCount + 1 });
    }
    return [...ranksByKey.values()]
      .sort((first, second) => second.rowCount - first.rowCount)
      .slice(0, MAX_UNKNOWN_RANK_COUNT);
  }

  return { firstBelt, beltsById, parseRank, listUnknownRanks };
}
