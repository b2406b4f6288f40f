import {expect, test} from './support/fixtures';
import {PASSWORD} from './support/patients';

async function signIn(phone, patient) {
  await phone.getField('E-mail').fill(patient.email);
  await phone.getField('Password').fill(PASSWORD);
  await phone.getButton('Sign in').click();
}

test.beforeEach(async ({phone, clinic}) => {
  await phone.launchApp();
  await phone.getButton('Look around first').click();
  await phone.openClinic(clinic.name);
});

test('a guest who signs in continues with the chosen time', async ({
  phone,
  patient,
}) => {
  await phone.getButton('Book').click();
  await phone.getButton('15:00').click();

  await signIn(phone, patient);

  await expect(phone.getText('15:00–15:30')).toBeVisible();
});

test('a guest who signs in continues with the question', async ({
  phone,
  patient,
}) => {
  await phone.getButton('Ask a question').click();

  await signIn(phone, patient);

  await expect(phone.getField('Message')).toBeVisible();
});

test('a guest who signs in continues with the waitlist', async ({
  phone,
  patient,
}) => {
  await phone.getButton('Book').click();
  await phone.getButton(/Join the waitlist for this day/).click();

  await signIn(phone, patient);
  await phone.getButton('Join the waitlist').click();

  await expect(phone.getText('You are on the waitlist')).toBeVisible();
});

test('a guest who signs in finds the favourite with its next open time', async ({
  phone,
  patient,
  clinic,
}) => {
  const heart = phone.getControl('checkbox', 'Favourite');
  await heart.click();

  await signIn(phone, patient);
  await expect(heart).toBeChecked();
  await phone.getButton('Back').click();
  await phone.openTab('My page');
  await phone.getButton(/^Favourite clinics/).click();

  await expect(phone.getButton(new RegExp(clinic.name))).toContainText(
    'Tomorrow 10:00',
  );
});

for (const [tabName, expectedTitle] of [
  ['Bookings', 'Keep your visits in one place'],
  ['Chat', 'Ask before you visit'],
  ['Records', 'Follow your treatment'],
  ['My page', 'Your care in one place'],
]) {
  test(`${tabName} tells a guest what signing in gives`, async ({phone}) => {
    await phone.getButton('Back').click();

    await phone.openTab(tabName);

    await expect(phone.getText(expectedTitle)).toBeVisible();
  });
}
