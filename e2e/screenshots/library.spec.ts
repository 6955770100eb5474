import { test } from '../support/fixtures';

const ARTICLE_IDS = ['adhd-patterns', 'prefrontal-control', 'working-memory', 'slow-breathing'];

test('library list', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/library', { contents: {} });
  await saveScreenshot('library', { isFullHeight: true });
  await page.getByTestId('pillar-filter-memory').click();
  await saveScreenshot('library-filtered');
});

test('articles', async ({ page, openApp, saveScreenshot }) => {
  await openApp('/library', { contents: {} });
  for (const articleId of ARTICLE_IDS) {
    await page.getByTestId(`article-card-${articleId}`).click();
    const article = page.getByTestId('article-screen');
    await article.waitFor();
    await saveScreenshot(`article-${articleId}`, { isFullHeight: articleId === 'working-memory' });
    await article.getByTestId('back-button').click();
  }
});
