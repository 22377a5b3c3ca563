import { range } from 'es-toolkit';
import { normaliseName } from './normalise-name.js';

/** A result's score is its best match score plus the weight of the name that matched. */
export const MATCH_SCORES = {
  /** Exceeds any other match score plus the largest weight, so a rare plant's own name finds it. */
  wholeQuery: 1200,
  /** Two or more leading words: "Acer palmatum Bloodgood". */
  leadingWords: 750,
  /** Multiplied by the trigram similarity, 0 to 1: "tomatoe". */
  similarity: 800,
  /** Unfinished input: "cour". */
  namePrefix: 700,
  /** The start of a later word of the name: "maple" in "field maple". */
  wordPrefix: 600,
  /** "Rosa Peace". Ranks below a near miss of a full name, such as "Rosa galica". */
  leadingWord: 345,
  /** "Bramley apple". */
  innerWords: 280,
} as const;

export const GARDEN_PLANT_WEIGHT = 200;
const SCORE_PER_EXTRA_WORD = 20;
const WEIGHT_PER_POPULARITY_LEVEL = 10;
const PREFERRED_NAME_WEIGHT = 25;
const COMMON_NAME_WEIGHT = 20;
const MAXIMUM_WORD_COUNT = 8;
const QUOTED_CULTIVAR_PATTERN = /(?<=\S)\s+['‘"“].*/;
const PLURAL_ENDINGS: [RegExp, string][] = [
  [/s$/, ''],
  [/es$/, ''],
  [/ies$/, 'y'],
];

export interface ExactTerm {
  name: string;
  score: number;
}

export interface SearchTerms {
  /** The normalised query; empty when it has no Latin letters or digits. */
  text: string;
  exactTerms: ExactTerm[];
}

/** `popularity` is 0 for a plant outside the care table. */
export function computeNameWeight(name: {
  popularity: number;
  hasCommonName: boolean;
  isPreferredName: boolean;
}): number {
  return (
    (name.popularity > 0
      ? GARDEN_PLANT_WEIGHT + name.popularity * WEIGHT_PER_POPULARITY_LEVEL
      : 0) +
    (name.hasCommonName ? COMMON_NAME_WEIGHT : 0) +
    (name.isPreferredName ? PREFERRED_NAME_WEIGHT : 0)
  );
}

function listSingularForms(text: string): string[] {
  return [
    ...new Set([
      text,
      ...PLURAL_ENDINGS.map(([plural, singular]) => text.replace(plural, singular)),
    ]),
  ];
}

function scoreWordRange(start: number, end: number, wordCount: number): number {
  if (end - start === wordCount) return MATCH_SCORES.wholeQuery;
  const lengthBonus = (end - start - 1) * SCORE_PER_EXTRA_WORD;
  if (start > 0) return MATCH_SCORES.innerWords + lengthBonus;
  return end === 1 ? MATCH_SCORES.leadingWord : MATCH_SCORES.leadingWords + lengthBonus;
}

/** Lists every run of consecutive words in `query`, as typed and in the singular, with its score. */
export function buildSearchTerms(query: string): SearchTerms {
  const words = normaliseName(query.replace(QUOTED_CULTIVAR_PATTERN, '')).split(
    ' ',
    MAXIMUM_WORD_COUNT,
  );
  const exactTerms = range(words.length).flatMap((start) =>
    range(start + 1, words.length + 1).flatMap((end) =>
      listSingularForms(words.slice(start, end).join(' ')).map((name) => ({
        name,
        score: scoreWordRange(start, end, words.length),
      })),
    ),
  );
  return { text: words.join(' '), exactTerms };
}
