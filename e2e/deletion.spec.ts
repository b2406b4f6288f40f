import {Client} from 'pg';
import {logIn} from '../src/api/generated';
import {listSlotStates} from './support/clinics';
import {expect, test} from './support/fixtures';
import {BIRTH_YEAR, bookThroughApi, PASSWORD} from './support/patients';

async function deleteAccountInApp(phone, patient) {
  await phone.launchSignedIn(patient);
  await phone.openTab('My page');
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete account').click();
}

/** No API call shows a deleted account, so this reads the database. */
async function readDeletionTime(stack, userId) {
  const client = new Client(stack.settings.DATABASE_URL);
  await client.connect();
  const {rows} = await client.query(
    'SELECT deletion_requested_at FROM user_account WHERE id = $1',
    [userId],
  );
  await client.end();
  return rows[0].deletion_requested_at;
}

test('acceptance check 12: deletion', async ({phone, patient, stack}) => {
  await deleteAccountInApp(phone, patient);

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  expect(await readDeletionTime(stack, patient.id)).toBeInstanceOf(Date);
  await phone.getField('E-mail').fill(patient.email);
  await phone.getField('Password').fill(PASSWORD);
  await phone.getField('Password').press('Enter');
  await expect(
    phone.getText('The e-mail or password is incorrect.'),
  ).toBeVisible();
});

test('deletion returns the other phone to sign-in', async ({
  phone,
  otherPhone,
  patient,
}) => {
  const body = {email: patient.email, password: PASSWORD};
  const {data: credentials} = await logIn({client: patient.client, body});
  await otherPhone.launchSignedIn({credentials});
  await otherPhone.openTab('My page');

  await deleteAccountInApp(phone, patient);

  await expect(otherPhone.getButton('Create an account')).toBeVisible();
});

test('a deletion whose response is lost is still reported', async ({
  phone,
  patient,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openTab('My page');
  await phone.getButton('Delete my account').click();
  await phone.page.route('**/me', async route => {
    const response = await route.fetch();
    await (response.status() === 204
      ? route.abort()
      : route.fulfill({response}));
  });

  await phone.getButton('Delete account').click();

  await expect(phone.getText('Your account was deleted')).toBeVisible();
});

test.describe('without the app or JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the web page deletes the account and cancels its booking', async ({
    page,
    stack,
    patient,
    clinic,
    inbox,
  }) => {
    await bookThroughApi(patient, {
      slotId: clinic.slots[0].id,
      menuId: clinic.menu.id,
    });
    await page.goto(`${stack.apiUrl}/delete-account`);

    await page.getByLabel('Your sign-up e-mail').fill(patient.email);
    await page.getByRole('button', {name: 'Send code'}).click();
    await page
      .getByLabel('6-digit code')
      .fill(await inbox.waitForCode(patient.email, /deletion/));
    await page.getByRole('button', {name: 'Delete my account'}).click();
    await page.getByLabel('Birth year').fill(String(BIRTH_YEAR));
    await page.getByRole('button', {name: 'Delete my account'}).click();

    await expect(page.getByRole('heading')).toHaveText(
      'Your account was deleted',
    );
    expect(await listSlotStates(clinic)).toEqual(['open', 'open']);
  });
});
