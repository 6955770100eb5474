import { DRILLS } from '../drills';
import { ARTICLES, findArticle, type Article, type LocalizedText } from './index';
import { computeReadingMin } from './readingTime';

type Language = keyof LocalizedText;

const LANGUAGES: readonly Language[] = ['en', 'zh'];

const FORBIDDEN_CLAIM_PATTERNS: Record<Language, RegExp> = {
  en: /(scientifically|clinically) proven|brain age|rewires?|boosts?|detox|\bcures?\b|(treats?|helps with) (ADHD|anxiety|insomnia)|prevents? dementia|raises? (your )?IQ|(improves?|sharpens?|strengthens?) your (focus|attention|memory|brain)|keeps? your brain young/i,
  zh: /(科学|临床)(证明|证实|验证)|脑龄|大脑年龄|重塑大脑|治愈|(治疗|改善)\s?(ADHD|多动症|焦虑|失眠)|预防(痴呆|失智|阿尔茨海默)|(提高|提升|增强)(你的)?(智商|专注力|注意力|记忆力|多巴胺)/,
};

/** Matches a link, image, table, HTML tag, code span, or heading of a level other than 2. */
const UNSUPPORTED_MARKDOWN_PATTERN = /\]\(|https?:|[|<>`]|^(#|#{3,}) /m;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

function getBlockTypes(markdown: string): string[] {
  return markdown
    .split(/\n+/)
    .map((line) => (line.startsWith('## ') ? 'heading' : line.startsWith('- ') ? 'item' : 'text'));
}

function getDisplayedText(article: Article, language: Language): string {
  return [article.title, article.summary, article.body].map((text) => text[language]).join('\n');
}

describe('ARTICLES', () => {
  test('contains 18 articles', () => {
    expect(ARTICLES).toHaveLength(18);
  });

  test('has unique ids', () => {
    expect(new Set(ARTICLES.map((article) => article.id)).size).toBe(ARTICLES.length);
  });

  test('is grouped by pillar', () => {
    const pillarSequence = ARTICLES.map((article) => article.pillar).filter(
      (pillar, index, pillars) => pillar !== pillars[index - 1],
    );

    expect(pillarSequence).toEqual(['sustained', 'inhibition', 'memory', 'recovery']);
  });
});

describe.each(ARTICLES)('article $id', (article) => {
  test('has an English body of 250 to 450 words', () => {
    const wordCount = countWords(article.body.en);

    expect(wordCount).toBeGreaterThanOrEqual(250);
    expect(wordCount).toBeLessThanOrEqual(450);
  });

  test('has an English title of at most 38 characters', () => {
    expect(article.title.en.length).toBeLessThanOrEqual(38);
  });

  test('has at least one source', () => {
    expect(article.sources.length).toBeGreaterThan(0);
  });

  test('has a Chinese body of more than 70% Han characters', () => {
    const hanCount = countMatches(article.body.zh, /\p{Script=Han}/gu);

    expect(hanCount / countMatches(article.body.zh, /\S/g)).toBeGreaterThan(0.7);
  });

  test('has the same block sequence in both languages', () => {
    expect(getBlockTypes(article.body.zh)).toEqual(getBlockTypes(article.body.en));
  });

  test('has an opening paragraph and 3 sections', () => {
    const blockTypes = getBlockTypes(article.body.en);

    expect(blockTypes[0]).toBe('text');
    expect(blockTypes.filter((blockType) => blockType === 'heading')).toHaveLength(3);
  });

  test.each(LANGUAGES)('has no unsupported Markdown in %s', (language) => {
    expect(article.body[language]).not.toMatch(UNSUPPORTED_MARKDOWN_PATTERN);
  });

  test.each(LANGUAGES)('has no forbidden claim in %s', (language) => {
    expect(getDisplayedText(article, language)).not.toMatch(FORBIDDEN_CLAIM_PATTERNS[language]);
  });
});

test.each(DRILLS)('drill $id links to at least one article, and only to existing ones', (drill) => {
  expect(drill.articleIds).not.toEqual([]);
  expect(drill.articleIds.filter((articleId) => !findArticle(articleId))).toEqual([]);
});

describe('article adhd-patterns', () => {
  test.each([
    ['en', 'see a doctor'],
    ['zh', '请咨询医生'],
  ] as const)('advises a medical consultation in %s', (language, expectedPhrase) => {
    expect(findArticle('adhd-patterns')?.body[language]).toContain(expectedPhrase);
  });
});

describe('computeReadingMin', () => {
  test.each([
    ['en', `## ${'word '.repeat(180)}`, 1],
    ['en', 'word '.repeat(181), 2],
    ['zh', '字，'.repeat(280), 1],
    ['zh', '字'.repeat(281), 2],
  ] as const)('counts only words and rounds up (%s, case %#)', (language, text, expectedMin) => {
    expect(computeReadingMin({ body: { en: text, zh: text } }, language)).toBe(expectedMin);
  });
});
