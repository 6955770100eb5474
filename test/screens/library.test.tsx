import { screen, within } from '@testing-library/react-native';

import { ARTICLES } from '@/content/articles';
import { LANGUAGES } from '@/domain/records';

import { launchSeededApp, pressControl } from '../support/app';

function listTestIds(pattern: RegExp): string[] {
  return screen.getAllByTestId(pattern).map((element) => element.props.testID);
}

describe('library list', () => {
  test('opens from Settings with all 18 articles', async () => {
    await launchSeededApp('/settings');
    await pressControl('library-row');
    expect(listTestIds(/^article-card-/)).toHaveLength(18);
  });

  test('shows the title, summary and reading time of an article', async () => {
    await launchSeededApp('/library');
    const card = within(screen.getByTestId('article-card-working-memory'));
    expect(card.getByText('How much you can hold in mind')).toBeOnTheScreen();
    expect(card.getByText(/^Working memory is small for everyone/)).toBeOnTheScreen();
    expect(card.getByText('2 min read')).toBeOnTheScreen();
  });

  test('filters by pillar', async () => {
    await launchSeededApp('/library');
    await pressControl('pillar-filter-recovery');
    expect(listTestIds(/^article-card-/)).toEqual([
      'article-card-slow-breathing',
      'article-card-sound-and-attention',
      'article-card-habits-and-streaks',
    ]);
  });

  test('keeps the filter after an article is opened and closed', async () => {
    await launchSeededApp('/library');
    await pressControl('pillar-filter-recovery');
    await pressControl('article-card-slow-breathing');
    expect(screen).toHavePathname('/library/slow-breathing');
    await pressControl('back-button');
    expect(listTestIds(/^article-card-/)).toHaveLength(3);
  });
});

describe('article', () => {
  test('opens from Drill Intro', async () => {
    await launchSeededApp('/drill/stroop');
    await pressControl('article-link-interference');
    expect(screen.getByTestId('article-title')).toHaveTextContent('Why distractions slow you down');
  });

  test('lists the drills that link to it', async () => {
    await launchSeededApp('/library/interference');
    expect(listTestIds(/^related-row-/)).toEqual(['related-row-stroop', 'related-row-flanker']);
  });

  test('opens a related drill', async () => {
    await launchSeededApp('/library/interference');
    await pressControl('related-row-flanker');
    expect(screen).toHavePathname('/drill/flanker');
  });

  test('lists its sources', async () => {
    await launchSeededApp('/library/working-memory');
    expect(screen.getByText(/^Cowan, N\. \(2001\)/)).toBeOnTheScreen();
  });

  test('exposes its sections as headings', async () => {
    await launchSeededApp('/library/working-memory', { settings: { language: 'zh' } });
    expect(screen.getByRole('heading', { name: '研究发现了什么' })).toBeOnTheScreen();
  });

  test('is replaced by the not-found screen for an unknown id', async () => {
    await launchSeededApp('/library/unknown');
    expect(screen.getByText('There is nothing at this link.')).toBeOnTheScreen();
  });
});

describe.each(ARTICLES)('article $id', ({ id, body }) => {
  test('lists at least one drill', async () => {
    await launchSeededApp(`/library/${id}`);
    expect(screen.queryAllByTestId(/^related-row-/)).not.toHaveLength(0);
  });

  test.each(LANGUAGES)('renders its whole body without markup in %s', async (language) => {
    await launchSeededApp(`/library/${id}`, { settings: { language } });
    const expectedText = body[language].replace(/^- /gm, '•').replace(/^## |\*\*|\n/gm, '');
    expect(screen.getByTestId('article-body')).toHaveTextContent(expectedText);
    expect(screen.getByTestId('article-body')).not.toHaveTextContent(/[*#_`]/);
  });
});
