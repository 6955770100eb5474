import { createRange } from '../../arrays';
import { drawItem, shuffleItems, type RandomGenerator } from '../../random';

export const PAGE_COLUMN_COUNT = 6;
export const PAGE_ROW_COUNT = 7;
export const PAGE_TARGET_COUNT = 12;

const LETTERS = ['b', 'd', 'p', 'q'] as const;
const DOT_COUNTS = [1, 2, 3];

export interface Glyph {
  letter: (typeof LETTERS)[number];
  dotCount: number;
}

const CONDITION_COUNTS = [
  ['target', PAGE_TARGET_COUNT],
  ['same-letter', 10],
  ['same-dots', 10],
  ['neither', 10],
] as const;

export type GlyphCondition = (typeof CONDITION_COUNTS)[number][0];

const GLYPHS: readonly Glyph[] = LETTERS.flatMap((letter) =>
  DOT_COUNTS.map((dotCount) => ({ letter, dotCount })),
);

/** Returns what `glyph` shares with `target`. */
export function classifyGlyph(glyph: Glyph, target: Glyph): GlyphCondition {
  const hasSameDots = glyph.dotCount === target.dotCount;
  if (glyph.letter === target.letter) return hasSameDots ? 'target' : 'same-letter';
  return hasSameDots ? 'same-dots' : 'neither';
}

export function drawTargetGlyph(generator: RandomGenerator): Glyph {
  return drawItem(generator, GLYPHS);
}

/** Returns the glyphs of a page, row by row, with exact counts per condition. */
export function createPage(generator: RandomGenerator, target: Glyph): Glyph[] {
  const glyphs = CONDITION_COUNTS.flatMap(([condition, count]) => {
    const candidates = GLYPHS.filter((glyph) => classifyGlyph(glyph, target) === condition);
    return createRange(count).map(() => drawItem(generator, candidates));
  });
  return shuffleItems(generator, glyphs);
}
