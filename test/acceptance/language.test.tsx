import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ARTICLES } from '@/content/articles';
import { DRILL_IDS } from '@/domain/drill';

import { createSampleSessions } from '../../dev/sampleHistory';
import { flushUpdates, launchSeededApp, pressControl } from '../support/app';
import { skipToResult, startRun } from '../support/run';

/** The name of a paradigm and of a language, and the citations, stay in Latin letters. */
const UNTRANSLATED_TEXTS = [
  ...ARTICLES.flatMap((article) => article.sources),
  'N-back',
  'English',
  'JSON',
];

/** Lists the visible texts and accessibility labels that contain an English word. */
function listEnglishTexts(): string[] {
  const texts = screen
    .getAllByText(/./)
    .flatMap((node) => node.children.filter((child) => typeof child === 'string'));
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...texts, ...labels].filter((text) =>
    /[a-z]{3}/.test(
      UNTRANSLATED_TEXTS.reduce((remainder, name) => remainder.replaceAll(name, ''), text),
    ),
  );
}

test('acceptance check 10: after switching to Chinese, every screen and article is in Chinese', async () => {
  const sessions = createSampleSessions({ lastDate: '2027-01-10', dayCount: 20, lapseShare: 0.1 });
  const services = await launchSeededApp('/', { sessions });
  await pressControl('settings-button');
  await pressControl('language-zh');
  const englishTexts = listEnglishTexts();
  await pressControl('back-button');

  for (const tab of ['drills', 'progress', 'medals', 'index']) {
    await pressControl(`tab-${tab}`);
    englishTexts.push(...listEnglishTexts());
  }
  const urls = [
    '/library',
    ...ARTICLES.map(({ id }) => `/library/${id}`),
    ...DRILL_IDS.map((id) => `/drill/${id}`),
  ];
  for (const url of urls) {
    act(() => router.push(url));
    await flushUpdates();
    englishTexts.push(...listEnglishTexts());
    await pressControl('back-button');
  }
  act(() => router.push('/drill/stroop'));
  await startRun(services);
  englishTexts.push(...listEnglishTexts());
  await skipToResult(services);

  expect(screen.getByTestId('done-button')).toHaveTextContent('完成');
  expect([...englishTexts, ...listEnglishTexts()]).toEqual([]);
});
