import {publishSampleArticles} from '../dev/articles/publishSampleArticles';
import {DAY_MS} from '../src/utils/dates';
import {expect, test} from './support/fixtures';

const FIRST_STEP = 'Sit tall with both feet on the floor.';

test.beforeAll(({stack}) => publishSampleArticles(stack.settings));

async function openArticle(phone) {
  await phone.openTab('Self-care');
  await phone.getButton(/stiff shoulders/).click();
}

function getBodyImage(phone) {
  return phone.getControl('img', /level shoulders/).locator('img');
}

async function readArticleOnline(phone) {
  await openArticle(phone);
  await expect(getBodyImage(phone)).toBeAttached();
  await phone.getButton('Back').click();
}

test('a guest reads an article of one category', async ({phone}) => {
  await phone.launchApp();
  await phone.getButton(/Look around/).click();
  await phone.openTab('Self-care');

  await phone.openTab('Prevention');
  await phone.getButton(/Warm up before you run/).click();

  await expect(phone.getText('Walk briskly for two minutes.')).toBeVisible();
});

test('acceptance check 10: offline', async ({
  phone,
  patient,
  clinic,
  context,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await expect(phone.getButton('Book')).toBeEnabled();
  await phone.getButton('Back').click();
  await readArticleOnline(phone);
  await context.setOffline(true);

  await openArticle(phone);
  await expect(phone.getText(FIRST_STEP)).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('Search');
  await phone.openClinic(clinic.name);

  await expect(phone.getButton('Book')).toBeDisabled();
  await expect(phone.getText('You are offline')).toBeVisible();
});

test('an article and its image open from an offline cold start a month later', async ({
  phone,
  patient,
  page,
  stack,
}) => {
  await phone.launchSignedIn(patient);
  await readArticleOnline(phone);
  // The preview's own bundle must still load, so only the API is cut off.
  await page.route(`**:${stack.ports.api}/**`, route => route.abort());
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);

  await phone.launchApp();
  await openArticle(phone);

  await expect(phone.getText('You are offline')).toBeVisible();
  await expect(phone.getText(FIRST_STEP)).toBeVisible();
  await expect(getBodyImage(phone)).toHaveJSProperty('naturalWidth', 900);
});
