import { en } from './en';
import { zh } from './zh';

function flattenTexts(value: unknown, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value as object).flatMap(([name, child]) =>
    flattenTexts(child, `${key}.${name}`),
  );
}

function listVariables(text = ''): string {
  return [...new Set(text.match(/{{\w+}}/g))].sort().join();
}

const ENGLISH_TEXTS = new Map(flattenTexts(en));
const CHINESE_TEXTS = new Map(flattenTexts(zh));

test('Chinese has each English key except the singular forms', () => {
  expect([...CHINESE_TEXTS.keys()].sort()).toEqual(
    [...ENGLISH_TEXTS.keys()].filter((key) => !key.endsWith('_one')).sort(),
  );
});

test('each Chinese text has the variables of its English text', () => {
  expect(
    [...CHINESE_TEXTS].filter(
      ([key, text]) => listVariables(text) !== listVariables(ENGLISH_TEXTS.get(key)),
    ),
  ).toEqual([]);
});

test('no Chinese text contains an English word, apart from proper names', () => {
  const removeNames = (text: string) =>
    text.replace(/{{\w+}}|N-back|English|DELETE|JSON|UTF-\d+|schemaVersion|Mann.Kendall/g, '');
  expect([...CHINESE_TEXTS].filter(([, text]) => /[a-z]{3}/i.test(removeNames(text)))).toEqual([]);
});

test('no text promises a clinical or everyday benefit', () => {
  const claimPattern =
    /proven|clinical|brain age|\bIQ\b|rewire|boost|smarter|improves? your|临床|大脑年龄|智商|重塑|提升(你的)?(专注|注意|记忆)/i;
  expect(
    [...ENGLISH_TEXTS, ...CHINESE_TEXTS].filter(([, text]) => claimPattern.test(text)),
  ).toEqual([]);
});
