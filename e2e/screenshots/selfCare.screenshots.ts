import {publishSampleArticles} from '../../dev/articles/publishSampleArticles';
import {failRequests, stallRequests, test} from './fixtures';

const LIST_URL = /\/articles\?/;
const DETAIL_URL = /\/articles\//;

test.beforeAll(({stack}) => publishSampleArticles(stack.settings));

test.beforeEach(({phone, patient}) => phone.launchSignedIn(patient));

test('self-care', async ({phone, context, t, captureScreen}) => {
  const featuredCard = phone.getButton(new RegExp(t('articles.notReviewed')));
  const disclaimer = phone.getText(t('articles.disclaimer'));
  await phone.openTab(t('common.tabs.SelfCare'));
  await captureScreen('self-care', featuredCard);
  await featuredCard.click();
  await captureScreen('article', disclaimer);
  await context.setOffline(true);
  await disclaimer.scrollIntoViewIfNeeded();
  await captureScreen('article-offline', phone.getText(t('common.offline')));
});

test('self-care states', async ({phone, page, t, captureScreen}) => {
  await failRequests(page, LIST_URL);
  await phone.openTab(t('common.tabs.SelfCare'));
  await captureScreen('self-care-error', phone.getText(t('common.loadFailed')));
  await page.route(LIST_URL, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await phone.getButton(t('common.tryAgain')).click();
  await captureScreen(
    'self-care-empty',
    phone.getText(t('articles.emptyTitle')),
  );
});

test('self-care loading', async ({phone, page, t, captureScreen}) => {
  await stallRequests(page, LIST_URL);
  await phone.openTab(t('common.tabs.SelfCare'));
  await captureScreen('self-care-loading', page.getByRole('progressbar'));
});

test('article error', async ({phone, page, t, captureScreen}) => {
  await failRequests(page, DETAIL_URL);
  await phone.openTab(t('common.tabs.SelfCare'));
  await phone.getText(t('articles.notReviewed')).click();
  await captureScreen('article-error', phone.getText(t('common.loadFailed')));
});

test('missing images', async ({phone, page, t, captureScreen}) => {
  const featuredCard = phone.getButton(new RegExp(t('articles.notReviewed')));
  await failRequests(page, /\/media\//);
  await phone.openTab(t('common.tabs.SelfCare'));
  await captureScreen('self-care-missing-images', featuredCard);
  await featuredCard.click();
  await captureScreen(
    'article-missing-images',
    page.getByLabel(t('common.photoUnavailable')),
  );
});

test('article loading', async ({phone, page, t, captureScreen}) => {
  await stallRequests(page, DETAIL_URL);
  await phone.openTab(t('common.tabs.SelfCare'));
  await phone.getText(t('articles.notReviewed')).click();
  await captureScreen('article-loading', page.getByRole('progressbar'));
});
